import type { Write } from '@weektide/core/api/sync';
import { PAYLOAD_SCHEMAS, type RecordChange } from '@weektide/core/records/recordTypes';
import { sql } from 'drizzle-orm';
import type { ChangeTracker } from './changeTracker';
import type { Database } from './database';
import {
  MATCHES_KEY,
  parsePayload,
  REPLACE_ROW,
  serializeWrite,
  WRITE_PLACEHOLDERS,
} from './recordRows';
import { records } from './schema';

/** Stores and queues all of `changes`, or throws and stores none. Returns the changes that undo them. */
export type WriteRecords = (changes: RecordChange[]) => RecordChange[];

const NEXT_QUEUE_INDEX = sql`(select coalesce(max(queue_index), 0) + 1 from ${records} where queue_index is not null)`;

/** Validates the payload of `change`, and keeps the fields of `previousPayload` that a newer app added. */
function buildPayload(
  { type, payload }: RecordChange,
  previousPayload: object | null,
): Write['payload'] {
  if (payload === null) return null;
  const schema = PAYLOAD_SCHEMAS[type];
  schema.parse(payload);
  const unknownFields = Object.entries(previousPayload ?? {}).filter(
    ([key]) => !(key in schema.shape),
  );
  return { ...Object.fromEntries(unknownFields), ...payload };
}

export function prepareWriteRecords(
  database: Database,
  changeTracker: ChangeTracker,
  { getNow, createId }: { getNow: () => Date; createId: () => string },
): WriteRecords {
  const selectRow = database.select().from(records).where(MATCHES_KEY).prepare();
  const upsertQueuedRow = database
    .insert(records)
    .values({ ...WRITE_PLACEHOLDERS, queueIndex: NEXT_QUEUE_INDEX })
    .onConflictDoUpdate(REPLACE_ROW)
    .prepare();

  function writeRecord<Change extends RecordChange>(change: Change): Change {
    const { type, id } = change;
    const previousRow = selectRow.get({ type, id });
    const previousPayload = parsePayload<Change['payload']>(previousRow?.payload ?? null);
    // The write must win over the one it replaces, even if this phone's clock is behind.
    const updatedAt = Math.max(getNow().getTime(), (previousRow?.updatedAt ?? 0) + 1);
    const payload = buildPayload(change, previousPayload);
    upsertQueuedRow.run(serializeWrite({ type, id, updatedAt, writeId: createId(), payload }));
    return { ...change, payload: previousPayload };
  }

  return (changes) => {
    let undoChanges: RecordChange[] = [];
    database.$client.withTransactionSync(() => {
      undoChanges = changes.map(writeRecord).reverse();
    });
    changeTracker.publishChanges(changes, 'local');
    return undoChanges;
  };
}
