import {
  createMealAmounts,
  getEatenItems,
  getEatenNutrients,
  setEatenItems,
  type MealAmounts,
} from '@weektide/core/nutrition/mealAmounts';
import { getNameAfterItemChange, type EditableItem } from '@weektide/core/nutrition/mealItems';
import { MAX_MEAL_ITEM_COUNT } from '@weektide/core/records/limits';
import { roundToDecimals } from '@weektide/core/units/decimal';
import type { MealDraft } from './mealDraft';

/** Makes a packaged food of known weight the meal's only item, so that its grams stay editable. */
export function itemizeAmounts({ name, amounts, portionG }: MealDraft): MealAmounts {
  const nutrients = getEatenNutrients(amounts);
  if (!portionG || !nutrients) return amounts;
  const grams = roundToDecimals(portionG * amounts.portionMultiplier, 2);
  const item = { ...nutrients, name: name.trim() || 'Packaged food', grams };
  return createMealAmounts({ ...nutrients, items: [item] });
}

/** Returns the changed fields. The edited meal is a new portion of 1, so it has no `basis`. */
function changeItems(
  draft: MealDraft,
  updateItems: (eatenItems: EditableItem[]) => EditableItem[],
): Partial<MealDraft> {
  const amounts = itemizeAmounts(draft);
  const items = updateItems(getEatenItems(amounts));
  return {
    amounts: setEatenItems(amounts, items),
    name: getNameAfterItemChange(draft.name, amounts.items, items),
    basis: undefined,
    portionG: undefined,
    typedGrams: undefined,
  };
}

export function canAddItem({ amounts }: MealDraft): boolean {
  return amounts.items.length < MAX_MEAL_ITEM_COUNT;
}

/** A package with known values loses its `barcode`, or its next scan would include `item`. */
export function addItem(draft: MealDraft, item: EditableItem): Partial<MealDraft> {
  const barcode = draft.basis ? undefined : draft.barcode;
  return { ...changeItems(draft, (items) => [...items, item]), barcode };
}

/** A null `item` removes the one at `index`. */
export function replaceItem(
  draft: MealDraft,
  index: number,
  item: EditableItem | null,
): Partial<MealDraft> {
  return changeItems(draft, (items) =>
    items.slice(0, index).concat(item ?? [], items.slice(index + 1)),
  );
}
