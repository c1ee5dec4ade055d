import fc from 'fast-check';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildDose, buildMeal, buildProfile } from '../../test/builders';
import { importFile, importPayloads, NOW } from '../../test/importFiles';
import { logsArbitrary } from '../../test/logArbitraries';
import { buildExport } from './buildExport';

const PROFILE = { type: 'profile', id: 'profile', payload: buildProfile() };

function exportFile(records, fileName) {
  return strFromU8(unzipSync(buildExport(records, NOW))[fileName]);
}

/** A CSV file has no ids, and its local time cannot tell apart the hour that a clock change repeats. */
function listCsvContent(records) {
  const contents = records.map(({ type, payload }) => {
    const { takenAt, timeZone } = payload;
    const localTime = takenAt && new Date(takenAt).toLocaleString('sv', { timeZone });
    return JSON.stringify(Object.entries({ type, ...payload, takenAt: localTime }).sort());
  });
  return contents.sort();
}

test('importing an export gives the same logs', async () => {
  await fc.assert(
    fc.asyncProperty(logsArbitrary, async (logs) => {
      const result = await importFile(buildExport([PROFILE, ...logs], NOW));

      expect(result).toEqual({ status: 'ready', records: logs, skippedRows: [] });
    }),
  );
});

test('importing only the CSV files of an export gives the same logs', async () => {
  await fc.assert(
    fc.asyncProperty(logsArbitrary, async (logs) => {
      const tables = unzipSync(buildExport(logs, NOW), {
        filter: ({ name }) => name.endsWith('.csv'),
      });

      const { records } = await importFile(zipSync(tables), { timeZone: 'Asia/Tokyo' });

      expect(listCsvContent(records)).toEqual(listCsvContent(logs));
    }),
  );
});

test('has one CSV file per kind of log and a JSON file', () => {
  expect(Object.keys(unzipSync(buildExport([], NOW))).sort()).toEqual([
    'doses.csv',
    'meals.csv',
    'side-effects.csv',
    'water.csv',
    'weektide-records.json',
    'weights.csv',
  ]);
});

test('puts records that are not logs in the JSON file', () => {
  expect(JSON.parse(exportFile([PROFILE], 'weektide-records.json')).records).toEqual([PROFILE]);
});

test('writes a dose at the local time at which it was taken', () => {
  const payload = buildDose({ takenAt: '2027-01-01T06:30:00Z', timeZone: 'Europe/Berlin' });

  expect(exportFile([{ type: 'dose', id: 'a', payload }], 'doses.csv').split('\r\n')).toEqual([
    'Date,Time,Time zone,Medication,Form,Dose (mg),Site',
    '2027-01-01,07:30,Europe/Berlin,Wegovy,injection,1,Left arm',
  ]);
});

test('writes a weight in kg, in pounds and in stone', () => {
  const record = { type: 'weight', id: '2027-01-01', payload: { date: '2027-01-01', kg: 90 } };

  expect(exportFile([record], 'weights.csv')).toContain('2027-01-01,90,198.4,14 st 2.4 lb');
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1\n+1'])(
  'keeps %j as text in a spreadsheet',
  (name) => {
    const text = exportFile([{ type: 'meal', id: 'a', payload: buildMeal({ name }) }], 'meals.csv');

    expect(Papa.parse(text, { header: true }).data[0].Name).toBe(`'${name}`);
  },
);

test('restores a meal with all its fields except the photo', async () => {
  const payload = buildMeal({
    source: 'photo',
    photoKey: 'key',
    portionMultiplier: 2,
    newerField: 1,
  });

  const meals = await importPayloads(buildExport([{ type: 'meal', id: 'a', payload }], NOW));

  expect(meals).toEqual([{ ...payload, photoKey: null }]);
});

test.each([
  ['meal', buildMeal({ kcal: -1 })],
  ['dose', buildDose({ timeZone: 'Mars/Olympus' })],
])('skips an invalid %s in an edited JSON file', async (type, payload) => {
  const text = JSON.stringify({
    app: 'weektide',
    version: 1,
    records: [{ type, id: 'a', payload }],
  });

  expect(await importFile(text)).toMatchObject({
    records: [],
    skippedRows: [{ location: 'Record 1' }],
  });
});
