import { hasErrorCode } from '@/services/api/apiError';
import type { Services } from '@/services/services';
import type { Session } from '@/services/session/session';

const UPLOAD_TIMEOUT_MS = 60_000;
/** The server gives these answers for the file itself, so a retry cannot succeed. */
const REFUSAL_CODES = ['invalid_image', 'image_too_large'];

/** Tries every queued photo, so that none blocks another. Rejects if any remains queued. */
export async function uploadQueuedPhotos(
  { photoFiles, reportError }: Services,
  { http, storageKey, photoQueue }: Session,
): Promise<void> {
  const photos = photoFiles.listQueued(storageKey);
  photoQueue.setState({ photoCount: photos.length });
  const errors: unknown[] = [];

  for (const { photoKey, uri } of photos) {
    try {
      const form = new FormData();
      form.append('photoKey', photoKey);
      await photoFiles.appendToForm(form, 'image', uri);
      await http.post('/media', form, { timeout: UPLOAD_TIMEOUT_MS });
      photoFiles.dequeue(storageKey, photoKey);
    } catch (error) {
      if (REFUSAL_CODES.some((code) => hasErrorCode(error, code))) {
        reportError(error);
        photoFiles.dequeue(storageKey, photoKey);
      } else {
        errors.push(error);
      }
    }
  }

  photoQueue.setState({ photoCount: errors.length });
  if (errors.length > 0) throw errors[0];
}
