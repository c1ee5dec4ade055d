import { eq } from 'drizzle-orm';
import { calculateHmac } from '../auth/hmac';
import type { Context } from '../context';
import { signInCodes } from '../db/schema/auth';
import { users } from '../db/schema/users';
import { deleteUserDirectory } from '../media/photoFiles';

/** Foreign keys cascade the deletion to every table that references `users`. */
export async function deleteAccount(
  { database, authSecret, mediaDirectory }: Context,
  userId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (!user) return;
    await transaction
      .delete(signInCodes)
      .where(eq(signInCodes.emailHash, calculateHmac(authSecret, user.email)));
    // Before the commit: if this fails, the account remains and the user can delete it again.
    await deleteUserDirectory(mediaDirectory, user.id);
  });
}
