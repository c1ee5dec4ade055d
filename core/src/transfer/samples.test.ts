import { describe, expect, test } from 'vitest';
import { importFile, importPayloads, readSample } from '../../test/importFiles';

test.each([
  ['cronometer-biometrics.csv', {}, { '2026-03-02': 104.961, '2026-03-09': 103.7 }],
  [
    'happy-scale.csv',
    { weightUnit: 'lb' },
    { '2026-03-02': 104.961, '2026-03-03': 105.233, '2026-03-06': 104.235 },
  ],
  ['libra-v6.csv', {}, { '2026-03-02': 104.3, '2026-03-08': 103.7 }],
  ['libra-v6.csv', { timeZone: 'Europe/Berlin' }, { '2026-03-02': 104.3, '2026-03-09': 103.7 }],
  [
    'myfitnesspal-measurements.csv',
    { weightUnit: 'lb' },
    { '2026-03-02': 104.961, '2026-03-09': 103.691 },
  ],
  ['openscale-v3.csv', { weightUnit: 'kg' }, { '2026-03-09': 103.7, '2026-03-02': 104.3 }],
  ['renpho-single-date.csv', {}, { '2024-03-09': 103.7, '2024-03-02': 104.3 }],
  ['withings-weight.csv', {}, { '2026-03-09': 104.62, '2026-03-02': 104.3 }],
])('reads the weights of %s with %j', async (fileName, options, expected) => {
  const weights = await importPayloads(readSample(fileName), options);

  expect(weights).toEqual(Object.entries(expected).map(([date, kg]) => ({ date, kg })));
});

test.each([
  [
    'cronometer-servings.csv',
    [
      ['2026-03-02', 'breakfast', 'Yogurt, Strained, Plain', 100, 17.3, 6.1, 0.7, 0],
      ['2026-03-02', 'lunch', 'Lentil Soup', 261, 15, 39, 5, 11],
      ['2026-03-03', 'snack', 'Turkey Wrap', 338, 32, 30, 10, null],
    ],
  ],
  [
    'loseit-food-logs.csv',
    [
      ['2026-03-02', 'breakfast', 'Boiled Egg', 78, 6.3, 0.6, 5.3, null],
      ['2026-03-02', 'breakfast', 'Boiled Egg', 78, 6.3, 0.6, 5.3, null],
      ['2026-03-02', 'dinner', 'Lasagne, beef', 1014, 60, 90, 46, 7],
    ],
  ],
  [
    'macrofactor-food-log.csv',
    [
      ['2026-03-02', 'breakfast', 'Cottage Cheese', 92, 11.8, 5.4, 2.6, null],
      ['2026-03-02', 'dinner', 'Cod, Baked', 139, 32, 0, 1.2, null],
    ],
  ],
  [
    'myfitnesspal-nutrition.csv',
    [
      ['2026-03-02', 'breakfast', 'Breakfast', 284, 24, 29, 8, 5],
      ['2026-03-02', 'dinner', 'Dinner', 1034, 63, 101, 42, 9],
      ['2026-03-03', 'snack', 'Snacks', 149, 20, 6, 5, 1],
    ],
  ],
])('reads the meals of %s', async (fileName, expectedRows) => {
  const meals = await importPayloads(readSample(fileName));

  expect(meals).toEqual(
    expectedRows.map(([date, slot, name, kcal, proteinG, carbsG, fatG, fiberG]) => ({
      ...{ date, slot, name, kcal, proteinG, carbsG, fatG, fiberG },
      ...{ source: 'text', photoKey: null, libraryItemId: null },
    })),
  );
});

test.each([
  ['cronometer-biometrics.csv', 'Line 3', "“Blood Pressure” isn't a weight."],
  ['loseit-food-logs.csv', 'Line 5', 'This was deleted in the other app.'],
  ['shotsy-lbs.csv', 'Line 6', 'There is nothing to import.'],
  ['withings-weight.csv', 'Line 3', 'A later entry for the same day is used.'],
])('reports the skipped row of %s', async (fileName, location, reason) => {
  const { skippedRows } = await importFile(readSample(fileName));

  expect(skippedRows).toEqual([{ location, reason }]);
});

describe('shotsy-lbs.csv', () => {
  async function importType(type) {
    const { records } = await importFile(readSample('shotsy-lbs.csv'));
    return records.filter((record) => record.type === type).map((record) => record.payload);
  }

  test('gives each shot once, at its local time across the clock change', async () => {
    const common = {
      drug: 'tirzepatide',
      form: 'injection',
      productId: null,
      timeZone: 'America/New_York',
    };

    expect(await importType('dose')).toEqual([
      {
        ...common,
        date: '2026-03-02',
        takenAt: '2026-03-03T00:15:00.000Z',
        doseMg: 2.5,
        site: 'thighL',
      },
      {
        ...common,
        date: '2026-03-09',
        takenAt: '2026-03-10T03:40:00.000Z',
        doseMg: 2.5,
        site: null,
      },
      {
        ...common,
        date: '2026-03-16',
        takenAt: '2026-03-16T12:05:00.000Z',
        doseMg: 5,
        site: 'armR',
      },
    ]);
  });

  test('gives the weights in kg', async () => {
    expect(await importType('weight')).toEqual([
      { date: '2026-03-02', kg: 104.961 },
      { date: '2026-03-06', kg: 104.235 },
      { date: '2026-03-09', kg: 103.691 },
      { date: '2026-03-16', kg: 102.602 },
    ]);
  });

  test('gives the rated symptoms with the note of their day', async () => {
    expect(await importType('sideEffect')).toEqual([
      { date: '2026-03-03', symptom: 'nausea', severity: 3, note: 'queasy, fine by lunch' },
      { date: '2026-03-03', symptom: 'fatigue', severity: 1, note: 'queasy, fine by lunch' },
    ]);
  });

  test('makes no meal of a daily calorie total', async () => {
    expect(await importType('meal')).toEqual([]);
  });
});
