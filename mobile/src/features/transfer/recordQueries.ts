import {
  isRecordType,
  PAYLOAD_SCHEMAS,
  type RecordType,
  type StoredRecord,
} from '@weektide/core/records/recordTypes';
import type { LogRecord, TypedRecord } from '@weektide/core/transfer/importTypes';
import { omitExistingRecords } from '@weektide/core/transfer/recordIdentity';
import type { RecordReader } from '@/db/recordReader';

function addType<Type extends RecordType>(
  type: Type,
  records: StoredRecord<Type>[],
): TypedRecord<Type>[] {
  return records.map(({ id, payload }) => ({ type, id, payload }));
}

export function listAllRecords(reader: RecordReader): TypedRecord[] {
  const types = Object.keys(PAYLOAD_SCHEMAS).filter(isRecordType);
  return types.flatMap((type) => addType(type, reader.listAll(type)));
}

/** Reads whole histories, because an edit can have moved an imported record to any date. */
export function listNewRecords(reader: RecordReader, imported: LogRecord[]): LogRecord[] {
  const types = [...new Set(imported.map(({ type }) => type))];
  const existing = types.flatMap((type) => addType(type, reader.listAll(type)));
  return omitExistingRecords(imported, existing);
}
