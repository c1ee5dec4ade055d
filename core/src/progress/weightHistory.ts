import type { Weight } from '../records/dailyLogs';
import type { Profile } from '../records/profile';

export interface WeightHistory {
  /** Oldest first. Includes the start weight, unless a weigh-in has the same date. */
  weights: Weight[];
  latest: Weight;
}

/** `weighIns` is oldest first, and may begin before the start date after an import. */
export function buildWeightHistory(weighIns: Weight[], profile: Profile): WeightHistory {
  const start = { date: profile.startDate, kg: profile.startWeightKg };
  const earlier = weighIns.filter(({ date }) => date < start.date);
  const later = weighIns.slice(earlier.length);
  return {
    weights: later[0]?.date === start.date ? weighIns : [...earlier, start, ...later],
    latest: later.at(-1) ?? start,
  };
}
