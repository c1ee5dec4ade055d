import { and, eq, sql } from 'drizzle-orm';
import { calculateHmac } from '../auth/hashes';
import type { Context, Storage } from '../context';
import { photos } from '../db/schema/photos';
import { users } from '../db/schema/users';
import { deleteUserDirectory, hasOwnerMarker, readPhotoFile } from '../media/photoFiles';
import { storePhoto } from '../media/storePhoto';

// A restore loses every account created after the backup. Its phones sign in again, receive a new
// user id and resend their records, but not their photos, which are still on disk under the old id.

/** A placeholder's `email` is its id, which is not an address, so nobody can sign in to it. */
export const IS_PLACEHOLDER_USER = sql`${users.email} = ${users.id}::text`;

/** Creates a user that only owns the photos of `userId`, unless that user exists. */
export async function createPlaceholderUser({ database }: Storage, userId: string): Promise<void> {
  await database
    .insert(users)
    .values({ id: userId, email: userId, createdAt: new Date() })
    .onConflictDoNothing();
}

/** Moves the photos of the placeholder `previousUserId` to `userId`, if `email` uploaded them. Safe to repeat. */
export async function recoverLostPhotos(
  context: Context,
  previousUserId: string,
  { userId, email }: { userId: string; email: string },
): Promise<void> {
  const { database, mediaDirectory, authSecret } = context;
  const isPlaceholder = and(eq(users.id, previousUserId), IS_PLACEHOLDER_USER);
  if ((await database.$count(users, isPlaceholder)) === 0) return;
  const ownerHash = calculateHmac(authSecret, email);
  if (!(await hasOwnerMarker(mediaDirectory, previousUserId, ownerHash))) return;

  const lostPhotos = await database.select().from(photos).where(eq(photos.userId, previousUserId));
  for (const photo of lostPhotos) {
    const image = await readPhotoFile(mediaDirectory, photo);
    if (image) await storePhoto(context, { userId, photoKey: photo.photoKey }, image);
  }
  await deleteUserDirectory(mediaDirectory, previousUserId);
  await database.delete(users).where(isPlaceholder);
}
