import { subDays } from 'date-fns/subDays';
import { and, eq, lte, notExists, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import { runTransaction, type Database } from '../db/database';
import { photos } from '../db/schema/photos';
import { records } from '../db/schema/sync';
import { users } from '../db/schema/users';
import { deletePhotoFile } from './photoFiles';

/** Covers Undo, a meal that syncs after its photo, and an offline edit that restores a meal. */
const GRACE_PERIOD_DAYS = 30;

type DatabaseReader = Pick<Database, 'select'>;

/** Matches a photo that is new or unreferenced, or whose meal has changed since the last run. */
function buildUnverifiedFilter(database: DatabaseReader): SQL {
  return notExists(
    database
      .select()
      .from(records)
      .where(
        and(eq(records.userId, photos.userId), eq(records.syncVersion, photos.mealSyncVersion)),
      ),
  );
}

/** Reads whole payloads, because PostgreSQL's `->>` throws on one with NUL or a lone surrogate. */
async function getMealVersionsByPhotoKey(
  database: DatabaseReader,
  userId: string,
): Promise<Map<string, number>> {
  const meals = await database
    .select({ payload: records.payload, syncVersion: records.syncVersion })
    .from(records)
    .where(and(eq(records.userId, userId), eq(records.type, 'meal')));
  return new Map(
    meals.flatMap(({ payload, syncVersion }) =>
      typeof payload?.photoKey === 'string' ? [[payload.photoKey.toLowerCase(), syncVersion]] : [],
    ),
  );
}

async function cleanUpUserPhotos(
  { database, mediaDirectory, getNow }: Context,
  userId: string,
): Promise<void> {
  const now = getNow();
  const isUserPhoto = eq(photos.userId, userId);

  await runTransaction(database, async (transaction) => {
    // Blocks the user's pushes and uploads, so that no photo gains a meal between check and deletion.
    await transaction.select().from(users).where(eq(users.id, userId)).for('update');
    const mealVersions = await getMealVersionsByPhotoKey(transaction, userId);
    const unverifiedPhotos = await transaction
      .select()
      .from(photos)
      .where(and(isUserPhoto, buildUnverifiedFilter(transaction)));

    for (const photo of unverifiedPhotos) {
      const mealSyncVersion = mealVersions.get(photo.photoKey) ?? null;
      if (mealSyncVersion === null && photo.unreferencedSince) continue;
      await transaction
        .update(photos)
        .set({ mealSyncVersion, unreferencedSince: mealSyncVersion === null ? now : null })
        .where(and(isUserPhoto, eq(photos.photoKey, photo.photoKey)));
    }

    const expiredPhotos = await transaction
      .delete(photos)
      .where(and(isUserPhoto, lte(photos.unreferencedSince, subDays(now, GRACE_PERIOD_DAYS))))
      .returning();
    for (const photo of expiredPhotos) await deletePhotoFile(mediaDirectory, photo);
  });
}

/** Deletes each photo `GRACE_PERIOD_DAYS` after the first run that finds no meal referencing it. */
export async function deleteUnreferencedPhotos(context: Context): Promise<void> {
  const owners = await context.database
    .selectDistinct({ userId: photos.userId })
    .from(photos)
    .where(buildUnverifiedFilter(context.database));

  const errors: unknown[] = [];
  for (const { userId } of owners) {
    await cleanUpUserPhotos(context, userId).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new Error(`Photo clean-up failed for ${errors.length} of ${owners.length} users`, {
      cause: errors[0],
    });
  }
}
