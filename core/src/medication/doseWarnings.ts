import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesInDay } from 'date-fns/constants';
import type { CalendarDate } from '../calendar/calendarDate';
import type { Dose, DoseForm, Drug, IntervalDays, Medication } from '../records/medication';
import { findLatestDose } from './doseHistory';
import { isSameRegimen, type Prescription } from './planChanges';
import { findProduct, hasSameDrugAndForm, PRODUCTS, type Product } from './products';

/** A fact that the user confirms before a dose or plan is saved. None of them blocks saving. */
export type DoseWarning =
  | { kind: 'early'; dueDate: CalendarDate }
  | { kind: 'repeated'; takenAt: string; minutesAfterOtherDose: number }
  | { kind: 'aboveHighestStrength'; doseMg: number; highestMg: number }
  | { kind: 'moreThanDouble'; doseMg: number; previousMg: number }
  | { kind: 'unlistedRegimen'; drug: Drug; form: DoseForm; intervalDays: IntervalDays };

/** Returns the product of `medication`, or if it is unbranded, all those of its drug and form. */
function listComparableProducts(medication: Medication): Product[] {
  const product = findProduct(medication.productId);
  return product ? [product] : PRODUCTS.filter((listed) => hasSameDrugAndForm(listed, medication));
}

export function getStrengthWarnings(medication: Medication, previous?: Medication): DoseWarning[] {
  const { doseMg } = medication;
  const products = listComparableProducts(medication);
  const warnings: DoseWarning[] = [];

  const highestMg = Math.max(...products.flatMap((product) => product.strengthsMg));
  if (products.length > 0 && doseMg > highestMg) {
    warnings.push({ kind: 'aboveHighestStrength', doseMg, highestMg });
  }

  if (previous && hasSameDrugAndForm(previous, medication) && doseMg > 2 * previous.doseMg) {
    const isNextStrength = products.some(
      ({ strengthsMg }) =>
        strengthsMg.find((strengthMg) => strengthMg > previous.doseMg) === doseMg,
    );
    if (!isNextStrength)
      warnings.push({ kind: 'moreThanDouble', doseMg, previousMg: previous.doseMg });
  }
  return warnings;
}

export function getRegimenWarnings(
  medication: Medication,
  intervalDays: IntervalDays,
): DoseWarning[] {
  const { drug, form } = medication;
  const isListed = PRODUCTS.some(
    (product) => hasSameDrugAndForm(product, medication) && product.intervalDays === intervalDays,
  );
  return isListed ? [] : [{ kind: 'unlistedRegimen', drug, form, intervalDays }];
}

/** Compares the amount with `lastDose` if that is of the same drug and form, else with `plan`. */
export function getPlanChangeWarnings(
  prescription: Prescription,
  plan: Prescription,
  lastDose: Dose | undefined,
): DoseWarning[] {
  const previous = lastDose && hasSameDrugAndForm(lastDose, prescription) ? lastDose : plan;
  const warnings = getStrengthWarnings(prescription, previous);
  if (isSameRegimen(prescription, plan)) return warnings;
  return [...warnings, ...getRegimenWarnings(prescription, prescription.intervalDays)];
}

interface TimingContext {
  otherDoses: Dose[];
  intervalDays: IntervalDays;
  nextDoseDate: CalendarDate | null;
}

/** A backdated `dose` is never early, but is repeated if another dose is close on either side. */
export function getTimingWarnings(
  dose: Dose,
  { otherDoses, intervalDays, nextDoseDate }: TimingContext,
): DoseWarning[] {
  const offsetsMinutes = otherDoses
    .map((other) => differenceInMinutes(dose.takenAt, other.takenAt))
    .sort((first, second) => Math.abs(first) - Math.abs(second));

  const [nearestMinutes] = offsetsMinutes;
  if (
    nearestMinutes !== undefined &&
    Math.abs(nearestMinutes) < (intervalDays * minutesInDay) / 2
  ) {
    return [{ kind: 'repeated', takenAt: dose.takenAt, minutesAfterOtherDose: nearestMinutes }];
  }

  const isLatest = offsetsMinutes.every((offsetMinutes) => offsetMinutes > 0);
  if (isLatest && nextDoseDate !== null && dose.date < nextDoseDate) {
    return [{ kind: 'early', dueDate: nextDoseDate }];
  }
  return [];
}

export function getDoseWarnings(dose: Dose, context: TimingContext): DoseWarning[] {
  const earlierDoses = context.otherDoses.filter(
    (other) => Date.parse(other.takenAt) < Date.parse(dose.takenAt),
  );
  return [
    ...getTimingWarnings(dose, context),
    ...getStrengthWarnings(dose, findLatestDose(earlierDoses)),
  ];
}
