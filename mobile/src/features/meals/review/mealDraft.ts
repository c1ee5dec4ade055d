import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import {
  createMealAmounts,
  setMealItems,
  type MealAmounts,
} from '@weektide/core/nutrition/mealAmounts';
import { getNameAfterItemChange, type EditableItem } from '@weektide/core/nutrition/mealItems';
import type { Meal, MealSlot } from '@weektide/core/records/food';
import { MAX_MEAL_ITEM_COUNT } from '@weektide/core/records/limits';
import type { MealPhoto } from '../../photos/PhotoCard';
import type { DraftProps } from '../../shared/useDraft';
import type { MealPrefill } from '../mealRoutes';

export interface MealDraft extends Pick<
  Meal,
  'name' | 'date' | 'slot' | 'source' | 'libraryItemId'
> {
  amounts: MealAmounts;
  /** Parts of the description that no item covers yet. */
  unmatchedParts: string[];
  photo: MealPhoto | null;
  barcode?: string;
  isSavedToLibrary: boolean;
}

export type MealDraftProps = Omit<DraftProps<MealDraft>, 'errors'>;

/** Only the library can answer the next scan of a barcode that matched nothing. */
export function hasUnmatchedBarcode({ barcode, source }: MealDraft | MealPrefill): boolean {
  return barcode !== undefined && source !== 'barcode';
}

export function createNewDraft(
  prefill: MealPrefill,
  date: CalendarDate,
  slot: MealSlot,
): MealDraft {
  const { source, estimate, photoUri, barcode, libraryItemId = null } = prefill;
  return {
    name: estimate?.name ?? '',
    date,
    slot,
    source,
    libraryItemId,
    amounts: createMealAmounts(estimate ?? {}),
    unmatchedParts: estimate?.unmatched ?? [],
    photo: photoUri ? { uri: photoUri } : null,
    barcode,
    isSavedToLibrary: hasUnmatchedBarcode(prefill),
  };
}

export function convertMealToDraft(meal: Meal): MealDraft {
  const { name, date, slot, source, libraryItemId, photoKey } = meal;
  return {
    name,
    date,
    slot,
    source,
    libraryItemId,
    amounts: createMealAmounts(meal),
    unmatchedParts: [],
    photo: photoKey ? { photoKey } : null,
    isSavedToLibrary: false,
  };
}

export function canAddItem({ amounts }: MealDraft): boolean {
  return amounts.items.length < MAX_MEAL_ITEM_COUNT;
}

/** Returns the changed fields. A null `item` removes, and an `index` past the last item appends. */
export function replaceItem(
  { name, amounts }: MealDraft,
  index: number,
  item: EditableItem | null,
): Partial<MealDraft> {
  const items = amounts.items.slice(0, index).concat(item ?? [], amounts.items.slice(index + 1));
  return {
    amounts: setMealItems(amounts, items),
    name: getNameAfterItemChange(name, amounts.items, items),
  };
}
