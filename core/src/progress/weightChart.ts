import {
  addCalendarDays,
  ALL_DATES,
  type CalendarDate,
  type DateRange,
} from '../calendar/calendarDate';
import { projectWeight } from '../plan/projection';
import type { Weight } from '../records/dailyLogs';
import type { Dose } from '../records/medication';
import type { Profile } from '../records/profile';
import { sliceByDate } from './datedLists';
import type { DosePeriod } from './dosePeriods';
import { calculateGoalProgress } from './goalProgress';
import type { WeightHistory } from './weightHistory';
import { buildWeightSeries, type WeightSeries } from './weightSeries';

/** `futureDays` are whole weeks, because the projection has one point a week. */
const SPAN_DAYS = {
  month: { pastDays: 30, futureDays: 7 },
  quarter: { pastDays: 91, futureDays: 21 },
  year: { pastDays: 365, futureDays: 56 },
};
const MIN_RANGE_DAYS = 7;
const MAX_DOSE_CHANGE_COUNT = 16;

/** `all` runs from the first weight to the end of the projection. */
export type ChartSpan = keyof typeof SPAN_DAYS | 'all';

export interface WeightChart extends WeightSeries {
  range: DateRange;
  /** The first doses of the latest periods that begin in `range`, oldest first. */
  doseChanges: Dose[];
}

export interface ProgressChart extends WeightChart {
  /** Empty at the goal and in maintenance. */
  projection: Weight[];
}

export interface TreatmentHistory extends WeightHistory {
  profile: Profile;
  periods: DosePeriod[];
}

export function buildWeightChart(
  { weights, periods }: Pick<TreatmentHistory, 'weights' | 'periods'>,
  range: DateRange,
): WeightChart {
  const firstDoses = periods.map(({ firstDose }) => firstDose);
  const doseChanges = sliceByDate(firstDoses, range).slice(-MAX_DOSE_CHANGE_COUNT);
  return { ...buildWeightSeries(weights, range), range, doseChanges };
}

/** Returns the earliest date that `span` can show. */
export function getSpanStart(span: ChartSpan, today: CalendarDate): CalendarDate {
  return span === 'all' ? ALL_DATES.from : addCalendarDays(today, -SPAN_DAYS[span].pastDays);
}

/** Returns the part of `fullRange` that `span` shows. Past days without history go to the future. */
function limitRange(fullRange: DateRange, span: ChartSpan, today: CalendarDate): DateRange {
  if (span === 'all') return fullRange;
  const { pastDays, futureDays } = SPAN_DAYS[span];
  const earliestDate = getSpanStart(span, today);
  const from = fullRange.from > earliestDate ? fullRange.from : earliestDate;
  const latestDate = addCalendarDays(from, pastDays + futureDays);
  return { from, to: fullRange.to < latestDate ? fullRange.to : latestDate };
}

export function buildProgressChart(
  history: TreatmentHistory,
  span: ChartSpan,
  today: CalendarDate,
): ProgressChart {
  const { profile, weights, latest } = history;
  // After travel to the west, the latest weigh-in can be dated tomorrow.
  const current = { date: latest.date > today ? latest.date : today, kg: latest.kg };
  const isLosing =
    !profile.isMaintaining && calculateGoalProgress(profile, latest.kg).remainingKg > 0;
  const projection = isLosing ? projectWeight(current, profile.goalWeightKg) : [];

  const to = (projection.at(-1) ?? current).date;
  const firstDate = (weights[0] ?? latest).date;
  const latestFrom = addCalendarDays(to, -MIN_RANGE_DAYS);
  const fullRange = { from: firstDate < latestFrom ? firstDate : latestFrom, to };
  const range = limitRange(fullRange, span, current.date);
  return { ...buildWeightChart(history, range), projection: sliceByDate(projection, range) };
}
