import { randomUUID } from 'node:crypto';
import { TRIAL_DAYS } from '@weektide/core/account/entitlement';
import type { RecordChange } from '@weektide/core/records/recordTypes';
import { findOrCreateUser } from '@weektide/server/account/users';
import type { Context } from '@weektide/server/context';
import { users } from '@weektide/server/db/schema/users';
import { preparePush } from '@weektide/server/sync/push';
import { addDays } from 'date-fns/addDays';
import { eq } from 'drizzle-orm';

/** Restarts the trial of `email`'s account, and stores `changes` if the account has no records yet. */
export async function seedAccount(
  context: Context,
  email: string,
  changes: RecordChange[],
): Promise<void> {
  const { database, getNow } = context;
  const userId = await findOrCreateUser(context, email);
  const [user] = await database
    .update(users)
    .set({ trialEndsAt: addDays(getNow(), TRIAL_DAYS) })
    .where(eq(users.id, userId))
    .returning();
  if (user?.lastSyncVersion !== 0) return;

  const writes = changes.map((change) => ({
    ...change,
    updatedAt: getNow().getTime(),
    writeId: randomUUID(),
  }));
  await preparePush(database)(userId, writes);
}
