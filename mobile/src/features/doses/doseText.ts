import { getClockTime } from '@weektide/core/calendar/timeZone';
import type { Formatter } from '@weektide/core/format/formatter';
import { getMedicationName } from '@weektide/core/medication/products';
import { SITE_NAMES } from '@weektide/core/medication/sites';
import type { Dose, Medication } from '@weektide/core/records/medication';

/** Returns, for example, "Wegovy 1 mg". */
export function formatMedication(medication: Medication, { formatDose }: Formatter): string {
  return `${getMedicationName(medication)} ${formatDose(medication.doseMg)}`;
}

/** Returns, for example, "1 mg · Left arm". */
export function formatAmountAndSite({ doseMg, site }: Dose, { formatDose }: Formatter): string {
  return site ? `${formatDose(doseMg)} · ${SITE_NAMES[site]}` : formatDose(doseMg);
}

/** Returns the time that clocks showed where the dose was taken. */
export function formatDoseTime({ takenAt, timeZone }: Dose, { formatTime }: Formatter): string {
  return formatTime(getClockTime(takenAt, timeZone));
}
