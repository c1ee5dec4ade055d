import type { CalendarDate, DateRange } from '@weektide/core/calendar/calendarDate';
import type { DailyIntake } from '@weektide/core/nutrition/intake';
import { and, between, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { records } from './schema';

function sumPayloadField(jsonPath: string): SQL<number | null> {
  return sql`sum(json_extract(${records.payload}, ${jsonPath}))`;
}

/** Sums in SQLite, so that a long range returns one row a day and no payload is parsed here. */
export function prepareIntakeQuery(database: Database): (range: DateRange) => DailyIntake[] {
  const selectTotals = database
    .select({
      date: sql<CalendarDate>`${records.date}`,
      kcal: sumPayloadField('$.kcal'),
      proteinG: sumPayloadField('$.proteinG'),
      carbsG: sumPayloadField('$.carbsG'),
      fatG: sumPayloadField('$.fatG'),
      fiberG: sumPayloadField('$.fiberG'),
      waterMl: sumPayloadField('$.ml'),
    })
    .from(records)
    .where(
      and(
        inArray(records.type, ['meal', 'water']),
        between(records.date, sql.placeholder('from'), sql.placeholder('to')),
      ),
    )
    .groupBy(records.date)
    .orderBy(records.date)
    .prepare();

  return (range) => selectTotals.all({ ...range });
}
