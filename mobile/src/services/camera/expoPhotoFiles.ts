import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoFiles } from './cameraServices';
import { resizePhoto } from './resizePhoto';

/** expo-camera, expo-image-picker and expo-image-manipulator write to these cache directories. */
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator'];
/** A `photoKey` can come from an imported file, so it must not be able to name another path. */
const PHOTO_KEY_PATTERN = /^[\w-]+$/;
const EXTENSION = '.jpg';

function getQueueDirectory(storageKey: string): Directory {
  return new Directory(Paths.document, 'PhotoQueue', storageKey);
}

function getCacheDirectory(storageKey: string): Directory {
  return new Directory(Paths.cache, 'Photos', storageKey);
}

function getPhotoFile(directory: Directory, photoKey: string): File {
  return new File(directory, photoKey + EXTENSION);
}

function prepareDestination(directory: Directory, photoKey: string): File {
  directory.create({ intermediates: true, idempotent: true });
  return getPhotoFile(directory, photoKey);
}

/** Resizes the camera's or picker's cache file `uri`, then deletes it, since it can hold a GPS position. */
export async function replaceWithResizedPhoto(uri: string): Promise<string> {
  try {
    return await resizePhoto(uri);
  } finally {
    new File(uri).delete();
  }
}

export const expoPhotoFiles: PhotoFiles = {
  enqueue(storageKey, photoKey, uri) {
    const destination = prepareDestination(getQueueDirectory(storageKey), photoKey);
    new File(uri).copySync(destination, { overwrite: true });
  },
  listQueued(storageKey) {
    const directory = getQueueDirectory(storageKey);
    if (!directory.exists) return [];
    return directory
      .list()
      .map(({ name, uri }) => ({ photoKey: name.replace(EXTENSION, ''), uri }));
  },
  dequeue(storageKey, photoKey) {
    const destination = prepareDestination(getCacheDirectory(storageKey), photoKey);
    getPhotoFile(getQueueDirectory(storageKey), photoKey).moveSync(destination, {
      overwrite: true,
    });
  },
  findUri(storageKey, photoKey) {
    if (!PHOTO_KEY_PATTERN.test(photoKey)) return undefined;
    return [getQueueDirectory(storageKey), getCacheDirectory(storageKey)]
      .map((directory) => getPhotoFile(directory, photoKey))
      .find((file) => file.exists)?.uri;
  },
  appendToForm(form, fieldName, uri) {
    // React Native's FormData streams a `{ uri }` part from disk. The DOM types know only Blob.
    form.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    return Promise.resolve();
  },
  async deleteAll(storageKey) {
    const directories = [
      getQueueDirectory(storageKey),
      getCacheDirectory(storageKey),
      ...TEMPORARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name)),
    ];
    for (const directory of directories) if (directory.exists) directory.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
