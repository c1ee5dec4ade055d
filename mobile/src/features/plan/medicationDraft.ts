import type { Medication, MedicationPlan } from '@weektide/core/records/medication';
import { DOSE_AMOUNT_ERROR, parseDoseMg } from '../doses/doseValidation';
import type { DraftErrors } from '../common/useDraft';

export type Regimen = Pick<MedicationPlan, 'drug' | 'productId' | 'form' | 'intervalDays'>;

export interface MedicationDraft {
  regimen: Regimen | null;
  doseText: string;
}

interface ParsedMedication {
  errors: DraftErrors<MedicationDraft>;
  /** Null if there is an error. */
  medication: (Regimen & Medication) | null;
}

export function parseMedicationDraft({ regimen, doseText }: MedicationDraft): ParsedMedication {
  if (!regimen) return { errors: { regimen: 'Choose your medicine.' }, medication: null };
  const doseMg = parseDoseMg(doseText);
  if (doseMg === null) return { errors: { doseText: DOSE_AMOUNT_ERROR }, medication: null };
  return { errors: {}, medication: { ...regimen, doseMg } };
}
