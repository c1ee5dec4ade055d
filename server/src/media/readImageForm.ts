import { buffer } from 'node:stream/consumers';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import { parseBody } from '../http/parseBody';
import { normalizeImage } from './normalizeImage';

const MAX_IMAGE_MB = 5;
const FORM_LIMITS = {
  files: 1,
  fileSize: MAX_IMAGE_MB * 1024 ** 2,
  fields: 8,
  fieldSize: 8 * 1024,
};

export const imageFileSchema = z.instanceof(Buffer, { error: 'must be a file' });

/** Rejects as soon as the limit is passed, whereas `part.toBuffer` first reads the whole file. */
function readFilePart({ file }: MultipartFile): Promise<Buffer> {
  const error = new HttpError(413, 'image_too_large', `image must be at most ${MAX_IMAGE_MB} MB`);
  if (file.truncated) file.destroy(error);
  file.once('limit', () => file.destroy(error));
  return buffer(file);
}

async function readFields(request: FastifyRequest): Promise<Record<string, unknown>> {
  const fields: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({ limits: FORM_LIMITS })) {
      fields[part.fieldname] = part.type === 'file' ? await readFilePart(part) : part.value;
    }
    return fields;
  } catch (error) {
    // Discards the rest of the body, because a phone reads the response only after its upload ends.
    request.raw.unpipe().resume();
    if (error instanceof HttpError) throw error;
    throw new HttpError(400, 'invalid_request', `body must be a multipart form: ${String(error)}`);
  }
}

/** Returns the fields of a multipart body, in any order, with `image` normalized. */
export async function readImageForm<Form extends { image: Buffer }>(
  request: FastifyRequest,
  formSchema: z.ZodType<Form>,
): Promise<Form> {
  const form = parseBody(formSchema, await readFields(request));
  return { ...form, image: await normalizeImage(form.image) };
}
