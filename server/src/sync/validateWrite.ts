import { isPayloadTooLarge, writeSchema, type Write } from '@weektide/core/api/sync';
import { isRecordType, PAYLOAD_SCHEMAS } from '@weektide/core/records/recordTypes';

/** Unknown payload fields are kept, so only this and the size limit bound them. */
const MAX_PAYLOAD_DEPTH = 8;

/** A PostgreSQL text column cannot store NUL or a lone surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

type WriteValidation = { write: Write } | { rejectionCode: string };

function isWithinDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return maxDepth > 0 && Object.values(value).every((child) => isWithinDepth(child, maxDepth - 1));
}

export function validateWrite(input: unknown): WriteValidation {
  const { data: write } = writeSchema.safeParse(input);
  if (!write || UNSTORABLE_CHARACTER.test(write.id)) return { rejectionCode: 'invalid_write' };

  const { type, payload } = write;
  if (!isRecordType(type)) return { rejectionCode: 'unknown_type' };
  if (payload === null) return { write };

  if (!isWithinDepth(payload, MAX_PAYLOAD_DEPTH) || isPayloadTooLarge(write)) {
    return { rejectionCode: 'payload_too_large' };
  }
  return PAYLOAD_SCHEMAS[type].safeParse(payload).success
    ? { write }
    : { rejectionCode: 'invalid_payload' };
}
