import type { ClockTime } from '../calendar/timeZone';
import type { MealSlot } from '../records/food';

export const MEAL_SLOT_NAMES: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
};

export function getDefaultMealSlot(time: ClockTime): MealSlot {
  if (time >= '04:00' && time < '11:00') return 'breakfast';
  if (time >= '11:00' && time < '15:00') return 'lunch';
  if (time >= '17:00' && time < '22:00') return 'dinner';
  return 'snack';
}
