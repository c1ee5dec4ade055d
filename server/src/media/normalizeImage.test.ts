import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createImage } from '../../test/images';
import { normalizeImage } from './normalizeImage';

const jpeg = await createImage({ width: 640, height: 480 }).jpeg().toBuffer();
const png = await createImage({ width: 640, height: 480 }).png().toBuffer();

async function getBrightness(image, left, top) {
  const [brightness] = await sharp(image)
    .extract({ left, top, width: 1, height: 1 })
    .raw()
    .toBuffer();
  return brightness;
}

test('EXIF data with a GPS position, and XMP data, are removed', async () => {
  const input = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .withXmp('<x:xmpmeta xmlns:x="adobe:ns:meta/"/>')
    .jpeg()
    .toBuffer();
  expect(await sharp(input).metadata()).toMatchObject({
    exif: expect.any(Buffer),
    xmp: expect.any(Buffer),
  });

  const { exif, xmp } = await sharp(await normalizeImage(input)).metadata();

  expect([exif, xmp]).toEqual([undefined, undefined]);
});

test('EXIF orientation 6 moves the top left corner to the top right', async () => {
  const input = await createImage({ width: 16, height: 16, background: 'white' })
    .extend({ right: 48, bottom: 16, background: 'black' })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const image = await normalizeImage(input);

  expect(await sharp(image).metadata()).toMatchObject({ width: 32, height: 64 });
  expect(await getBrightness(image, 31, 0)).toBe(255);
});

test('a transparent PNG becomes a white JPEG', async () => {
  const input = await createImage({ background: 'transparent' }).png().toBuffer();

  const image = await normalizeImage(input);

  expect((await sharp(image).metadata()).format).toBe('jpeg');
  expect(await getBrightness(image, 0, 0)).toBe(255);
});

test('a complete JPEG with stray bytes before a marker is accepted', async () => {
  const scanIndex = jpeg.indexOf('ffda', 0, 'hex');
  const input = Buffer.concat([
    jpeg.subarray(0, scanIndex),
    Buffer.alloc(4),
    jpeg.subarray(scanIndex),
  ]);

  const image = await normalizeImage(input);

  expect((await sharp(image).metadata()).width).toBe(640);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a text file', Buffer.from('not an image')],
  ['an SVG file', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
  ['a JPEG truncated in its header', jpeg.subarray(0, 100)],
  ['a JPEG truncated in its pixels', jpeg.subarray(0, -100)],
  ['a truncated PNG', png.subarray(0, -100)],
])('%s is refused as invalid_image', async (_, input) => {
  await expect(normalizeImage(input)).rejects.toMatchObject({
    statusCode: 400,
    code: 'invalid_image',
  });
});

test('an image of exactly 4 million pixels keeps its size', async () => {
  const input = await createImage({ width: 2000, height: 2000 }).jpeg().toBuffer();

  const image = await normalizeImage(input);

  expect(await sharp(image).metadata()).toMatchObject({ width: 2000, height: 2000 });
});

test('an image of more than 4 million pixels is refused with its size', async () => {
  const input = await createImage({ width: 2001, height: 2000 }).jpeg().toBuffer();

  await expect(normalizeImage(input)).rejects.toMatchObject({
    statusCode: 413,
    message: expect.stringContaining('2001 × 2000'),
  });
});
