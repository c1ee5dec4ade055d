import type { DateRange } from '../calendar/calendarDate';
import type { DailyIntake } from '../nutrition/intake';
import { calculateAverageIntake, type AverageIntake } from '../progress/averageIntake';
import { getStrengthKey, listDosePeriods, type DosePeriod } from '../progress/dosePeriods';
import { buildWeightChart, type WeightChart } from '../progress/weightChart';
import { buildWeightHistory } from '../progress/weightHistory';
import type { SideEffect, Weight } from '../records/dailyLogs';
import type { Dose, Medication, MedicationPlan } from '../records/medication';
import type { Profile } from '../records/profile';
import { buildReportEntry, isAfterStrength, type ReportEntry } from './reportEntries';
import { isDailyDose, listReportPeriods, type ReportPeriod } from './reportPeriods';
import { buildSymptomGrid, type GridAxis, type SymptomGrid } from './symptomGrid';

const INTAKE_METRICS = ['kcal', 'proteinG', 'carbsG', 'fatG', 'fiberG', 'waterMl'] as const;

export interface ReportFilter extends DateRange {
  /** Keeps the side effects that followed this strength. Ignored if the range has no such dose. */
  strengthKey?: string;
}

/** Each list but `doses` is oldest first. */
export interface ReportSources {
  profile: Profile;
  plans: MedicationPlan[];
  /** The whole history, with the dose reported in onboarding. The other logs cover only the range. */
  doses: Dose[];
  sideEffects: SideEffect[];
  weighIns: Weight[];
  dailyIntake: DailyIntake[];
}

/** What the report screen, the PDF and the text all show. Dated lists are oldest first. */
export interface Report {
  range: DateRange;
  profile: Profile;
  /** The strengths of `periods`, each once. */
  strengths: Medication[];
  /** The strength to which `entries` and `grids` are limited. */
  selectedStrength: Medication | undefined;
  entries: ReportEntry[];
  /** The grid that suits the latest dosing frequency is first. None is empty. */
  grids: SymptomGrid[];
  periods: ReportPeriod[];
  /** The first dose ever logged, if it is that of one of `periods`. */
  earliestDose: Dose | undefined;
  /** The period of the latest dose up to the end of the range, however long ago that was. */
  latestPeriod: DosePeriod | undefined;
  doses: Dose[];
  weightChart: WeightChart;
  intake: AverageIntake[];
}

function listGridAxes(periods: ReportPeriod[], plans: MedicationPlan[]): GridAxis[] {
  const dailyFlags = periods.map(({ lastDose }) => isDailyDose(lastDose, plans));
  if (dailyFlags.at(-1)) return ['weeksAfterChange', 'daysAfterDose'];
  return dailyFlags.includes(true) ? ['daysAfterDose', 'weeksAfterChange'] : ['daysAfterDose'];
}

export function buildReport(sources: ReportSources, filter: ReportFilter): Report {
  const { profile, plans, doses, sideEffects, weighIns, dailyIntake } = sources;
  const { strengthKey = '', ...range } = filter;
  const { weights } = buildWeightHistory(weighIns, profile);
  const dosePeriods = listDosePeriods(doses, range.to);
  const allEntries = sideEffects.map((sideEffect) => buildReportEntry(sideEffect, dosePeriods));
  const periods = listReportPeriods(dosePeriods, range, allEntries, weights);

  const strengths = new Map(periods.map(({ lastDose }) => [getStrengthKey(lastDose), lastDose]));
  const selectedStrength = strengths.get(strengthKey);
  const entries = selectedStrength
    ? allEntries.filter((entry) => isAfterStrength(entry, strengthKey))
    : allEntries;

  return {
    range,
    profile,
    strengths: [...strengths.values()],
    selectedStrength,
    entries,
    grids: listGridAxes(periods, plans)
      .map((axis) => buildSymptomGrid(entries, axis))
      .filter(({ rows }) => rows.length > 0),
    periods,
    earliestDose: periods.find(({ firstDose }) => firstDose === dosePeriods[0]?.firstDose)
      ?.firstDose,
    latestPeriod: dosePeriods.at(-1),
    doses: periods.flatMap(({ dosesInRange }) => dosesInRange),
    weightChart: buildWeightChart({ weights, periods: dosePeriods }, range),
    intake: INTAKE_METRICS.flatMap((metric) => calculateAverageIntake(dailyIntake, metric) ?? []),
  };
}
