import { expect, test } from 'vitest';
import { importFile, importPayloads, readSample } from '../../test/importFiles';

function buildWeightTable(dates) {
  return ['Date,Weight (kg)', ...dates.map((date) => `${date},90`)].join('\n');
}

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
  const weights = await importPayloads(buildWeightTable(['2026-03-02']), { weightUnit: 'lb' });

  expect(weights).toMatchObject([{ kg: 90 }]);
});

test.each([
  ['no day is over 12', ['03/02/2026', '03/09/2026']],
  ['the dates have points', ['02.03.2026']],
  ['the dates contradict each other', ['13/02/2026', '02/14/2026']],
  ['the only number over 12 is in no valid date', ['03/02/2026', '13/45/2026']],
])('asks for the date order when %s', async (_name, dates) => {
  expect(await importFile(buildWeightTable(dates))).toEqual({
    status: 'question',
    question: { key: 'dateOrder', example: dates[0] },
  });
});

test.each([
  [['03/02/2026'], 'month-first', '2026-03-02'],
  [['03/02/2026'], 'day-first', '2026-02-03'],
  [['03/02/2026', '03/13/2026'], undefined, '2026-03-02'],
  [['03/02/2026', '13/02/2026'], undefined, '2026-02-03'],
  [['03/02/2026', '13/02/2026'], 'month-first', '2026-02-03'],
  [['03/03/2026'], undefined, '2026-03-03'],
])('reads the first of %j with the answer %s as %s', async (dates, dateOrder, expected) => {
  const [weight] = await importPayloads(buildWeightTable(dates), { dateOrder });

  expect(weight.date).toBe(expected);
});

test('knows that the weights of Lose It are month-first', async () => {
  const text = 'Date,Weight,Last Updated,Deleted\n03/02/2026,90,2026-03-02T07:00:00+0100,false';

  expect(await importPayloads(text, { weightUnit: 'kg' })).toEqual([
    { date: '2026-03-02', kg: 90 },
  ]);
});
