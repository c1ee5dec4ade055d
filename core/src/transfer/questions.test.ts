import { expect, test } from 'vitest';
import { importFile, importPayloads, readSample } from '../../test/importFiles';

test.each([
  ['happy-scale.csv', '231.4'],
  ['myfitnesspal-measurements.csv', '231.4'],
  ['openscale-v3.csv', '103.7'],
])('asks for the weight unit of %s', async (fileName, example) => {
  expect(await importFile(readSample(fileName))).toEqual({
    status: 'question',
    question: { key: 'weightUnit', example },
  });
});

test('asks whether the digits after the point in stone are pounds', async () => {
  expect(await importFile('Date,Weight (stone)\n2026-03-02,14.0\n2026-03-09,13.9')).toEqual({
    status: 'question',
    question: { key: 'weightUnit', example: '13.9' },
  });
});

// 13 st 12 lb is 194 lb, 13 st 5 lb is 187 lb, and 13.5 st is 189 lb.
test.each([
  [['13.12'], 'st.lb', 87.996],
  [['13.05'], 'st.lb', 84.821],
  [['13.5'], 'st.lb', 84.821],
  [['13.5', '13.4', '13.33'], 'st.lb', 84.821],
  [['13.5'], 'st', 85.729],
  [['13.5', '13.25'], undefined, 85.729],
])('reads the first of %j stone with the answer %s as %d kg', async (cells, weightUnit, kg) => {
  const rows = cells.map((cell, index) => `2026-03-0${index + 1},${cell}`);

  const [weight] = await importPayloads(['Date,Stone', ...rows].join('\n'), { weightUnit });

  expect(weight.kg).toBe(kg);
});

test('prefers the unit that the file names to the answer', async () => {
  const weights = await importPayloads('Date,Weight (kg)\n2026-03-02,90', { weightUnit: 'lb' });

  expect(weights).toMatchObject([{ kg: 90 }]);
});
