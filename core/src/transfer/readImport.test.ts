import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test, vi } from 'vitest';
import { buildZip, importFile, readSample } from '../../test/importFiles';
import { writeSchema } from '../api/sync';
import { PAYLOAD_SCHEMAS } from '../records/recordTypes';

const LARGE_TABLE = `Date,Food,Calories\n${'2026-03-02,"Egg,\nboiled",78\n'.repeat(20_000)}`;

const HEADERS = [
  ['Date', 'Time', 'Time zone', 'Medication', 'Dose (mg)', 'Site'],
  ['Date', 'Shot', 'Time', 'Recorded Weight', 'Day Notes', 'Nausea'],
  ['Date', 'Time', 'Meal', 'Food', 'Calories', 'Protein'],
  ['Date', 'Stone', 'Pounds', 'Symptom', 'Severity', 'Note'],
  ['Date (UTC)', 'Time', 'Metric', 'Unit', 'Amount', 'Deleted'],
];
const dateCell = fc.constantFrom(
  '2026-03-02',
  '1900-01-01T00:00Z',
  '3/2/26 7:00 PM',
  '46083.9999999',
);
const plausibleCell = fc.constantFrom(
  '',
  '7',
  '90',
  '1,014',
  '1e999',
  '08:00',
  'Wegovy',
  'Wegovy 1 mg\n',
  'UTC',
  'Weight',
  'kg',
  'Mild',
);
const cell = fc.oneof(
  { arbitrary: plausibleCell, weight: 5 },
  fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
);
const table = fc
  .tuple(
    fc.constantFrom(...HEADERS),
    fc.array(fc.tuple(fc.oneof(dateCell, cell), cell, cell, cell, cell, cell), { size: 'medium' }),
  )
  .map(([header, rows]) => Papa.unparse([header, ...rows]));

function corruptBytes(bytes) {
  const change = fc.tuple(fc.nat(bytes.length - 1), fc.nat(127));
  return fc
    .array(change)
    .map((changes) => changes.reduce((result, [index, byte]) => result.with(index, byte), bytes));
}

test.each([
  ['any bytes', fc.uint8Array()],
  ['any text', fc.string({ unit: 'binary' })],
  ['any cells under a known header', table],
  ['a corrupted table', corruptBytes(new TextEncoder().encode(readSample('shotsy-lbs.csv')))],
  ['a corrupted archive', corruptBytes(buildZip({ 'a.csv': readSample('libra-v6.csv') }))],
])('gives only valid records, and never throws, for %s', async (_name, contentArbitrary) => {
  await fc.assert(
    fc.asyncProperty(contentArbitrary, async (content) => {
      const { records = [] } = await importFile(content, {
        weightUnit: 'kg',
        dateOrder: 'day-first',
      });

      for (const { type, id, payload } of records) {
        expect(PAYLOAD_SCHEMAS[type].safeParse(payload).error).toBeUndefined();
        expect(writeSchema.shape.id.safeParse(id).error).toBeUndefined();
      }
    }),
    { numRuns: 200 },
  );
});

test('loses no row and miscounts no line between chunks', async () => {
  const { records, skippedRows } = await importFile(`${LARGE_TABLE}Total,,1`);

  expect(records).toHaveLength(20_000);
  expect(skippedRows).toMatchObject([{ location: 'Line 40002' }]);
});

test('reports progress that rises to 1', async () => {
  const fractions = [];

  await importFile(LARGE_TABLE, { onProgress: (fraction) => void fractions.push(fraction) });

  expect(fractions.length).toBeGreaterThan(20);
  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test('stops when onProgress rejects', async () => {
  const onProgress = vi.fn().mockRejectedValue(new Error('Canceled'));

  await expect(importFile(LARGE_TABLE, { onProgress })).rejects.toThrow('Canceled');
  expect(onProgress).toHaveBeenCalledOnce();
});
