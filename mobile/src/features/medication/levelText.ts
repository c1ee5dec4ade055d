import { countDaysBetween, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { formatCount } from '@weektide/core/format/phrases';
import {
  LEVEL_FUTURE_DAY_COUNT,
  type LevelPoint,
  type LevelSeries,
} from '@weektide/core/medication/level';
import { DRUG_NAMES } from '@weektide/core/medication/products';

export function getSeriesName({ drug, form }: LevelSeries): string {
  return `${DRUG_NAMES[drug]} ${form}`;
}

/** Uses no date formatter, which is too slow on Hermes to call for each point. */
function formatDay({ dayOffset, dose }: LevelPoint, today: CalendarDate): string {
  const dayCount = dose ? countDaysBetween(today, dose.date) : Math.round(dayOffset);
  if (dayCount === 0) return dose ? 'today' : 'now';
  const duration = formatCount(Math.abs(dayCount), 'day');
  return dayCount < 0 ? `${duration} ago` : `in ${duration}`;
}

function formatPercentOfPeak({ peak }: LevelSeries, point: LevelPoint | undefined): string {
  return `${Math.round((100 * (point?.level ?? 0)) / peak.level)}%`;
}

/** Returns, for example, "82% of peak in 2 days". */
export function describePoint(series: LevelSeries, point: LevelPoint, today: CalendarDate): string {
  const doseText = point.dose ? 'after the dose ' : '';
  return `${formatPercentOfPeak(series, point)} of peak ${doseText}${formatDay(point, today)}`;
}

export function describeSeries(series: LevelSeries, today: CalendarDate): string {
  const currentPoint = series.points.findLast(({ dayOffset }) => dayOffset <= 0);
  return (
    `${getSeriesName(series)} peaked ${formatDay(series.peak, today)}. ` +
    `It is at ${formatPercentOfPeak(series, currentPoint)} of that peak now, ` +
    `and ${formatPercentOfPeak(series, series.points.at(-1))} in ${LEVEL_FUTURE_DAY_COUNT} days.`
  );
}
