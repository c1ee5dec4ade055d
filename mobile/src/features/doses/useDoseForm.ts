import { addCalendarDays, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getClockTime, getInstant, type ClockTime } from '@weektide/core/calendar/timeZone';
import { findPlanOnDate, includeOnboardingDose } from '@weektide/core/medication/doseHistory';
import { getDoseWarnings, type DoseWarning } from '@weektide/core/medication/doseWarnings';
import type { Dose, InjectionSite, IntervalDays } from '@weektide/core/records/medication';
import { isSameMinute } from 'date-fns/isSameMinute';
import { useState } from 'react';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { formatFieldNumber, useDraft, type DraftErrors, type DraftProps } from '../shared/useDraft';
import { useSaveAndClose } from '../shared/useSaveChanges';
import { DOSE_AMOUNT_ERROR, parseDoseMg } from './DoseAmountField';
import { buildPlannedDose, getDoseSavedMessage } from './plannedDose';
import { useConfirmDoseWarnings } from './useConfirmDoseWarnings';

/** Covers the week after a dose, even of daily doses, and the doses just before it. */
const NEARBY_DOSE_COUNT = 20;

interface DoseDraft {
  date: CalendarDate;
  time: ClockTime;
  doseText: string;
  site: InjectionSite | null;
}

interface DoseForm extends DraftProps<DoseDraft> {
  medication: Dose & { intervalDays: IntervalDays };
  isExisting: boolean;
  saveDose: () => void;
  deleteDose: () => void;
}

/** Edits the dose `existingId`, or a new dose on `initialDate`. */
export function useDoseForm(existingId: string | undefined, initialDate: CalendarDate): DoseForm {
  const { getNow, createId } = useServices();
  const { records } = useSession().database;
  const { timeZone, decimalSeparator } = useLocale();
  const formatter = useFormatter();
  const dosing = useDosing();
  const confirmWarnings = useConfirmDoseWarnings();
  const saveAndClose = useSaveAndClose();

  const [id] = useState(() => existingId ?? createId());
  const [existing] = useState(() => records.getById('dose', id));
  const [initialDosing] = useState(dosing);
  const [initialTime] = useState(() =>
    getClockTime(existing?.takenAt ?? getNow(), existing?.timeZone ?? timeZone),
  );
  const [edits, onChange] = useDraft<Partial<DoseDraft>>(() => ({}));
  const [errors, setErrors] = useState<DraftErrors<DoseDraft>>({});

  // A field that the user has not edited follows the plan in force on the chosen date.
  const { date = existing?.date ?? initialDate, time = initialTime } = edits;
  const base =
    existing ?? buildPlannedDose(initialDosing, getInstant(date, time, timeZone), timeZone);
  const { doseText = formatFieldNumber(base.doseMg, decimalSeparator), site = base.site } = edits;
  const { intervalDays } = findPlanOnDate(dosing.plans, date) ?? dosing.plan;

  /** The picker has no seconds. Keeping them orders this dose after events earlier in its minute. */
  function getTakenAt(): Date {
    const pickedAt = getInstant(date, time, base.timeZone);
    const exactAt = existing ? new Date(existing.takenAt) : getNow();
    return isSameMinute(pickedAt, exactAt) ? exactAt : pickedAt;
  }

  function listWarnings(dose: Dose): DoseWarning[] {
    if (existing?.takenAt === dose.takenAt && existing.doseMg === dose.doseMg) return [];
    const loggedDoses = records
      .listLatest('dose', NEARBY_DOSE_COUNT, addCalendarDays(date, 7))
      .filter((record) => record.id !== id)
      .map(({ payload }) => payload);
    const otherDoses = includeOnboardingDose(loggedDoses, dosing.plans, timeZone);
    return getDoseWarnings(dose, {
      otherDoses,
      intervalDays,
      nextDoseDate: existing ? null : dosing.nextDoseDate,
    });
  }

  function saveDose(): void {
    const doseMg = parseDoseMg(doseText);
    const takenAt = getTakenAt();
    if (doseMg === null) return setErrors({ doseText: DOSE_AMOUNT_ERROR });
    if (takenAt > getNow())
      return setErrors({ time: 'That time is in the future. Choose when you took it.' });
    setErrors({});

    const dose = { ...base, doseMg, site, date, takenAt: takenAt.toISOString() };
    const message = existing ? 'Dose updated' : getDoseSavedMessage(dose, formatter);
    confirmWarnings(listWarnings(dose), () =>
      saveAndClose([{ type: 'dose', id, payload: dose }], message),
    );
  }

  return {
    draft: { date, time, doseText, site },
    errors,
    onChange,
    medication: { ...base, intervalDays },
    isExisting: existing !== undefined,
    saveDose,
    deleteDose: () => saveAndClose([{ type: 'dose', id, payload: null }], 'Dose deleted'),
  };
}
