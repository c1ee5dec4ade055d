import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { expoPhotoFiles } from './expoPhotoFiles';

// Under jest, expo-file-system runs on the in-memory file system that the package ships.

/** Queues `photo-1` for a new account. */
function enqueuePhoto() {
  const storageKey = randomUUID();
  const temporaryFile = new File(Paths.cache, 'ImageManipulator', `${randomUUID()}.jpg`);
  temporaryFile.create({ intermediates: true });
  temporaryFile.write('JPEG bytes');
  expoPhotoFiles.enqueue(storageKey, 'photo-1', temporaryFile.uri);
  return { storageKey, temporaryFile };
}

const readPhoto = (storageKey) =>
  new File(expoPhotoFiles.findUri(storageKey, 'photo-1')).textSync();

test('a queued photo outlives its temporary file', () => {
  const { storageKey, temporaryFile } = enqueuePhoto();

  temporaryFile.delete();

  expect(expoPhotoFiles.listQueued(storageKey)).toMatchObject([{ photoKey: 'photo-1' }]);
  expect(readPhoto(storageKey)).toBe('JPEG bytes');
});

test('a dequeued photo leaves the queue and stays readable', () => {
  const { storageKey } = enqueuePhoto();

  expoPhotoFiles.dequeue(storageKey, 'photo-1');

  expect(expoPhotoFiles.listQueued(storageKey)).toEqual([]);
  expect(readPhoto(storageKey)).toBe('JPEG bytes');
});

test("a photoKey that is a path does not find another account's photo", () => {
  const { storageKey } = enqueuePhoto();

  expect(expoPhotoFiles.findUri(randomUUID(), `../${storageKey}/photo-1`)).toBeUndefined();
});

describe('deleteAll', () => {
  beforeEach(() => {
    jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
    jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
  });

  test("deletes the account's queued, cached and temporary files", async () => {
    const { storageKey, temporaryFile } = enqueuePhoto();
    expoPhotoFiles.dequeue(storageKey, 'photo-1');
    expoPhotoFiles.enqueue(storageKey, 'photo-2', temporaryFile.uri);

    await expoPhotoFiles.deleteAll(storageKey);

    expect(expoPhotoFiles.findUri(storageKey, 'photo-1')).toBeUndefined();
    expect(expoPhotoFiles.listQueued(storageKey)).toEqual([]);
    expect(temporaryFile.exists).toBe(false);
  });

  test("keeps another account's queue", async () => {
    const { storageKey } = enqueuePhoto();

    await expoPhotoFiles.deleteAll(randomUUID());

    expect(readPhoto(storageKey)).toBe('JPEG bytes');
  });

  test('clears downloaded images', async () => {
    await expoPhotoFiles.deleteAll(randomUUID());

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
