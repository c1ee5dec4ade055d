import { eq } from 'drizzle-orm';
import { calculateHmac } from '../auth/hashes';
import type { Context } from '../context';
import { runTransaction } from '../db/database';
import { photos } from '../db/schema/photos';
import { users } from '../db/schema/users';
import { HttpError } from '../http/errors';
import { writeOwnerMarker, writePhotoFile, type PhotoId } from './photoFiles';

/**
 * Writes the file under a lock on the user's row. An account deletion or clean-up on any instance
 * therefore ends before the write or starts after it, while pushes and other uploads proceed.
 */
export async function storePhoto(
  { database, mediaDirectory, authSecret }: Context,
  photoId: PhotoId,
  image: Buffer,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const [user] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, photoId.userId))
      .for('key share');
    if (!user) throw new HttpError(401, 'account_deleted', 'The account was deleted');

    await transaction
      .insert(photos)
      .values(photoId)
      .onConflictDoUpdate({
        target: [photos.userId, photos.photoKey],
        set: { unreferencedSince: null },
      });
    await writePhotoFile(mediaDirectory, photoId, image);
    // Identifies the owner if a restore loses the user's row.
    await writeOwnerMarker(mediaDirectory, user.id, calculateHmac(authSecret, user.email));
  });
}
