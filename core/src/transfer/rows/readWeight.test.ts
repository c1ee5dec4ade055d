import { expect, test } from 'vitest';
import { importFile, importPayloads } from '../../../test/importFiles';
import { TIME_ZONES } from '../../../test/logArbitraries';

test.each([
  ['Weight', '14 st 4 lb', 90.718],
  ['Weight', '14st4', 90.718],
  ['Weight (st:lb)', '14:4.0', 90.718],
  ['Weight', '14st 4½', 90.945],
  ['Stones', '14', 88.904],
  ['Weight (stone)', '14.25', 90.491],
  ['Weight (kg)', '200 lbs', 90.718],
  ['Weight (kg)', '30', 30],
  ['Weight (kg)', '350', 350],
])('reads %s of %s as %d kg', async (header, cell, kg) => {
  expect(await importPayloads(`Date,${header}\n2026-03-02,${cell}`)).toMatchObject([{ kg }]);
});

test.each([
  ['2026-03-02,29.9,kg', 'Weight: 29.9 kg is outside 30–350 kg.'],
  ['2026-03-02,350.1,kg', 'Weight: 350.1 kg is outside 30–350 kg.'],
  ['2026-03-02,22,lb', 'Weight: 22 lb is outside 66.1–771.6 lb.'],
  ['2026-03-02,#REF!,kg', "Weight: “#REF!” isn't an amount in kg or lb or st."],
  ['2026-03-02,180,jin', "Weight: the unit “jin” isn't kg, lb or st."],
  ['2027-01-09,90,kg', '“2027-01-09” is in the future.'],
  ['2 March,90,kg', "“2 March” isn't a date with a day, month and year."],
  [',90,kg', 'There is no date.'],
])('skips %s with the reason', async (row, reason) => {
  const result = await importFile(`Date,Weight,Unit\n${row}`);

  expect(result).toMatchObject({ records: [], skippedRows: [{ location: 'Line 2', reason }] });
});

test.each([
  ['by time, oldest first', ['2026-03-02 07:00,91', '2026-03-02 9:00 PM,90']],
  ['by time, newest first', ['2026-03-02 21:00,90', '2026-03-02 07:00,91']],
  ['by position, oldest first', ['2026-03-01,95', '2026-03-02,91', '2026-03-02,90']],
  ['by position, newest first', ['2026-03-02,90', '2026-03-02,91', '2026-03-01,95']],
])('keeps the latest weight of a day %s', async (_name, rows) => {
  const weights = await importPayloads(['Date,Weight (kg)', ...rows].join('\n'));

  expect(weights.filter(({ date }) => date === '2026-03-02')).toMatchObject([{ kg: 90 }]);
});

test.each(TIME_ZONES)('keeps a date with no time on that date in %s', async (timeZone) => {
  const weights = await importPayloads('Date,Weight (kg)\n2026-03-02,90', { timeZone });

  expect(weights).toMatchObject([{ date: '2026-03-02' }]);
});

test.each([
  ['2026-03-02T01:00:00Z', '2026-03-01'],
  ['2026-03-02T01:00:00-05:00', '2026-03-02'],
])('files %s under %s in New York', async (cell, date) => {
  expect(await importPayloads(`Date,Weight (kg)\n${cell},90`)).toMatchObject([{ date }]);
});

test.each([
  ['Weight (kg),Weight (lbs)', ',200'],
  ['Weight (lbs),Weight (kg)', 'n/a,90.718'],
  ['Weight (kg),Stone,Pounds', ',14,4'],
  ['Weight (kg),Weight (st)', ',14 st 4'],
])('reads the filled column of %s', async (header, cells) => {
  const weights = await importPayloads(`Date,${header}\n2026-03-02,${cells}`);

  expect(weights).toMatchObject([{ kg: 90.718 }]);
});

test.each(['st,lbs,st,lb', 'Stone,Pounds,st,lb'])('reads the first pair of %s', async (header) => {
  const weights = await importPayloads(`Date,${header}\n2026-03-02,14,4,1,2`);

  expect(weights).toMatchObject([{ kg: 90.718 }]);
});

test('takes no weight from a second pair of stone and pounds', async () => {
  expect(await importPayloads('Date,st,lb,st,lb\n2026-03-02,,,11,2')).toEqual([]);
});

test.each([
  ['14,4', 90.718],
  ['14,after lunch', 88.904],
])('reads %s under a stone header merged over two columns as %d kg', async (cells, kg) => {
  const weights = await importPayloads(`Date,Weight (st),,Loss\n2026-03-02,${cells},2`);

  expect(weights).toMatchObject([{ kg }]);
});

test('a weight marked PM wins over one marked AM', async () => {
  const weights = await importPayloads('Date,Time,Weight (kg)\n2026-03-02,PM,91\n2026-03-02,AM,90');

  expect(weights).toMatchObject([{ kg: 91 }]);
});
