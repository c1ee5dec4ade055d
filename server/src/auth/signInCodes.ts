import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_VALID_MINUTES } from '@weektide/core/api/account';
import { addMinutes } from 'date-fns/addMinutes';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { runTransaction } from '../db/database';
import { signInCodes } from '../db/schema/auth';
import { buildRetryLaterError, HttpError } from '../http/errors';
import { calculateHmac } from './hashes';
import { addFailure, countRemainingAttempts, MAX_FAILURE_COUNT } from './lockout';

/** Replaces any earlier code for `email`, and keeps its failure counts. */
export async function createSignInCode(
  { database, authSecret, getNow }: Context,
  email: string,
): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const columns = {
    codeHash: calculateHmac(authSecret, `${email}:${code}`),
    expiresAt: addMinutes(getNow(), SIGN_IN_CODE_VALID_MINUTES),
  };
  await database
    .insert(signInCodes)
    .values({ emailHash: calculateHmac(authSecret, email), ...columns })
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: columns });
  return code;
}

function buildExpiredError(remainingAttempts: number): HttpError {
  return new HttpError(400, 'code_expired', 'This email has no unused, unexpired code', {
    remainingAttempts,
  });
}

/** Marks `code` as used, or throws. The row lock makes parallel attempts count one at a time. */
export async function consumeSignInCode(
  { database, authSecret, getNow }: Context,
  email: string,
  code: string,
): Promise<void> {
  const now = getNow();
  const matchesEmail = eq(signInCodes.emailHash, calculateHmac(authSecret, email));
  const codeHash = calculateHmac(authSecret, `${email}:${code}`);

  // The error is returned, because throwing it here would roll back the failure count.
  const error = await runTransaction(database, async (transaction) => {
    const [row] = await transaction.select().from(signInCodes).where(matchesEmail).for('update');
    if (!row) return buildExpiredError(MAX_FAILURE_COUNT);
    if (row.lockedUntil && now < row.lockedUntil)
      return buildRetryLaterError('locked', row.lockedUntil, now);
    if (!row.codeHash || now >= row.expiresAt)
      return buildExpiredError(countRemainingAttempts(row, now));

    if (timingSafeEqual(Buffer.from(row.codeHash), Buffer.from(codeHash))) {
      await transaction
        .update(signInCodes)
        .set({ codeHash: null, failureCount: 0 })
        .where(matchesEmail);
      return null;
    }

    const lockout = addFailure(row, now);
    await transaction.update(signInCodes).set(lockout).where(matchesEmail);
    return new HttpError(400, 'code_incorrect', 'code does not match the one sent to this email', {
      remainingAttempts: countRemainingAttempts(lockout, now),
    });
  });
  if (error) throw error;
}
