import { expect, test } from 'vitest';
import { buildZip, importFile, readSample } from '../../test/importFiles';

const WEIGHT_TABLE = 'Date,Weight (kg)\n2026-03-02,90\n';

test('reads every table of a ZIP archive and ignores its other files', async () => {
  const archive = buildZip({
    'File-Export/Nutrition-Summary.csv': readSample('myfitnesspal-nutrition.csv'),
    'File-Export/Measurement-Summary.CSV': readSample('myfitnesspal-measurements.csv'),
    'File-Export/Exercise-Summary.csv':
      'Date,Exercise,Sets,Reps Per Set,Pounds\n2026-03-04,Squat,3,5,135',
    '__MACOSX/File-Export/._Nutrition-Summary.csv': WEIGHT_TABLE,
    'README.txt': 'Your data',
  });

  const { records } = await importFile(archive, { weightUnit: 'lb' });

  expect(records.map(({ type }) => type)).toEqual(['meal', 'meal', 'meal', 'weight', 'weight']);
});

test('names the file of a skipped row in a ZIP archive', async () => {
  const archive = buildZip({ 'data/weight.csv': readSample('withings-weight.csv') });

  expect((await importFile(archive)).skippedRows).toMatchObject([
    { location: 'weight.csv, line 3' },
  ]);
});

test('reads a file of exactly 20 MB', async () => {
  const { records } = await importFile(WEIGHT_TABLE.padEnd(20_000_000, `${' '.repeat(999)}\n`));

  expect(records).toHaveLength(1);
});

test.each([
  ['a file over 20 MB', () => new Uint8Array(20_000_001), 'larger than 20 MB'],
  [
    'an archive that unpacks to over 20 MB',
    () => buildZip({ 'a.csv': ' '.repeat(20_000_001) }),
    'larger than 20 MB',
  ],
  ['an empty file', () => '', 'is empty'],
  ['a JPEG', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), "isn't a table"],
  ['UTF-16 text', () => Buffer.from(`\ufeff${WEIGHT_TABLE}`, 'utf16le'), 'save it as “CSV UTF-8”'],
  [
    'an Excel workbook',
    () => buildZip({ 'xl/workbook.xml': '<workbook/>' }),
    'save the sheet as “CSV UTF-8”',
  ],
  ['a truncated archive', () => buildZip({ 'a.csv': WEIGHT_TABLE }).slice(0, 50), 'damaged'],
  ['the JSON of another app', () => '{"days":[]}', "isn't a table or a complete Weektide export"],
  [
    'a table with too many rows',
    () => WEIGHT_TABLE + 'x\n'.repeat(1_000_000),
    'more than a million lines',
  ],
])('refuses %s', async (_name, buildContent, expected) => {
  expect(await importFile(buildContent())).toEqual({
    status: 'refused',
    message: expect.stringContaining(expected),
  });
});
