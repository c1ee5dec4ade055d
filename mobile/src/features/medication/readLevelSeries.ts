import { addCalendarDays } from '@weektide/core/calendar/calendarDate';
import { getCalendarDate } from '@weektide/core/calendar/timeZone';
import { includeOnboardingDose } from '@weektide/core/medication/doseHistory';
import {
  buildLevelSeries,
  LEVEL_FUTURE_DAY_COUNT,
  LEVEL_HISTORY_DAY_COUNT,
  type LevelSeries,
} from '@weektide/core/medication/level';
import type { RecordReader } from '@/db/recordReader';

/** Reads only the doses that can affect the chart, however long the history is. */
export function readLevelSeries(records: RecordReader, now: Date, timeZone: string): LevelSeries[] {
  const today = getCalendarDate(now, timeZone);
  const range = {
    from: addCalendarDays(today, -LEVEL_HISTORY_DAY_COUNT),
    to: addCalendarDays(today, LEVEL_FUTURE_DAY_COUNT),
  };
  const doses = records.listInRange('dose', range).map(({ payload }) => payload);
  const plans = records.listAll('medicationPlan').map(({ payload }) => payload);
  return buildLevelSeries(includeOnboardingDose(doses, plans, timeZone), now);
}
