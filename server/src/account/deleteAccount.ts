import { eq } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { calculateHmac, calculateSha256 } from '../auth/hashes';
import type { Context } from '../context';
import { runTransaction, type Database } from '../db/database';
import { signInCodes } from '../db/schema/auth';
import { deletedUsers, users } from '../db/schema/users';
import { deleteUserDirectory } from '../media/photoFiles';

/** Foreign keys cascade the deletion to every table that references `users`. */
export async function deleteAccount(
  { database, authSecret, mediaDirectory }: Context,
  userId: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction
      .insert(deletedUsers)
      .values({ userIdHash: calculateSha256(userId) })
      .onConflictDoNothing();
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (!user) return;
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.emailHash, calculateHmac(authSecret, user.email)));
    // Before the commit: if this fails, the account remains and the user can delete it again.
    await deleteUserDirectory(mediaDirectory, user.id);
  });
}

/** The restore procedure reads `deletedUserId` from the log to delete the account again. */
export function logDeletion(logger: FastifyBaseLogger, userId: string): void {
  logger.info({ deletedUserId: userId }, 'account deleted');
}

export async function isUserDeleted(database: Database, userId: string): Promise<boolean> {
  return (
    (await database.$count(deletedUsers, eq(deletedUsers.userIdHash, calculateSha256(userId)))) > 0
  );
}
