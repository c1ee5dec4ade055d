import { z } from 'zod';

export const MAX_WRITES_PER_PUSH = 500;
export const MAX_RECORDS_PER_PAGE = 1000;
export const MAX_PAYLOAD_BYTES = 32 * 1024;

/** `type` is any string, so that an older app stores the record types of a newer one. */
export const writeSchema = z.object({
  type: z.string(),
  id: z.string().min(1).max(256),
  /** Unix milliseconds. */
  updatedAt: z.int().nonnegative(),
  /** ASCII only, so JavaScript, SQLite and PostgreSQL order it alike. */
  writeId: z.string().regex(/^[\w-]{1,64}$/),
  payload: z.record(z.string(), z.unknown()).nullable(),
});
export type Write = z.infer<typeof writeSchema>;

export function isPayloadTooLarge({ payload }: Write): boolean {
  return new TextEncoder().encode(JSON.stringify(payload)).length > MAX_PAYLOAD_BYTES;
}

const writeResultSchema = z.object({
  writeId: z.string(),
  status: z.enum(['accepted', 'rejected']),
  code: z.string().optional(),
});
export type WriteResult = z.infer<typeof writeResultSchema>;

export const pushResponseSchema = z.object({ results: z.array(writeResultSchema) });

export const pullResponseSchema = z.object({
  records: z.array(writeSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  databaseEpoch: z.string(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
