import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import type { Weight } from '@weektide/core/records/dailyLogs';
import { useState } from 'react';
import { useFormatter, useSelectedDate } from '@/services/calendar/calendarContext';
import { usePreferences, useProfile } from '@/services/records/usePlan';
import { useSession } from '@/services/session/sessionContext';
import { useSaveChanges } from '../common/useSaveChanges';
import { useLatestWeight } from './useWeightSummary';

interface WeighIn extends Weight {
  isSaved: boolean;
  saveWeight: (kg: number) => boolean;
  /** Moves the entry if this sheet opened or wrote it. Otherwise only shows the other date. */
  changeDate: (date: CalendarDate) => void;
  deleteWeight: () => void;
}

interface EditState {
  date: CalendarDate;
  isEditing: boolean;
  /** The weigh-in that the edited entry replaced. It is restored if the entry moves to another date. */
  replaced: Weight | null;
}

/** Edits the weigh-in `existingId`, or the weight on the date that Today shows. */
export function useWeighIn(existingId: string | undefined): WeighIn {
  const { records } = useSession().database;
  const { formatWeight, formatDate } = useFormatter();
  const { weightUnit } = usePreferences();
  const { startWeightKg } = useProfile();
  const selectedDate = useSelectedDate();
  const saveChanges = useSaveChanges();
  const readWeight = (id: string): Weight | null => records.getById('weight', id) ?? null;

  const [{ date, isEditing, replaced }, setEditState] = useState((): EditState => {
    const existing = existingId ? readWeight(existingId) : null;
    return { date: existing?.date ?? selectedDate, isEditing: existing !== null, replaced: null };
  });
  const latest = useLatestWeight(date);
  const kg = latest?.kg ?? startWeightKg;
  const isSaved = latest?.date === date;

  function saveWeight(newKg: number): boolean {
    if (!isEditing) setEditState({ date, isEditing: true, replaced: readWeight(date) });
    return saveChanges(
      [{ type: 'weight', id: date, payload: { date, kg: newKg } }],
      `Saved ${formatWeight(newKg, weightUnit)}`,
    );
  }

  function changeDate(newDate: CalendarDate): void {
    if (!isEditing || !isSaved)
      return setEditState({ date: newDate, isEditing: false, replaced: null });
    const existingWeight = readWeight(newDate);
    const isMoved = saveChanges(
      [
        { type: 'weight', id: date, payload: replaced },
        { type: 'weight', id: newDate, payload: { date: newDate, kg } },
      ],
      `Moved to ${formatDate(newDate, 'short')}${existingWeight ? `, replacing ${formatWeight(existingWeight.kg, weightUnit)}` : ''}`,
      () => setEditState({ date, isEditing, replaced }),
    );
    if (isMoved) setEditState({ date: newDate, isEditing, replaced: existingWeight });
  }

  function deleteWeight(): void {
    saveChanges([{ type: 'weight', id: date, payload: null }], 'Weigh-in deleted');
  }

  return { date, kg, isSaved, saveWeight, changeDate, deleteWeight };
}
