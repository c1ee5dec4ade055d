import { limitAsync } from 'es-toolkit';
import sharp from 'sharp';
import { HttpError } from '../http/errors';

const MAX_PIXEL_COUNT = 4_000_000;
const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
/** `optimiseCoding` would hold the whole image in memory, to save under a tenth of the file size. */
const JPEG_OPTIONS = { quality: 85, optimiseCoding: false };
/** Bounds memory, and leaves two of Node's four pool threads for file access and DNS. */
const MAX_CONCURRENT_IMAGES = 2;

// No image is processed twice, so the cache would only keep finished uploads in memory.
sharp.cache(false);

function throwDecodingError(cause: Error): never {
  throw new HttpError(
    400,
    'invalid_image',
    `image must be a complete JPEG, PNG or WebP file: ${cause.message.split('\n')[0]}`,
  );
}

async function reencodeImage(input: Buffer): Promise<Buffer> {
  if (input.length === 0) throw new HttpError(400, 'invalid_image', 'image must not be empty');

  // The default, `failOn: 'warning'`, refuses complete JPEGs that only have stray bytes.
  const image = sharp(input, { failOn: 'error', limitInputPixels: false });
  // `metadata` reads only the header, so both limits are checked before any pixel is decoded.
  const { format, width, height } = await image.metadata().catch(throwDecodingError);
  if (!SUPPORTED_FORMATS.includes(format)) {
    throw new HttpError(
      400,
      'invalid_image',
      `image must be JPEG, PNG or WebP, received ${format}`,
    );
  }
  if (width * height > MAX_PIXEL_COUNT) {
    throw new HttpError(
      413,
      'image_too_large',
      `image must have at most ${MAX_PIXEL_COUNT} pixels, received ${width} × ${height}`,
    );
  }

  return image
    .autoOrient()
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(throwDecodingError);
}

/** Re-encodes `input` as an upright JPEG without metadata, or throws a 4xx `HttpError`. */
export const normalizeImage = limitAsync(reencodeImage, MAX_CONCURRENT_IMAGES);
