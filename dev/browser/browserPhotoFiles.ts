import type { PhotoFiles } from '@/services/camera/cameraServices';

function getItemKey(storageKey: string, photoKey: string): string {
  return `photoQueue/${storageKey}/${photoKey}`;
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Unlike the blob URL `uri`, the result can be stored and outlives the page. */
export async function readAsDataUrl(uri: string): Promise<string> {
  const bytes = new Uint8Array(await (await readBlob(uri)).arrayBuffer());
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return `data:image/jpeg;base64,${base64}`;
}

/** Queued photos are data URLs in `localStorage`. An uploaded photo is loaded from the server. */
export const browserPhotoFiles: PhotoFiles = {
  enqueue: (storageKey, photoKey, uri) =>
    localStorage.setItem(getItemKey(storageKey, photoKey), uri),
  listQueued(storageKey) {
    const prefix = getItemKey(storageKey, '');
    return Object.entries<string>(localStorage)
      .filter(([key]) => key.startsWith(prefix))
      .map(([key, uri]) => ({ photoKey: key.slice(prefix.length), uri }));
  },
  dequeue: (storageKey, photoKey) => localStorage.removeItem(getItemKey(storageKey, photoKey)),
  findUri: (storageKey, photoKey) =>
    localStorage.getItem(getItemKey(storageKey, photoKey)) ?? undefined,
  async appendToForm(form, fieldName, uri) {
    form.append(fieldName, await readBlob(uri), 'photo.jpg');
  },
  deleteAll(storageKey) {
    for (const { photoKey } of browserPhotoFiles.listQueued(storageKey))
      browserPhotoFiles.dequeue(storageKey, photoKey);
    return Promise.resolve();
  },
};
