import type { CalendarDate, DateRange } from '@weektide/core/calendar/calendarDate';
import type { DailyIntake } from '@weektide/core/nutrition/intake';
import type { Payload, RecordType, StoredRecord } from '@weektide/core/records/recordTypes';
import { and, between, desc, lte, sql } from 'drizzle-orm';
import type { Database } from './database';
import { prepareIntakeQuery } from './intakeQuery';
import { MATCHES_KEY, MATCHES_TYPE, parsePayload } from './recordRows';
import { records } from './schema';
import { prepareStreakQuery } from './streakQuery';

/** No method returns a deleted record. */
export interface RecordReader {
  getById: <Type extends RecordType>(type: Type, id: string) => Payload<Type> | undefined;
  /** Oldest first. Reads the whole history of `type`. */
  listAll: <Type extends RecordType>(type: Type) => StoredRecord<Type>[];
  /** Oldest first. */
  listInRange: <Type extends RecordType>(type: Type, range: DateRange) => StoredRecord<Type>[];
  /** Newest first: up to `count` records dated on or before `to`. */
  listLatest: <Type extends RecordType>(
    type: Type,
    count: number,
    to?: CalendarDate,
  ) => StoredRecord<Type>[];
  /** Returns the date of the oldest record of `type`. */
  getFirstDate: (type: RecordType) => CalendarDate | undefined;
  /** Oldest first: the totals of each date in `range` that has a meal or water entry. */
  listDailyIntake: (range: DateRange) => DailyIntake[];
  /** Counts the consecutive days with a log that end on `today` or the day before. */
  countStreakDays: (today: CalendarDate) => number;
}

const MAX_DATE = '9999-12-31';

function parseRows<Type extends RecordType>(
  rows: { id: string; payload: string | null }[],
): StoredRecord<Type>[] {
  return rows.flatMap((row) => {
    const payload = parsePayload<Payload<Type>>(row.payload);
    return payload ? [{ id: row.id, payload }] : [];
  });
}

export function createRecordReader(database: Database): RecordReader {
  const { id, payload, date } = records;
  const insertionOrder = sql`rowid`;

  const selectById = database.select({ payload }).from(records).where(MATCHES_KEY).prepare();
  const selectAll = database
    .select({ id, payload })
    .from(records)
    .where(MATCHES_TYPE)
    .orderBy(date, insertionOrder)
    .prepare();
  const selectInRange = database
    .select({ id, payload })
    .from(records)
    .where(and(MATCHES_TYPE, between(date, sql.placeholder('from'), sql.placeholder('to'))))
    .orderBy(date, insertionOrder)
    .prepare();
  const selectLatest = database
    .select({ id, payload })
    .from(records)
    .where(and(MATCHES_TYPE, lte(date, sql.placeholder('to'))))
    .orderBy(desc(date), desc(insertionOrder))
    .limit(sql.placeholder('count'))
    .prepare();
  const selectFirstDate = database
    .select({ firstDate: sql<string | null>`min(${date})` })
    .from(records)
    .where(MATCHES_TYPE)
    .prepare();

  return {
    getById: (type, id) => parsePayload(selectById.get({ type, id })?.payload ?? null) ?? undefined,
    listAll: (type) => parseRows(selectAll.all({ type })),
    listInRange: (type, range) => parseRows(selectInRange.all({ type, ...range })),
    listLatest: (type, count, to = MAX_DATE) => parseRows(selectLatest.all({ type, count, to })),
    getFirstDate: (type) => selectFirstDate.get({ type })?.firstDate ?? undefined,
    listDailyIntake: prepareIntakeQuery(database),
    countStreakDays: prepareStreakQuery(database),
  };
}
