import type { Formatter } from '../format/formatter';
import { getMedicationName, hasSameDrugAndForm } from '../medication/products';
import type { Medication } from '../records/medication';
import type { WeightUnit } from '../records/profile';

/** Prefixes a plus or minus sign, unless `value` is formatted as zero. */
function formatSigned(value: number, formatMagnitude: (magnitude: number) => string): string {
  const text = formatMagnitude(Math.abs(value));
  if (text === formatMagnitude(0)) return text;
  return `${value < 0 ? '−' : '+'}${text}`;
}

export function formatWeightChange(
  changeKg: number,
  unit: WeightUnit,
  { formatWeight }: Formatter,
): string {
  return formatSigned(changeKg, (weightKg) => formatWeight(weightKg, unit));
}

export function formatPercentChange(percent: number, { formatNumber }: Formatter): string {
  return formatSigned(percent, (magnitude) => `${formatNumber(magnitude, 1)}%`);
}

/** Returns, for example, "Wegovy 1 mg" or "Semaglutide tablet 7 mg". */
export function formatMedicationWithForm(
  medication: Medication,
  { formatDose }: Formatter,
): string {
  const form = medication.productId === null ? ` ${medication.form}` : '';
  return `${getMedicationName(medication)}${form} ${formatDose(medication.doseMg)}`;
}

/** Returns the amount alone if all of `others` share its drug and form, else the name as well. */
export function formatStrength(
  medication: Medication,
  others: Medication[],
  formatter: Formatter,
): string {
  return others.every((other) => hasSameDrugAndForm(medication, other))
    ? formatter.formatDose(medication.doseMg)
    : formatMedicationWithForm(medication, formatter);
}
