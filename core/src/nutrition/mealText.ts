import type { CalendarDate } from '../calendar/calendarDate';
import type { Formatter } from '../format/formatter';
import type { Meal, MealItem, Nutrients } from '../records/food';
import { MEAL_SLOT_NAMES } from './mealSlots';

/** Joins the facts of a subtitle, leaving out unknown ones. */
function joinFacts(...facts: (string | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

function formatProtein({ proteinG }: Nutrients, { formatNumber }: Formatter): string | undefined {
  return proteinG === null ? undefined : `${formatNumber(proteinG)} g protein`;
}

/** Returns "Lunch · 39 g protein". */
export function formatMealSummary(meal: Meal, formatter: Formatter): string {
  return joinFacts(MEAL_SLOT_NAMES[meal.slot], formatProtein(meal, formatter));
}

/** Returns "230 kcal · 21 g protein". */
export function formatNutrientSummary(nutrients: Nutrients, formatter: Formatter): string {
  const energy = `${formatter.formatNumber(nutrients.kcal)} kcal`;
  return joinFacts(energy, formatProtein(nutrients, formatter));
}

/** Returns "1 cup · 158 g". Omits a `portionLabel` that is itself a weight in grams. */
export function formatItemAmount(item: MealItem, { formatNumber }: Formatter): string {
  const weight = `${formatNumber(item.grams, item.grams < 10 ? 1 : 0)} g`;
  if (!item.portionLabel || /^[\d.]+ g$/.test(item.portionLabel)) return weight;
  const label = item.portionLabel.replace(/\d+\.\d+/g, (text) => formatNumber(Number(text), 3));
  return joinFacts(label, weight);
}

/** Names the date unless it is `today`. */
export function formatMealAdded(meal: Meal, today: CalendarDate, formatter: Formatter): string {
  const date = meal.date === today ? undefined : formatter.formatRelativeDate(meal.date, today);
  return joinFacts(`${meal.name} added to ${MEAL_SLOT_NAMES[meal.slot]}`, date);
}
