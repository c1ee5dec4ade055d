import { addMinutes } from 'date-fns/addMinutes';
import { lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { rateLimits } from '../db/schema/auth';
import { buildRetryLaterError } from '../http/errors';
import { calculateHmac } from './hashes';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMinutes: number;
}

/** Counts one request by `subject` across all instances, and throws a 429 beyond `limit`. */
export async function enforceRateLimit(
  { database, authSecret, getNow }: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = getNow();
  const hasWindowEnded = lte(rateLimits.windowEndsAt, now);
  const [counter] = await database
    .insert(rateLimits)
    .values({
      keyHash: calculateHmac(authSecret, `${limit.name}:${subject}`),
      requestCount: 1,
      windowEndsAt: addMinutes(now, limit.windowMinutes),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${hasWindowEnded} then 1 else ${rateLimits.requestCount} + 1 end`,
        windowEndsAt: sql`case when ${hasWindowEnded} then excluded.window_ends_at else ${rateLimits.windowEndsAt} end`,
      },
    })
    .returning();

  if (counter && counter.requestCount > limit.maxRequestCount) {
    throw buildRetryLaterError('rate_limited', counter.windowEndsAt, now);
  }
}
