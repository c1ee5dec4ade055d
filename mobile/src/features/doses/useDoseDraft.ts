import type { CalendarDate } from '@weektide/core/calendar/calendarDate';
import { getClockTime } from '@weektide/core/calendar/timeZone';
import type { DoseEntry } from '@weektide/core/medication/doseEntries';
import { findPlanOnDate } from '@weektide/core/medication/doseHistory';
import { findProduct } from '@weektide/core/medication/products';
import { getSuggestedSite } from '@weektide/core/medication/sites';
import type { Dose } from '@weektide/core/records/medication';
import { formatFieldNumber } from '@weektide/core/units/decimal';
import { useState } from 'react';
import type { RecordReader } from '@/db/recordReader';
import { useLocale } from '@/services/calendar/calendarContext';
import { readDosing, type Dosing } from '@/services/records/useDosing';
import { useServices } from '@/services/services';
import { useSession } from '@/services/session/sessionContext';
import { useDraft } from '../common/useDraft';
import { parseDoseDraft, type DoseDraft } from './doseDraft';
import { buildPlannedDose } from './plannedDose';

type ExistingDose = Omit<DoseEntry, 'sameDateCount'>;

interface DoseDraftState {
  id: string;
  existing: ExistingDose | undefined;
  draft: DoseDraft;
  /** The fields that the user has changed. */
  edits: Partial<DoseDraft>;
  /** Null while the amount is invalid. */
  dose: Dose | null;
  onChange: (fields: Partial<DoseDraft>) => void;
}

function findExistingDose(
  id: string,
  records: RecordReader,
  dosing: Dosing,
): ExistingDose | undefined {
  const dose = records.getById('dose', id);
  if (dose) return { id, dose, isFromOnboarding: false };
  return dosing.recentEntries.find((entry) => entry.id === id);
}

/** Holds the fields of the dose `existingId`, or if there is none, of a new dose on `initialDate`. */
export function useDoseDraft(
  existingId: string | undefined,
  initialDate: CalendarDate,
): DoseDraftState {
  const { getNow, createId } = useServices();
  const { records } = useSession().database;
  const { timeZone, decimalSeparator } = useLocale();
  const [edits, onChange] = useDraft<Partial<DoseDraft>>(() => ({}));

  // Read once, so that neither a sync nor midnight changes an open form.
  const [{ id, dosing, existing, initialDose, defaultDate }] = useState(() => {
    const dosing = readDosing(records, timeZone);
    const existing = existingId ? findExistingDose(existingId, records, dosing) : undefined;
    return {
      id: existing?.id ?? createId(),
      dosing,
      existing,
      initialDose: existing?.dose ?? buildPlannedDose(dosing, getNow(), timeZone),
      defaultDate: existing?.dose.date ?? initialDate,
    };
  });

  // The unedited fields of a new dose follow the plan in force on the chosen date.
  const date = edits.date ?? defaultDate;
  const plan = findPlanOnDate(dosing.plans, date) ?? dosing.plan;
  const { drug, form, productId, doseMg } = existing?.dose ?? plan;
  const { intervalDays } = findProduct(productId) ?? plan;
  const draft: DoseDraft = {
    regimen: { drug, form, productId, intervalDays },
    doseText: formatFieldNumber(doseMg, decimalSeparator),
    date,
    time: getClockTime(initialDose.takenAt, initialDose.timeZone),
    site: existing ? existing.dose.site : getSuggestedSite(dosing.recentDoses),
    shouldUpdatePlan: false,
    ...edits,
  };
  return { id, existing, draft, edits, dose: parseDoseDraft(draft, initialDose), onChange };
}
