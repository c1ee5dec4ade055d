import { countDaysBetween } from '../calendar/calendarDate';
import type { Formatter } from '../format/formatter';
import { formatCount } from '../format/phrases';
import { calculateBmi } from '../plan/bmi';
import { calculateChangeKg, calculateGoalProgress } from '../progress/goalProgress';
import {
  formatMedicationWithForm,
  formatPercentChange,
  formatWeightChange,
} from '../progress/progressText';
import type { WeightUnit } from '../records/profile';
import type { Report } from './report';

export interface Fact {
  label: string;
  value: string;
  detail?: string;
}

function listDoseFacts({ latestPeriod, doses }: Report, formatter: Formatter): Fact[] {
  if (!latestPeriod) return [{ label: 'Doses', value: 'None logged' }];
  const { firstDose, lastDose } = latestPeriod;
  return [
    {
      label: 'Latest dose',
      value: formatMedicationWithForm(lastDose, formatter),
      detail: `First logged on ${formatter.formatDate(firstDose.date, 'shortWithYear')}`,
    },
    {
      label: 'Doses logged',
      value: formatCount(doses.length, 'dose'),
      detail: `Last on ${formatter.formatDate(lastDose.date, 'shortWithYear')}`,
    },
  ];
}

function listWeightFacts(report: Report, unit: WeightUnit, formatter: Formatter): Fact[] {
  const { formatDate, formatNumber, formatWeight } = formatter;
  const { profile, weightChart } = report;
  const first = weightChart.points[0];
  const last = weightChart.points.at(-1);
  if (!first || !last) return [{ label: 'Weight', value: 'No weigh-ins' }];

  const bmi = formatNumber(calculateBmi(last.kg, profile.heightCm), 1);
  // Prescribers do not record weight in stone.
  const kgPrefix = unit === 'st' ? `${formatWeight(last.kg, 'kg')}, ` : '';
  const facts = [
    {
      label: 'Latest weight',
      value: formatWeight(last.kg, unit),
      detail: `${kgPrefix}BMI ${bmi} on ${formatDate(last.date, 'shortWithYear')}`,
    },
  ];
  // A period that begins at the start would repeat the next fact.
  if (first !== last && first.date !== profile.startDate) {
    facts.push({
      label: 'Change in this period',
      value: formatWeightChange(calculateChangeKg(first.kg, last.kg), unit, formatter),
      detail: `From ${formatWeight(first.kg, unit)} on ${formatDate(first.date, 'shortWithYear')}`,
    });
  }
  if (last.date > profile.startDate) {
    const { changeKg, changePercent } = calculateGoalProgress(profile, last.kg);
    const startWeight = formatWeight(profile.startWeightKg, unit);
    facts.push({
      label: 'Change since the start',
      value: `${formatWeightChange(changeKg, unit, formatter)} (${formatPercentChange(changePercent, formatter)})`,
      detail: `From ${startWeight} on ${formatDate(profile.startDate, 'shortWithYear')}`,
    });
  }
  return facts;
}

function buildSideEffectFact(
  { entries, selectedStrength }: Report,
  { formatDose }: Formatter,
): Fact {
  const label = selectedStrength
    ? `Side effects at ${formatDose(selectedStrength.doseMg)}`
    : 'Side effects';
  const dayCount = new Set(entries.map(({ date }) => date)).size;
  if (dayCount === 0) return { label, value: 'None logged' };
  const strongDates = entries.filter(({ severity }) => severity === 3).map(({ date }) => date);
  const strongDayCount = new Set(strongDates).size;
  return {
    label,
    value: `On ${formatCount(dayCount, 'day')}`,
    detail: strongDayCount > 0 ? `Strong on ${formatCount(strongDayCount, 'day')}` : 'None strong',
  };
}

/** Returns the figures that head the report. */
export function listFacts(report: Report, weightUnit: WeightUnit, formatter: Formatter): Fact[] {
  return [
    ...listDoseFacts(report, formatter),
    buildSideEffectFact(report, formatter),
    ...listWeightFacts(report, weightUnit, formatter),
  ];
}

/** Returns a caveat if the first dose was logged over a week after the start date, else ''. */
export function formatLateLoggingNote(
  { earliestDose, profile: { startDate } }: Report,
  { formatDate }: Formatter,
): string {
  if (!earliestDose || countDaysBetween(startDate, earliestDose.date) <= 7) return '';
  return `Start date: ${formatDate(startDate, 'shortWithYear')}. Doses were first logged on ${formatDate(earliestDose.date, 'shortWithYear')}, so that day may not be a dose change.`;
}
