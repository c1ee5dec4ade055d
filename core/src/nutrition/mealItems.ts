import type { Food } from '../api/food';
import { mealItemSchema, type MealItem } from '../records/food';
import { MAX_NAME_LENGTH } from '../records/limits';
import { scaleNutrients } from './nutrients';

/** A food from a search also has its household measures, which are not stored with the meal. */
export type EditableItem = MealItem & Partial<Pick<Food, 'portions'>>;

function findPortionLabel(portions: EditableItem['portions'], grams: number): string | undefined {
  return portions?.find((portion) => portion.grams === grams)?.label;
}

/** Returns the usual portion of `food`. */
export function convertFoodToItem({ name, servingG, portions, ...food }: Food): EditableItem {
  return {
    ...scaleNutrients(food, 1),
    name,
    grams: servingG,
    portionLabel: findPortionLabel(portions, servingG),
    portions,
  };
}

/** Returns null if `grams` is not positive, or gives more than one meal can hold. */
export function resizeItem(item: EditableItem, grams: number): EditableItem | null {
  if (grams === item.grams) return item;
  const resizedItem = {
    ...item,
    ...scaleNutrients(item, grams / item.grams),
    grams,
    portionLabel: findPortionLabel(item.portions, grams),
  };
  return grams > 0 && mealItemSchema.safeParse(resizedItem).success ? resizedItem : null;
}

function joinNames(items: MealItem[]): string {
  const names = items.map(({ name }) => name);
  return names.join(', ').slice(0, MAX_NAME_LENGTH);
}

/** A `name` that is blank, or only lists `previousItems`, follows `items`. Any other is kept. */
export function getNameAfterItemChange(
  name: string,
  previousItems: MealItem[],
  items: MealItem[],
): string {
  return name === '' || name === joinNames(previousItems) ? joinNames(items) : name;
}
