import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { importFile, importPayloads, readSample } from '../../../test/importFiles';

function rewriteTable(text, changeRow, config = {}) {
  return Papa.unparse(Papa.parse(text.trim()).data.map(changeRow), { newline: '\n', ...config });
}

const keepRow = (row) => row;
const toDecimalCommas = (row) => row.map((cell) => cell.replace(/^[\d,]+\.\d+$/, swapMarks));
const swapMarks = (number) => number.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
const toUpperCaseHeader = (row, index) => row.map((cell) => (index ? cell : cell.toUpperCase()));

describe.each([
  'shotsy-lbs.csv',
  'myfitnesspal-nutrition.csv',
  'loseit-food-logs.csv',
  'withings-weight.csv',
])('%s', (fileName) => {
  test.each([
    ['semicolons', (text) => rewriteTable(text, keepRow, { delimiter: ';' })],
    ['tabs', (text) => rewriteTable(text, keepRow, { delimiter: '\t' })],
    ['decimal commas', (text) => rewriteTable(text, toDecimalCommas, { delimiter: ';' })],
    ['quoted decimal commas', (text) => rewriteTable(text, toDecimalCommas)],
    ['an upper-case header', (text) => rewriteTable(text, toUpperCaseHeader)],
    ['a byte-order mark', (text) => `\ufeff${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['CR', (text) => text.replaceAll('\n', '\r')],
    ['a title', (text) => `My log, 2026\n\n${text}`],
    ['empty rows', (text) => `${text.replace('\n', '\n\n,,,\n')}\n \n`],
  ])('gives the same records with %s', async (_name, change) => {
    const text = readSample(fileName);

    const [original, variant] = await Promise.all([importFile(text), importFile(change(text))]);

    expect(variant.records).toEqual(original.records);
  });
});

test.each([
  ['Renpho', 'Date, Time, Weight(lb),Body Fat(%)\n2026.03.02, 06:40:31, 200,--'],
  [
    'Renpho on Android',
    'Time of Measurement,Weight,Fat-free Body Weight\n"Mar 2, 2026 6:40:31 AM",200.0lb,140.0lb',
  ],
  [
    'Libra 5',
    '#Version:5\n#Units:lbs\n\n#date;weight;weight trend\n2026-03-02 06:40:00;200.0;201.0',
  ],
  ['MacroFactor', 'Date,Trend Weight (lbs),Weight (lbs),Calories (kcal)\n2026-03-02,203,200,1800'],
  ['Withings in French', 'Date,"Poids (kg)","Masse grasse (kg)"\n"2026-03-02 06:40:31",90.718,40'],
  ['Cronometer', 'Day,Group,Metric,Unit,Amount\n2026-03-02,,Weight (Apple Health),lbs,200'],
  ['a sheet with weekdays', 'Day,Date,Goal weight,Weight in pounds\nMonday,2026-03-02,150,200'],
  ['a sheet with stone and pounds', 'Date,Stone,Pounds\n2026-03-02,14,4'],
  ['a sheet with the weight twice', 'Date,Weight (st),Weight (lb)\n2026-03-02,14.3,200'],
  ['a scale whose date column is "time"', 'time,weight_kg\n2026-03-02 12:40:00+0000,90.718'],
])('finds the date and weight columns of %s', async (_name, text) => {
  expect(await importPayloads(text)).toEqual([{ date: '2026-03-02', kg: 90.718 }]);
});

test.each([
  ['prose', 'Dear diary,\nthe date went well.'],
  ['a table with no header', '2026-03-02,104.3'],
  ['a workout log', 'Date,Exercise,Weight (kg),Reps\n2026-03-02,Squat,80,5'],
  ['daily totals', 'Date,Group,Energy (kcal),Completed\n2026-03-02,Lunch,900,true'],
])('refuses %s and says which columns it needs', async (_name, text) => {
  expect(await importFile(text)).toEqual({
    status: 'refused',
    message: expect.stringContaining('needs a header row with a date column'),
  });
});

test('counts titles, empty lines and line breaks in cells in a line number', async () => {
  const text = 'Title\n\nDate,Weight (kg),Note\n2026-03-02,90,"two\nlines"\n\nTotal,90,';

  expect((await importFile(text)).skippedRows).toMatchObject([{ location: 'Line 7' }]);
});
