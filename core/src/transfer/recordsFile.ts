import { z } from 'zod';
import { writeSchema } from '../api/sync';
import { isLogType, PAYLOAD_SCHEMAS } from '../records/recordTypes';
import { FileError } from './importErrors';
import {
  ROWS_PER_BATCH,
  type ImportContent,
  type LogRecord,
  type ProgressListener,
  type TypedRecord,
} from './importTypes';
import { findDailyId } from './recordIdentity';
import { createZoneConverter } from './zoneConverter';

export const RECORDS_FILE_NAME = 'weektide-records.json';

const recordsFileSchema = z.object({
  app: z.literal('weektide'),
  version: z.literal(1),
  records: z.array(z.object({ type: z.string(), id: writeSchema.shape.id, payload: z.unknown() })),
});
type RecordsFile = z.infer<typeof recordsFileSchema>;

export function formatRecordsFile(records: TypedRecord[], now: Date): string {
  return JSON.stringify({ app: 'weektide', version: 1, exportedAt: now, records });
}

export function isRecordsFile(text: string): boolean {
  return /^\s*\{/.test(text);
}

function parseRecordsFile(text: string): RecordsFile {
  try {
    return recordsFileSchema.parse(JSON.parse(text));
  } catch (cause) {
    throw new FileError(
      "This file isn't a table or a complete Weektide export. Choose a CSV or ZIP file.",
      { cause },
    );
  }
}

function isValidLog(record: RecordsFile['records'][number]): record is LogRecord {
  return isLogType(record.type) && PAYLOAD_SCHEMAS[record.type].safeParse(record.payload).success;
}

function prepareLog(record: LogRecord): LogRecord {
  // An export has no photos, and a photoKey is valid only in the account that uploaded it.
  if (record.type === 'meal') return { ...record, payload: { ...record.payload, photoKey: null } };
  return { ...record, id: findDailyId(record) ?? record.id };
}

/** Reads the logs of our own JSON export. The account keeps its own plan and settings. */
export async function readRecordsFile(
  text: string,
  onProgress?: ProgressListener,
): Promise<ImportContent> {
  const { records } = parseRecordsFile(text);
  const zones = createZoneConverter();
  const content: ImportContent = { records: [], skippedRows: [] };

  for (const [index, record] of records.entries()) {
    if (index % ROWS_PER_BATCH === 0) await onProgress?.(index / records.length);
    if (!isLogType(record.type)) continue;
    if (
      isValidLog(record) &&
      (record.type !== 'dose' || zones.isValidZone(record.payload.timeZone))
    ) {
      content.records.push(prepareLog(record));
    } else {
      const reason = 'A value is missing or out of range.';
      content.skippedRows.push({ location: `Record ${index + 1}`, reason });
    }
  }
  return content;
}
