import { getTimingWarnings } from '@weektide/core/medication/doseWarnings';
import { isDoseDue, isDoseMissed } from '@weektide/core/medication/nextDose';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { readDosing } from '@/services/records/useDosing';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { useLoggingGate } from '../common/loggingGate';
import { useSaveChanges } from '../common/useSaveChanges';
import { openDoseFormForToday } from './doseRoutes';
import { formatAmountAndSite } from './doseText';
import { buildPlannedDose } from './plannedDose';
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
    if (!isDoseDue(nextDoseDate, dose.date)) return;
    if (isDoseMissed(nextDoseDate, dose.date)) return openDoseFormForToday();

    const warnings = getTimingWarnings(dose, {
      otherDoses: recentDoses,
      intervalDays: plan.intervalDays,
      nextDoseDate,
    });
    confirmWarnings(warnings, () => {
      // A double tap opens two dialogs, and a sync can deliver the dose while one is open.
      if (!isDoseDue(readDosing(records, timeZone).nextDoseDate, dose.date)) return;
      const message = `Logged ${formatAmountAndSite(dose, formatter)}`;
      saveChanges([{ type: 'dose', id: createId(), payload: dose }], message);
    });
  };
}
