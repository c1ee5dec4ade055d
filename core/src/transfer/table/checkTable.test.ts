import { expect, test } from 'vitest';
import { importFile, importPayloads } from '../../../test/importFiles';

test('refuses a second table with other columns', async () => {
  const text = 'Date,Weight (kg)\n2026-03-02,90\n\nDate,Minutes Asleep\n2026-03-03,300';

  expect((await importFile(text)).message).toContain('A second table starts on line 4');
});

test.each([
  ['Date,Weight (kg),,Date,Weight (kg)', '2026-03-02,90,,2026-04-02,88', 4],
  ['Date,Weight (kg),Date,Weight (kg)', '2026-03-02,90,2026-04-02,88', 3],
  ['Weight (kg),Date,,Weight (kg),Date', '90,2026-03-02,,88,2026-04-02', 4],
  ['Date,Weight (kg),,Shot date,Medication', '2026-03-02,90,,2026-03-05,Wegovy 1 mg', 4],
])('refuses the side-by-side tables %s', async (header, row, columnNumber) => {
  const { message } = await importFile(`${header}\n${row}`);

  expect(message).toContain(`A second table starts in column ${columnNumber}`);
});

test.each([
  ['Timestamp,Date,Weight (kg)', '2026-03-03 08:00,2026-03-02,90'],
  ['Date,Weight (kg),Date', '2026-03-02,90,2026-03-05'],
  ['Date,Weight (kg),,Date,Waist', '2026-03-02,90,,2026-03-05,101'],
  ['Date,Weight (kg),,Date,Weight (lb)', '2026-03-02,90,,2026-03-02,198.4'],
  ['Date,Shot,,Time,Weight (kg)', '2026-03-02,,,08:00,90'],
])('reads %s as one table', async (header, row) => {
  expect(await importPayloads(`${header}\n${row}`)).toEqual([{ date: '2026-03-02', kg: 90 }]);
});

test.each(['Family Members', 'User', 'Name'])('refuses two people under %s', async (header) => {
  const text = `Date,${header},Weight (kg)\n2026-03-02,Sue,84\n2026-03-03,Dave,112`;

  expect((await importFile(text)).message).toContain('one person, such as “Sue” and “Dave”');
});

test.each([
  ['the same name in another case', '2026-03-03,SUE,83'],
  ['no name', '2026-03-03,,83'],
  ['no date', ',Average,84'],
  ['the header again', 'Date,Name,Weight (kg)'],
])('finds no second person in a row with %s', async (_name, row) => {
  const { status } = await importFile(`Date,Name,Weight (kg)\n2026-03-02,Sue,84\n${row}`);

  expect(status).toBe('ready');
});
