import { findReplacedRecord, type LibraryRecord } from '@weektide/core/nutrition/library';
import {
  getEatenNutrients,
  listInvalidNutrients,
  type NutrientKey,
} from '@weektide/core/nutrition/mealAmounts';
import { useState } from 'react';
import { useSelectedDate } from '@/services/calendar/calendarContext';
import { useAllRecords } from '@/services/records/useRecords';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { useGetCurrentMealSlot } from '../../mealSlots/useGetCurrentMealSlot';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useDraft } from '../../common/useDraft';
import { useSaveAndClose } from '../../common/useSaveChanges';
import type { MealPrefill } from '../mealRoutes';
import { convertMealToDraft, createNewDraft, type MealDraft } from './mealDraft';
import { useSaveMeal } from './useSaveMeal';

interface MealForm {
  draft: MealDraft;
  onChange: (fields: Partial<MealDraft>) => void;
  /** Errors are reported only after the first attempt to save. */
  hasErrors: boolean;
  isNameInvalid: boolean;
  invalidNutrients: NutrientKey[];
  isExisting: boolean;
  /** The library food that saving replaces. */
  replacedRecord?: LibraryRecord;
  submitMeal: () => void;
  deleteMeal: () => void;
}

/** Edits the meal `requestedId` if it exists, else a new meal from `prefill`. */
export function useMealForm(requestedId: string, prefill: MealPrefill): MealForm {
  const { createId } = useServices();
  const { records } = useSession().database;
  const selectedDate = useSelectedDate();
  const library = useAllRecords('libraryItem');
  const getCurrentSlot = useGetCurrentMealSlot();
  const saveMeal = useSaveMeal();
  const saveAndClose = useSaveAndClose();

  const [existing] = useState(() => records.getById('meal', requestedId));
  const [id] = useState(() => (existing ? requestedId : createId()));
  const [initialDraft] = useState(() =>
    existing
      ? convertMealToDraft(existing)
      : createNewDraft(prefill, selectedDate, getCurrentSlot()),
  );
  const [draft, onChange] = useDraft(() => initialDraft);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  useDiscardGuard(draft !== initialDraft, draft, 'meal');

  const isExisting = existing !== undefined;
  const name = draft.name.trim();
  const nutrients = getEatenNutrients(draft.amounts);
  const isValid = name !== '' && nutrients !== null && !draft.typedGrams?.isInvalid;
  const replacedRecord = draft.isSavedToLibrary ? findReplacedRecord(library, draft) : undefined;

  function submitMeal(): void {
    setHasSubmitted(true);
    if (isValid) saveMeal({ id, isExisting, draft, food: { name, ...nutrients }, replacedRecord });
  }

  return {
    draft,
    onChange,
    hasErrors: hasSubmitted && !isValid,
    isNameInvalid: hasSubmitted && name === '',
    invalidNutrients: hasSubmitted ? listInvalidNutrients(draft.amounts) : [],
    isExisting,
    replacedRecord,
    submitMeal,
    deleteMeal: () => saveAndClose([{ type: 'meal', id, payload: null }], 'Meal deleted'),
  };
}
