import { subDays } from 'date-fns/subDays';
import { lt } from 'drizzle-orm';
import type { Context } from '../context';
import { rateLimits, signInCodes } from '../db/schema/auth';

/** Longer than the 24-hour lockout, so that deleting a row never lifts a lock. */
const SIGN_IN_CODE_RETENTION_DAYS = 2;

/** Expired sessions stay, so that a phone that returns late still learns of an account deletion. */
export async function deleteExpiredAuthRows({ database, getNow }: Context): Promise<void> {
  const now = getNow();
  await database.delete(rateLimits).where(lt(rateLimits.windowEndsAt, now));
  await database
    .delete(signInCodes)
    .where(lt(signInCodes.expiresAt, subDays(now, SIGN_IN_CODE_RETENTION_DAYS)));
}
