import { estimateSchema, type Estimate } from '@weektide/core/api/food';
import { scaleNutrients, sumNutrients } from '@weektide/core/nutrition/nutrients';
import type { MealItem } from '@weektide/core/records/food';
import { MAX_MEAL_ITEM_COUNT, MAX_NAME_LENGTH } from '@weektide/core/records/limits';
import { roundToDecimals } from '@weektide/core/units/decimal';
import type { FoodEntry } from '../foods/foodEntry';

export function buildMealItem(
  food: Pick<FoodEntry, 'name' | 'per100G'>,
  grams: number,
  portionLabel?: string,
): MealItem {
  return {
    name: food.name.slice(0, MAX_NAME_LENGTH),
    grams: roundToDecimals(grams, 1),
    portionLabel,
    ...scaleNutrients(food.per100G, grams / 100),
  };
}

/** Totals `items`. Returns null if there are none, or if they exceed the limits of one meal. */
export function buildEstimate(
  name: string,
  items: MealItem[],
  unmatched: string[] = [],
): Estimate | null {
  if (items.length === 0 || items.length > MAX_MEAL_ITEM_COUNT) return null;
  const estimate = {
    name: name.slice(0, MAX_NAME_LENGTH),
    ...sumNutrients(items),
    items,
    unmatched,
  };
  return estimateSchema.safeParse(estimate).data ?? null;
}
