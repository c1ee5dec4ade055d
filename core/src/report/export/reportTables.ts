import type { Formatter } from '../../format/formatter';
import { SITE_NAMES } from '../../medication/sites';
import { formatIntake, INTAKE_NAMES } from '../../progress/averageIntake';
import { formatMedicationWithForm, formatWeightChange } from '../../progress/progressText';
import type { WaterUnit, WeightUnit } from '../../records/profile';
import { getSymptomName, SEVERITY_NAMES } from '../../symptoms/symptoms';
import type { Report } from '../report';
import type { ReportEntry } from '../reportEntries';
import { BEFORE_FIRST_DOSE_TITLE, formatRatings, formatTiming } from '../reportLabels';

/** Plain text, not yet escaped. Dated rows are newest first. An unknown value is an empty string. */
export interface Table {
  title: string;
  headers: string[];
  rows: string[][];
}

export function buildPeriodTable(
  { periods }: Report,
  unit: WeightUnit,
  formatter: Formatter,
): Table {
  const rows = periods.map(({ firstDose, lastDose, dosesInRange, weeklyChangeKg, sideEffects }) => [
    formatMedicationWithForm(lastDose, formatter),
    formatter.formatDate(firstDose.date, 'shortWithYear'),
    formatter.formatNumber(dosesInRange.length),
    weeklyChangeKg === null ? '' : formatWeightChange(weeklyChangeKg, unit, formatter),
    sideEffects ? formatRatings(sideEffects) : 'none logged',
  ]);
  return {
    title: 'Dose changes',
    headers: ['Dose', 'First logged', 'Doses in period', 'Weight per week', 'Side effects'],
    rows: rows.reverse(),
  };
}

export function buildIntakeTable({ intake }: Report, unit: WaterUnit, formatter: Formatter): Table {
  const rows = intake.map((average) => [
    INTAKE_NAMES[average.metric],
    formatIntake(average, unit, formatter),
    formatter.formatNumber(average.dayCount),
  ]);
  return { title: 'Average intake', headers: ['Intake', 'Per day', 'Days logged'], rows };
}

export function buildDoseTable({ doses }: Report, formatter: Formatter): Table {
  const rows = doses.map((dose) => [
    formatter.formatDate(dose.date, 'shortWithYear'),
    formatMedicationWithForm(dose, formatter),
    dose.site ? SITE_NAMES[dose.site] : '',
  ]);
  const columnCount = doses.some(({ site }) => site) ? 3 : 2;
  return {
    title: 'Doses',
    headers: ['Date', 'Dose', 'Site'].slice(0, columnCount),
    rows: rows.map((row) => row.slice(0, columnCount)).reverse(),
  };
}

function listEntryCells({ date, symptom, severity }: ReportEntry, formatter: Formatter): string[] {
  return [
    formatter.formatDate(date, 'shortWithYear'),
    getSymptomName(symptom),
    SEVERITY_NAMES[severity],
  ];
}

export function buildBeforeFirstDoseTable({ entries }: Report, formatter: Formatter): Table {
  const rows = entries
    .filter(({ timing }) => timing === null)
    .map((entry) => listEntryCells(entry, formatter));
  return {
    title: BEFORE_FIRST_DOSE_TITLE,
    headers: ['Date', 'Symptom', 'Rating'],
    rows: rows.reverse(),
  };
}

export function buildNoteTable({ entries }: Report, formatter: Formatter): Table {
  const rows = entries.flatMap((entry) =>
    entry.note
      ? [[...listEntryCells(entry, formatter), formatTiming(entry, formatter), entry.note]]
      : [],
  );
  return {
    title: 'Notes',
    headers: ['Date', 'Symptom', 'Rating', 'When', 'Note'],
    rows: rows.reverse(),
  };
}
