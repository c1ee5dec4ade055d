import type { Write } from '@weektide/core/api/sync';
import { and, eq, sql } from 'drizzle-orm';
import { records } from './schema';

type WriteRow = Omit<Write, 'payload'> & { payload: string | null };

export const MATCHES_TYPE = eq(records.type, sql.placeholder('type'));
export const MATCHES_KEY = and(MATCHES_TYPE, eq(records.id, sql.placeholder('id')));

/** The values of an insert that takes the result of `serializeWrite` as its parameters. */
export const WRITE_PLACEHOLDERS = {
  type: sql.placeholder('type'),
  id: sql.placeholder('id'),
  updatedAt: sql.placeholder('updatedAt'),
  writeId: sql.placeholder('writeId'),
  payload: sql.placeholder('payload'),
  date: sql.placeholder('date'),
};

/** The conflict clause that replaces the stored row with the inserted one. */
export const REPLACE_ROW = {
  target: [records.type, records.id],
  set: {
    updatedAt: sql`excluded.updated_at`,
    writeId: sql`excluded.write_id`,
    payload: sql`excluded.payload`,
    date: sql`excluded.date`,
    queueIndex: sql`excluded.queue_index`,
    rejectionCode: null,
  },
};

/** A log has its date in the payload. Targets and plans have it as their id. */
function getIndexedDate({ id, payload }: Write): string | null {
  if (payload === null) return null;
  if (typeof payload.date === 'string') return payload.date;
  return /^\d{4}-\d\d-\d\d$/.test(id) ? id : null;
}

export function serializeWrite(write: Write): WriteRow & { date: string | null } {
  return {
    ...write,
    payload: write.payload && JSON.stringify(write.payload),
    date: getIndexedDate(write),
  };
}

export function parsePayload<Payload>(json: string | null): Payload | null {
  // This phone or the server validated every payload before it was stored.
  return json === null ? null : (JSON.parse(json) as Payload);
}

export function deserializeWrite({ type, id, updatedAt, writeId, payload }: WriteRow): Write {
  return { type, id, updatedAt, writeId, payload: parsePayload(payload) };
}
