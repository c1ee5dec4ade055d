import { getTimingWarnings } from '@weektide/core/medication/doseWarnings';
import { router } from 'expo-router';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { readDosing } from '@/services/records/useDosing';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { useLoggingGate } from '../shared/loggingGate';
import { useSaveChanges } from '../shared/useSaveChanges';
import { buildPlannedDose, getDoseSavedMessage, isDoseMissed } from './plannedDose';
import { useConfirmDoseWarnings } from './useConfirmDoseWarnings';

/** The returned function logs the planned dose at the current time, whichever date Today shows. */
export function useLogDueDose(): () => void {
  const { getNow, createId } = useServices();
  const { records } = useSession().database;
  const { timeZone } = useLocale();
  const formatter = useFormatter();
  const checkCanLog = useLoggingGate();
  const saveChanges = useSaveChanges();
  const confirmWarnings = useConfirmDoseWarnings();

  return () => {
    if (!checkCanLog()) return;
    // Read at the press, so that the second tap of a double tap finds the dose no longer due.
    const dosing = readDosing(records, timeZone);
    const { plan, recentDoses, nextDoseDate } = dosing;
    const dose = buildPlannedDose(dosing, getNow(), timeZone);
    if (nextDoseDate === null || dose.date < nextDoseDate) return;
    if (isDoseMissed(dosing, dose.date)) return router.navigate(`/log/dose?date=${dose.date}`);

    const id = createId();
    const warnings = getTimingWarnings(dose, {
      otherDoses: recentDoses,
      intervalDays: plan.intervalDays,
      nextDoseDate,
    });
    confirmWarnings(warnings, () =>
      saveChanges([{ type: 'dose', id, payload: dose }], getDoseSavedMessage(dose, formatter)),
    );
  };
}
