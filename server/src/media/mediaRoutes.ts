import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Context } from '../context';
import { HttpError } from '../http/errors';
import { scheduleHourlyJob } from '../http/hourlyJob';
import type { RouteScope } from '../http/routes';
import { readPhotoFile } from './photoFiles';
import { imageFileSchema, readImageForm } from './readImageForm';
import { storePhoto } from './storePhoto';
import { deleteUnreferencedPhotos } from './unreferencedPhotos';

const photoKeySchema = z.guid('must be a UUID').toLowerCase();
const uploadRequestSchema = z.object({
  photoKey: photoKeySchema.default(() => randomUUID()),
  image: imageFileSchema,
});
const uploadResponseSchema = z.object({ photoKey: z.string() });
const downloadParamsSchema = z.object({ key: z.string() });

export function registerMediaRoutes(scope: RouteScope, context: Context): void {
  // Like `/sync`, this does not check the entitlement: a photo taken before expiry must arrive.
  scope.post('/media', { schema: { response: { 200: uploadResponseSchema } } }, async (request) => {
    const { photoKey, image } = await readImageForm(request, uploadRequestSchema);
    await storePhoto(context, { userId: request.userId, photoKey }, image);
    return { photoKey };
  });

  scope.get(
    '/media/:key',
    { schema: { params: downloadParamsSchema } },
    async ({ userId, params }, reply) => {
      const { data: photoKey } = photoKeySchema.safeParse(params.key);
      const image = photoKey && (await readPhotoFile(context.mediaDirectory, { userId, photoKey }));
      if (!image) throw new HttpError(404, 'not_found', 'The account has no photo with this key');
      // The app caches photos itself. An HTTP cache would keep one after the account is deleted.
      return reply.type('image/jpeg').header('cache-control', 'private, no-store').send(image);
    },
  );

  scheduleHourlyJob(scope, 'deleteUnreferencedPhotos', () => deleteUnreferencedPhotos(context));
}
