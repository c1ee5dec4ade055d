import type { LibraryRecord } from '@weektide/core/nutrition/library';
import { formatMealAdded } from '@weektide/core/nutrition/mealText';
import type { LibraryItem, Meal } from '@weektide/core/records/food';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import { useNavigation } from 'expo-router';
import { StackActions } from 'expo-router/react-navigation';
import { useCheckIsCurrentRoute } from '@/design/useCloseScreen';
import { useFormatter, useToday } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import type { MealPhoto } from '../../photos/PhotoCard';
import { useLoggingGate } from '../../common/loggingGate';
import { useSaveChanges } from '../../common/useSaveChanges';
import { itemizeAmounts } from './draftItems';
import type { MealDraft } from './mealDraft';

interface MealSubmission {
  id: string;
  isExisting: boolean;
  draft: MealDraft;
  /** The validated name and nutrients of `draft`. */
  food: Omit<LibraryItem, 'barcode'>;
  replacedRecord?: LibraryRecord;
}

/** The returned function saves and leaves the meal screens. A second press does nothing. */
export function useSaveMeal(): (submission: MealSubmission) => void {
  const { createId, photoFiles, reportError } = useServices();
  const { storageKey } = useSession();
  const today = useToday();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const checkIsCurrentRoute = useCheckIsCurrentRoute();
  const checkCanLog = useLoggingGate();
  const saveChanges = useSaveChanges();

  /** Returns the photo's key, or null if a new photo could not be stored. */
  function storePhoto(photo: MealPhoto): string | null {
    if ('photoKey' in photo) return photo.photoKey;
    try {
      const photoKey = createId();
      photoFiles.enqueue(storageKey, photoKey, photo.uri);
      return photoKey;
    } catch (error) {
      reportError(error);
      return null;
    }
  }

  function buildLibraryChange({ draft, food, replacedRecord }: MealSubmission): RecordChange {
    const barcode = draft.barcode ?? replacedRecord?.payload.barcode;
    return {
      type: 'libraryItem',
      id: replacedRecord?.id ?? createId(),
      payload: { ...food, barcode },
    };
  }

  function getSavedMessage(meal: Meal, { draft, isExisting }: MealSubmission): string {
    if (draft.photo && !meal.photoKey) return "Meal saved, but its photo couldn't be kept";
    return isExisting ? 'Meal updated' : formatMealAdded(meal, today, formatter);
  }

  return (submission) => {
    if (!checkIsCurrentRoute() || !checkCanLog()) return;
    const { id, draft, food } = submission;
    const { portionMultiplier, items } = itemizeAmounts(draft);
    const libraryChanges = draft.isSavedToLibrary ? [buildLibraryChange(submission)] : [];
    const meal: Meal = {
      ...food,
      date: draft.date,
      slot: draft.slot,
      source: draft.source,
      photoKey: draft.photo && storePhoto(draft.photo),
      libraryItemId: libraryChanges[0]?.id ?? draft.libraryItemId,
      portionMultiplier,
      items: items.map((item) => ({ ...item, portions: undefined })),
    };
    const changes: RecordChange[] = [...libraryChanges, { type: 'meal', id, payload: meal }];
    if (saveChanges(changes, getSavedMessage(meal, submission)))
      navigation.dispatch(StackActions.popToTop());
  };
}
