import type { LogType, RecordChange } from '../records/recordTypes';
import { hashText } from './hashText';
import type { LogRecord } from './importTypes';

/** Identifies a record as an import saved it. */
export interface RecordDigest {
  type: LogType;
  id: string;
  payloadHash: string;
}

function hashPayload(payload: object): string {
  return hashText(JSON.stringify(payload));
}

export function createDigest({ type, id, payload }: LogRecord): RecordDigest {
  return { type, id, payloadHash: hashPayload(payload) };
}

/** Returns the changes that delete the imported records, except those edited or replaced since. */
export function listUndoChanges(
  digests: RecordDigest[],
  getPayload: (type: LogType, id: string) => object | undefined,
): RecordChange[] {
  return digests.flatMap(({ type, id, payloadHash }) => {
    const payload = getPayload(type, id);
    return payload && hashPayload(payload) === payloadHash ? { type, id, payload: null } : [];
  });
}
