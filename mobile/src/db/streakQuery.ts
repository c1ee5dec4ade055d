import { addCalendarDays, type CalendarDate } from '@weektide/core/calendar/calendarDate';
import { LOG_TYPES } from '@weektide/core/records/recordTypes';
import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { records } from './schema';

/** Steps back one day at a time through the date index, so no payload is read. */
export function prepareStreakQuery(database: Database): (today: CalendarDate) => number {
  // The last row of `days` is the first date without a log.
  const selectDayCount = database
    .select({ dayCount: sql<number>`count(*) - 1` })
    .from(
      sql`(with recursive days (day) as (
        select ${sql.placeholder('endDate')}
        union all
        select date(day, '-1 day') from days
        where exists (select 1 from ${records} where type in ${LOG_TYPES} and date = day)
      ) select day from days)`,
    )
    .prepare();
  const countDaysEndingOn = (endDate: CalendarDate): number =>
    selectDayCount.get({ endDate })?.dayCount ?? 0;

  return (today) => countDaysEndingOn(today) || countDaysEndingOn(addCalendarDays(today, -1));
}
