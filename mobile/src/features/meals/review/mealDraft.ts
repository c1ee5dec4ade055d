import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { createMealAmounts, type MealAmounts } from '@weektide/core/nutrition/mealAmounts';
import type { Meal, MealSlot } from '@weektide/core/records/food';
import type { MealPhoto } from '../../photos/PhotoCard';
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
    // Only the library can answer the next scan of a barcode that matched nothing.
    isSavedToLibrary: barcode !== undefined && source !== 'barcode',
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
