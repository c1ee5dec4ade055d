import type { LibraryRecord } from '@weektide/core/nutrition/library';
import { formatMealAdded } from '@weektide/core/nutrition/mealText';
import type { Meal, MealSlot } from '@weektide/core/records/food';
import { useRef } from 'react';
import { useFormatter, useSelectedDate, useToday } from '@/services/calendar/calendarContext';
import { useServices } from '@/services/services';
import { useSaveChanges } from '../common/useSaveChanges';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The returned function logs a food on the date that Today shows. A double tap logs it once. */
export function useLogLibraryFood(): (record: LibraryRecord, slot: MealSlot) => void {
  const { createId, getNow } = useServices();
  const date = useSelectedDate();
  const today = useToday();
  const formatter = useFormatter();
  const saveChanges = useSaveChanges();
  const previousLogMsRef = useRef(0);

  return ({ id, payload: { name, kcal, proteinG, carbsG, fatG, fiberG } }, slot) => {
    const nowMs = getNow().getTime();
    if (Math.abs(nowMs - previousLogMsRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    previousLogMsRef.current = nowMs;

    const food = { name, kcal, proteinG, carbsG, fatG, fiberG };
    const meal: Meal = {
      ...food,
      date,
      slot,
      source: 'library',
      photoKey: null,
      libraryItemId: id,
    };
    saveChanges(
      [{ type: 'meal', id: createId(), payload: meal }],
      formatMealAdded(meal, today, formatter),
    );
  };
}
