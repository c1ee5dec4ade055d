import { deleteAccount, isUserDeleted } from '../account/deleteAccount';
import type { Context, Storage } from '../context';
import { migrateDatabase } from '../db/database';
import { signInCodes } from '../db/schema/auth';
import { photos } from '../db/schema/photos';
import { deleteUserDirectory, listPhotoKeys, listPhotoOwners } from '../media/photoFiles';
import { rotateDatabaseEpoch } from '../sync/databaseEpoch';
import { createPlaceholderUser } from './lostAccounts';

/** Adds the missing `photos` row of each of the user's files, and returns how many it added. */
async function registerPhotoFiles(storage: Storage, userId: string): Promise<number> {
  const photoKeys = await listPhotoKeys(storage.mediaDirectory, userId);
  if (photoKeys.length === 0) return 0;

  await createPlaceholderUser(storage, userId);
  const addedRows = await storage.database
    .insert(photos)
    .values(photoKeys.map((photoKey) => ({ userId, photoKey })))
    .onConflictDoNothing()
    .returning();
  return addedRows.length;
}

/** Reconciles a restored database with what happened after its backup. Safe to repeat. */
export async function finishRestore(
  context: Context,
  deletedUserIds: string[],
): Promise<{ registeredPhotoCount: number }> {
  const { database, mediaDirectory } = context;
  const photoOwnerIds = await listPhotoOwners(mediaDirectory);
  await migrateDatabase(database);
  await rotateDatabaseEpoch(database);
  // A code in the backup may have been used since.
  await database.update(signInCodes).set({ codeHash: null });
  // Restarts the grace period of each photo, so that phones have time to resend its meal.
  await database.update(photos).set({ unreferencedSince: null });

  for (const userId of deletedUserIds) await deleteAccount(context, userId);

  let registeredPhotoCount = 0;
  for (const userId of photoOwnerIds) {
    if (await isUserDeleted(database, userId)) await deleteUserDirectory(mediaDirectory, userId);
    else registeredPhotoCount += await registerPhotoFiles(context, userId);
  }
  return { registeredPhotoCount };
}
