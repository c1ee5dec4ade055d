import { toEpochDay, type DateRange } from '../calendar/calendarDate';
import type { Weight } from '../records/dailyLogs';
import { sliceByDate } from './datedLists';
import { calculateTrendKg } from './weightTrend';

const MAX_POINT_COUNT = 150;
/** Longer than a month, so that monthly weigh-ins form one line. */
const MAX_CONNECTED_DAYS = 35;

export interface WeightPoint extends Weight {
  trendKg: number;
}

export interface WeightSeries {
  /** Oldest first: at most `MAX_POINT_COUNT` weights, including the first and the last. */
  points: WeightPoint[];
  /** `points`, split where more than `MAX_CONNECTED_DAYS` passed between two weights. */
  segments: WeightPoint[][];
}

/** `weights` is oldest first. Those outside `range` still shape the trend near its ends. */
export function buildWeightSeries(weights: Weight[], range: DateRange): WeightSeries {
  const weightsInRange = sliceByDate(weights, range);
  const lastIndex = weightsInRange.length - 1;
  const stride = Math.max(1, Math.ceil(lastIndex / (MAX_POINT_COUNT - 1)));
  const segments: WeightPoint[][] = [];
  let previousDay = -Infinity;

  weightsInRange.forEach(({ date, kg }, index) => {
    const day = toEpochDay(date);
    if (day - previousDay > MAX_CONNECTED_DAYS) segments.push([]);
    previousDay = day;
    if (index % stride === 0 || index === lastIndex)
      segments.at(-1)?.push({ date, kg, trendKg: calculateTrendKg(weights, date) });
  });

  return { points: segments.flat(), segments: segments.filter(({ length }) => length > 0) };
}
