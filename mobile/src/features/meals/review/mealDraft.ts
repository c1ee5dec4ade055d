import type { Estimate } from '@weektide/core/api/food';
import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { createMealAmounts, type MealAmounts } from '@weektide/core/nutrition/mealAmounts';
import type { Meal, MealSlot } from '@weektide/core/records/food';
import { MAX_NAME_LENGTH } from '@weektide/core/records/limits';
import type { MealPhoto } from '../../photos/PhotoCard';
import type { DraftProps } from '../../common/useDraft';
import type { MealPrefill } from '../mealRoutes';

export interface TypedGrams {
  text: string;
  isInvalid: boolean;
}

export interface MealDraft extends Pick<
  Meal,
  'name' | 'date' | 'slot' | 'source' | 'libraryItemId'
> {
  amounts: MealAmounts;
  /** What a portion of 1 is, if the source of the values says so. */
  basis?: Estimate['basis'] | 'library';
  /** The weight of a portion of 1 of a packaged food. */
  portionG?: number;
  /** The visible weight field as typed. Absent while it shows a calculated weight. */
  typedGrams?: TypedGrams;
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
  const { source, estimate, description = '', photoUri, barcode, libraryItemId = null } = prefill;
  return {
    name: estimate?.name ?? description.replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH),
    date,
    slot,
    source,
    libraryItemId,
    amounts: createMealAmounts(estimate ?? {}),
    basis: libraryItemId ? 'library' : estimate?.basis,
    portionG: estimate?.basis === '100g' ? 100 : estimate?.servingG,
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
