import { expect, test } from 'vitest';
import { importFile, importPayloads } from '../../../test/importFiles';

function buildRatingTable(ratings) {
  return `Date,Shot,Pain Level,Day Notes,${Object.keys(ratings)}\n2026-03-02,,2,,${Object.values(ratings)}`;
}

test.each([
  [1, 1],
  [3, 1],
  [4, 2],
  [6, 2],
  [7, 3],
  [10, 3],
])('reads a rating of %d as severity %d', async (rating, severity) => {
  expect(await importPayloads(buildRatingTable({ Nausea: rating }))).toEqual([
    { date: '2026-03-02', symptom: 'nausea', severity, note: null },
  ]);
});

test.each([
  ['Belching', 'burping'],
  ['Injection Site Reaction', 'injection-site reaction'],
  ['Hair Loss', 'hair loss'],
  ['Cold Hands', 'cold hands'],
])('reads the column %s as the symptom %s', async (header, symptom) => {
  expect(await importPayloads(buildRatingTable({ [header]: 5 }))).toMatchObject([{ symptom }]);
});

test('makes no symptom of an unknown column that holds other numbers', async () => {
  expect(await importPayloads(buildRatingTable({ Steps: 8400 }))).toEqual([]);
});

test('skips an invalid rating and keeps the others of its row', async () => {
  const result = await importFile(buildRatingTable({ Nausea: 11, Fatigue: 2 }));

  expect(result).toMatchObject({
    records: [{ id: '2026-03-02:fatigue' }],
    skippedRows: [{ reason: "Nausea: “11” isn't a rating from 0 to 10." }],
  });
});
