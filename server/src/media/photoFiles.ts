import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { HttpError } from '../http/errors';

/** Both fields are lower-case UUIDs, and so safe as path segments. */
export interface PhotoId {
  userId: string;
  photoKey: string;
}

const EXTENSION = '.jpg';

function getPhotoPath(mediaDirectory: string, { userId, photoKey }: PhotoId): string {
  return path.join(mediaDirectory, userId, photoKey + EXTENSION);
}

function throwStorageError(cause: unknown): never {
  const error = new HttpError(503, 'media_unavailable', 'The server cannot access MEDIA_DIRECTORY');
  error.cause = cause;
  throw error;
}

async function writeFileAtomically(filePath: string, contents: Buffer): Promise<void> {
  // A fixed name, so that a retry replaces the temporary file that a crash left.
  const temporaryPath = `${filePath}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
  try {
    await writeFile(temporaryPath, contents, { flush: true });
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}

/** The caller must hold the lock on the photo's row, which excludes other writers of the file. */
export function writePhotoFile(
  mediaDirectory: string,
  photoId: PhotoId,
  image: Buffer,
): Promise<void> {
  return writeFileAtomically(getPhotoPath(mediaDirectory, photoId), image).catch(throwStorageError);
}

/** The marker is an empty file named `ownerHash`, so parallel uploads can all write it. */
export function writeOwnerMarker(
  mediaDirectory: string,
  userId: string,
  ownerHash: string,
): Promise<void> {
  return writeFile(path.join(mediaDirectory, userId, ownerHash), '').catch(throwStorageError);
}

function readOptionalFile(filePath: string): Promise<Buffer | null> {
  return readFile(filePath).catch((error: NodeJS.ErrnoException) =>
    error.code === 'ENOENT' ? null : throwStorageError(error),
  );
}

export async function hasOwnerMarker(
  mediaDirectory: string,
  userId: string,
  ownerHash: string,
): Promise<boolean> {
  return (await readOptionalFile(path.join(mediaDirectory, userId, ownerHash))) !== null;
}

/** Resolves to null if the file does not exist. */
export function readPhotoFile(mediaDirectory: string, photoId: PhotoId): Promise<Buffer | null> {
  return readOptionalFile(getPhotoPath(mediaDirectory, photoId));
}

export function deletePhotoFile(mediaDirectory: string, photoId: PhotoId): Promise<void> {
  return rm(getPhotoPath(mediaDirectory, photoId), { force: true }).catch(throwStorageError);
}

export function deleteUserDirectory(mediaDirectory: string, userId: string): Promise<void> {
  const userDirectory = path.join(mediaDirectory, userId);
  return rm(userDirectory, { recursive: true, force: true }).catch(throwStorageError);
}

/** Skips other entries, such as a temporary file or a volume's `lost+found`. */
async function listUuidNames(directory: string, extension?: string): Promise<string[]> {
  const names = await readdir(directory).catch(throwStorageError);
  return names
    .map((name) => path.basename(name, extension))
    .filter((name) => z.regexes.guid.test(name));
}

/** Returns the id of each user that has a directory. */
export function listPhotoOwners(mediaDirectory: string): Promise<string[]> {
  return listUuidNames(mediaDirectory);
}

export function listPhotoKeys(mediaDirectory: string, userId: string): Promise<string[]> {
  return listUuidNames(path.join(mediaDirectory, userId), EXTENSION);
}
