import { expect, test } from 'vitest';
import { importFile, importPayloads } from '../../../test/importFiles';

// 14 st 4 lb is 200 lb.
test.each([
  ['units under the header', 'Date,Weight,,Loss\n,st,lb,lb\n2026-03-02,14,4,2'],
  ['units beside a date format', 'Date,Weight\nyyyy-mm-dd,(st),(lb)\n2026-03-02,14,4'],
  ['a unit in both rows', 'Date,Weight (lb)\n,lb\n2026-03-02,200'],
  ['the loss after the weight', ',Weight,,Total loss,\nDate,st,lbs,st,lb\n2026-03-02,14,4,0,2'],
  ['the goal before the weight', ',Goal,,Weight,\nDate,st,lb,st,lb\n2026-03-02,11,0,14,4'],
  ['an unknown label above units', ',Progress\nDate,st,lb\n2026-03-02,14,4'],
  ['a title above units', 'My progress\nDate,st,lb\n2026-03-02,14,4'],
])('reads the weight of a table with %s', async (_name, text) => {
  expect(await importFile(text)).toMatchObject({
    records: [{ payload: { kg: 90.718 } }],
    skippedRows: [],
  });
});

test('applies a row of units to nutrients', async () => {
  const text = 'Date,Food,Energy,Protein,Fat\n,,kJ,g,%\n2026-03-02,Milk,176,3,21';

  expect(await importPayloads(text)).toMatchObject([{ kcal: 42, proteinG: 3, fatG: null }]);
});
