import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getInstant } from '@weektide/core/calendar/timeZone';
import { getPlanChangeWarnings } from '@weektide/core/medication/doseWarnings';
import {
  buildPlanChanges,
  buildScheduleChange,
  isSameRegimen,
} from '@weektide/core/medication/planChanges';
import type { Dose, Medication } from '@weektide/core/records/medication';
import { formatFieldNumber } from '@weektide/core/units/decimal';
import { useState } from 'react';
import { useCloseScreen } from '@/design/useCloseScreen';
import { useFormatter, useLocale, useToday } from '@/services/calendar/calendarContext';
import type { Dosing } from '@/services/records/useDosing';
import { useServices } from '@/services/services';
import { formatMedication } from '../doses/doseText';
import { useConfirmDoseWarnings } from '../doses/useConfirmDoseWarnings';
import { parseMedicationDraft, type Regimen } from '../plan/medicationDraft';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useDraft, type DraftErrors, type DraftProps } from '../common/useDraft';
import { useSaveAndClose } from '../common/useSaveChanges';

export interface PlanChangeDraft {
  regimen: Regimen;
  doseText: string;
  /** Has no default, so that a new medicine is never due unless the user chose that date. */
  firstDoseDate: CalendarDate | null;
}

interface PlanChangeForm extends DraftProps<PlanChangeDraft> {
  isNewRegimen: boolean;
  /** True if saving also logs the first dose: its date has passed, and it would show as missed. */
  includesFirstDose: boolean;
  savePlan: () => void;
}

function buildNoonDose(medication: Medication, date: CalendarDate, timeZone: string): Dose {
  const { drug, form, productId, doseMg } = medication;
  const takenAt = getInstant(date, '12:00', timeZone).toISOString();
  return { drug, form, productId, doseMg, takenAt, date, timeZone, site: null };
}

export function usePlanChangeForm({ plan, lastDose, recentEntries }: Dosing): PlanChangeForm {
  const { getNow, createId } = useServices();
  const { decimalSeparator, timeZone } = useLocale();
  const today = useToday();
  const formatter = useFormatter();
  const confirmWarnings = useConfirmDoseWarnings();
  const saveAndClose = useSaveAndClose();
  const closeScreen = useCloseScreen();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [draft, onChange] = useDraft<PlanChangeDraft>(() => ({
    regimen: plan,
    doseText: formatFieldNumber(plan.doseMg, decimalSeparator),
    firstDoseDate: null,
  }));

  const { medication, errors: medicationErrors } = parseMedicationDraft(draft);
  const isNewRegimen = !isSameRegimen(draft.regimen, plan);
  const isChanged = isNewRegimen || medication?.doseMg !== plan.doseMg;
  const startDate = isNewRegimen ? draft.firstDoseDate : today;
  const includesFirstDose =
    startDate !== null && startDate < today && (!lastDose || lastDose.date < startDate);
  const errors: DraftErrors<PlanChangeDraft> = {
    ...medicationErrors,
    firstDoseDate: startDate ? undefined : 'Choose the date of your first dose.',
  };
  useDiscardGuard(isChanged, draft, 'medicationPlan');

  function savePlan(): void {
    if (!isChanged) return closeScreen();
    if (!medication || !startDate) return setHasSubmitted(true);

    const activeFrom = startDate < today ? startDate : today;
    const changes = buildPlanChanges(medication, activeFrom, plan, recentEntries);
    if (isNewRegimen) changes.push(buildScheduleChange(startDate, getNow()));
    if (includesFirstDose) {
      const payload = buildNoonDose(medication, startDate, timeZone);
      changes.push({ type: 'dose', id: createId(), payload });
    }
    confirmWarnings(getPlanChangeWarnings(medication, plan, lastDose), () =>
      saveAndClose(changes, `Plan changed to ${formatMedication(medication, formatter)}`),
    );
  }

  return {
    draft,
    errors: hasSubmitted ? errors : {},
    onChange,
    isNewRegimen,
    includesFirstDose,
    savePlan,
  };
}
