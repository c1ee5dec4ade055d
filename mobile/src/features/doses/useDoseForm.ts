import { addCalendarDays, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { listDoseEntries } from '@weektide/core/medication/doseEntries';
import {
  getDoseWarnings,
  getRegimenWarnings,
  type DoseWarning,
} from '@weektide/core/medication/doseWarnings';
import {
  buildOnboardingDoseRemoval,
  buildPlanChanges,
  canDoseStartPlan,
} from '@weektide/core/medication/planChanges';
import type { Dose } from '@weektide/core/records/medication';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import { useState } from 'react';
import { useFormatter, useLocale } from '@/services/calendar/calendarContext';
import { useDosing } from '@/services/records/useDosing';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { useDiscardGuard } from '../common/useDiscardGuard';
import type { DraftErrors, DraftProps } from '../common/useDraft';
import { useSaveAndClose } from '../common/useSaveChanges';
import type { DoseDraft } from './doseDraft';
import { formatAmountAndSite } from './doseText';
import { findSupersededSchedule, SCHEDULE_DELETION } from './supersededSchedule';
import { DOSE_AMOUNT_ERROR, FUTURE_DOSE_ERROR } from './doseValidation';
import { useConfirmDoseWarnings } from './useConfirmDoseWarnings';
import { useDoseDraft } from './useDoseDraft';

/** Covers the week after a dose, even of daily doses, and the doses just before it. */
const NEARBY_DOSE_COUNT = 20;

interface DoseFormState extends DraftProps<DoseDraft> {
  isExisting: boolean;
  /** The drafted dose, if the form offers to use its medication for the next doses too. */
  offeredDose: Dose | null;
  saveDose: () => void;
  deleteDose: () => void;
}

/** Edits the dose `existingId`, or a new dose on `initialDate`. */
export function useDoseForm(
  existingId: string | undefined,
  initialDate: CalendarDate,
): DoseFormState {
  const { getNow } = useServices();
  const { records } = useSession().database;
  const { timeZone } = useLocale();
  const formatter = useFormatter();
  const { plan, plans, recentEntries, nextDoseDate } = useDosing();
  const confirmWarnings = useConfirmDoseWarnings();
  const saveAndClose = useSaveAndClose();
  const { id, existing, draft, edits, dose, onChange } = useDoseDraft(existingId, initialDate);
  const [errors, setErrors] = useState<DraftErrors<DoseDraft>>({});
  useDiscardGuard(Object.keys(edits).length > 0, edits, 'dose');

  const lastOtherDose = recentEntries.find((entry) => entry.id !== id)?.dose;
  const isPlanOffered =
    dose !== null && edits.doseText !== undefined && canDoseStartPlan(dose, plan, lastOtherDose);
  const onboardingChanges = existing?.isFromOnboarding ? buildOnboardingDoseRemoval(plans) : [];

  function listWarnings(newDose: Dose): DoseWarning[] {
    const { takenAt, doseMg, date } = newDose;
    if (existing?.dose.takenAt === takenAt && existing.dose.doseMg === doseMg && !edits.regimen) {
      return [];
    }
    const nearbyRecords = records.listLatest('dose', NEARBY_DOSE_COUNT, addCalendarDays(date, 7));
    return getDoseWarnings(newDose, {
      otherDoses: listDoseEntries(nearbyRecords, plans, timeZone)
        .filter((entry) => entry.id !== id)
        .map((entry) => entry.dose),
      intervalDays: draft.regimen.intervalDays,
      nextDoseDate: existing ? null : nextDoseDate,
    });
  }

  function listPlanChanges({ doseMg, date }: Dose): RecordChange[] {
    // The saved dose supersedes an onboarding dose on its date.
    const entries = recentEntries.filter((entry) => entry.dose.date !== date);
    return buildPlanChanges({ ...draft.regimen, doseMg }, date, plan, entries);
  }

  function listScheduleChanges(newDose: Dose): RecordChange[] {
    const redatedId = existing && existing.dose.date !== newDose.date ? id : undefined;
    return findSupersededSchedule(records, [newDose], timeZone, redatedId)
      ? [SCHEDULE_DELETION]
      : [];
  }

  function saveDose(): void {
    if (!dose) return setErrors({ doseText: DOSE_AMOUNT_ERROR });
    if (new Date(dose.takenAt) > getNow()) {
      return setErrors({ time: FUTURE_DOSE_ERROR });
    }
    const isPlanChanging = isPlanOffered && draft.shouldUpdatePlan;
    const changes: RecordChange[] = [
      ...onboardingChanges,
      ...(isPlanChanging ? listPlanChanges(dose) : []),
      ...listScheduleChanges(dose),
      { type: 'dose', id, payload: dose },
    ];
    const warnings = listWarnings(dose);
    if (isPlanChanging) warnings.push(...getRegimenWarnings(dose, draft.regimen.intervalDays));
    const message = existing ? 'Dose updated' : `Logged ${formatAmountAndSite(dose, formatter)}`;
    confirmWarnings(warnings, () => saveAndClose(changes, message));
  }

  return {
    draft,
    errors,
    onChange(fields) {
      setErrors({});
      onChange(fields);
    },
    isExisting: existing !== undefined,
    offeredDose: isPlanOffered ? dose : null,
    saveDose,
    deleteDose: () =>
      saveAndClose([...onboardingChanges, { type: 'dose', id, payload: null }], 'Dose deleted'),
  };
}
