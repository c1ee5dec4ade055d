import sharp from 'sharp';

/** Returns a sharp pipeline of one colour, to be encoded by the caller. */
export function createImage({ width = 64, height = 48, background = 'red' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Returns a multipart form with `fields` in their order. A Buffer becomes a file. */
export function buildForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    const isFile = Buffer.isBuffer(value);
    form.append(name, isFile ? new File([value], 'photo.jpg', { type: 'image/jpeg' }) : value);
  }
  return form;
}
