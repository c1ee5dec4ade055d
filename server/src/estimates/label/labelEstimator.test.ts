import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { drawLabel } from '../../../test/drawLabel';
import { LABEL_LAYOUTS } from '../../../test/labelLayouts';
import { createLabelEstimator } from './labelEstimator';

// Loading the models and scanning take seconds of CPU, which other test files compete for.
vi.setConfig({ testTimeout: 180_000 });

const estimator = createLabelEstimator();
afterAll(() => estimator.close());

function scanImage(image, signal = new AbortController().signal) {
  return estimator.estimate({ image }, signal);
}

test.each([
  { layout: 'us', rotationDegrees: 0 },
  { layout: 'uk', rotationDegrees: 90 },
  { layout: 'australian', rotationDegrees: 180 },
  { layout: 'canadian', rotationDegrees: 270 },
  { layout: 'euMultilingual', rotationDegrees: -15 },
])('reads the $layout layout rotated by $rotationDegrees°', async ({ layout, rotationDegrees }) => {
  const { text, expected } = LABEL_LAYOUTS[layout];
  const image = await drawLabel(text, rotationDegrees);

  expect(await scanImage(image)).toMatchObject(expected);
});

test('returns null for the front of a package', async () => {
  const image = await drawLabel('Greek Yogurt\n15g Protein\nLow Fat\n120 Calories\nNet Wt 150g');

  expect(await scanImage(image)).toBeNull();
});

test.each([
  [640, 480],
  [1, 1],
  [4000, 2],
])('returns null for a blank image of %i × %i pixels', async (width, height) => {
  const blank = sharp({ create: { width, height, channels: 3, background: 'white' } });

  expect(await scanImage(await blank.jpeg().toBuffer())).toBeNull();
});

test('rejects when the signal aborts during a scan', async () => {
  const image = await drawLabel(LABEL_LAYOUTS.us.text);

  await expect(scanImage(image, AbortSignal.timeout(100))).rejects.toThrow('aborted');
});

test('refuses a scan with 503 while the queue is full', async () => {
  const image = await drawLabel(LABEL_LAYOUTS.us.text);
  const controller = new AbortController();

  const scans = Array.from({ length: 17 }, () => scanImage(image, controller.signal));
  controller.abort();

  const results = await Promise.allSettled(scans);
  expect(results.at(-1).reason).toMatchObject({ statusCode: 503, code: 'estimator_busy' });
});

test('completes a scan that was queued behind an aborted one', async () => {
  const { text, expected } = LABEL_LAYOUTS.us;
  const image = await drawLabel(text);

  const abortedScans = Array.from({ length: 3 }, () => scanImage(image, AbortSignal.timeout(300)));
  const results = await Promise.allSettled([...abortedScans, scanImage(image)]);

  expect(results.at(-1).value).toMatchObject(expected);
});
