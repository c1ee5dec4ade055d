import path from 'node:path';
import sharp from 'sharp';

// Renders the PNG files of mobile/assets from logo.svg.

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../../mobile/assets');
const TRANSPARENT = '#FFFFFF00';

const IMAGES = [
  // The App Store refuses an icon with an alpha channel.
  { fileName: 'icon.png', sizePx: 1024, logoSizePx: 680, background: '#1D5BE0' },
  // An Android launcher can crop everything outside the central 66 of 108 dp.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoSizePx: 460 },
  { fileName: 'notification-icon.png', sizePx: 96, logoSizePx: 84 },
  { fileName: 'splash-icon.png', sizePx: 512, logoSizePx: 512 },
];

for (const { fileName, sizePx, logoSizePx, background } of IMAGES) {
  const marginPx = (sizePx - logoSizePx) / 2;
  const margins = { top: marginPx, bottom: marginPx, left: marginPx, right: marginPx };
  await sharp(path.join(ASSETS_DIRECTORY, 'logo.svg'))
    .resize(logoSizePx)
    .flatten(background ? { background } : false)
    .extend({ ...margins, background: background ?? TRANSPARENT })
    .toFile(path.join(ASSETS_DIRECTORY, fileName));
}
