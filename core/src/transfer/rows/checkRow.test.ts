import { expect, test } from 'vitest';
import { importFile } from '../../../test/importFiles';

test.each([
  ['2026-03-02,"90\n2026-03-03,91', "A quotation mark isn't closed, so this runs on to line 3."],
  ['2026-03-02,90,5', 'There are more values than columns. Look for a stray comma.'],
])('skips the malformed row %j', async (rows, reason) => {
  const result = await importFile(`Date,Weight (kg)\n${rows}`);

  expect(result).toMatchObject({ records: [], skippedRows: [{ location: 'Line 2', reason }] });
});

test.each([
  ['an open quote and an inch mark', '2026-03-02,90,"ok\n2026-03-03,89\n2026-03-04,88,43"', 4],
  ['two ditto marks', '2026-03-02,90,"\n2026-03-03,89,"', 3],
])('reports the rows between %s', async (_name, rows, lastLine) => {
  const { skippedRows } = await importFile(`Date,Weight (kg),Notes\n${rows}`);

  expect(skippedRows).toEqual([
    {
      location: 'Line 2',
      reason: `A quotation mark isn't closed, so this runs on to line ${lastLine}.`,
    },
  ]);
});

test.each(['tired, sick, cold', '2026-03-09', '2026-03-09, see the nurse'])(
  'keeps a row whose note has the second line %j',
  async (line) => {
    const result = await importFile(`Date,Weight (kg),Notes\n2026-03-02,90,"Note\n${line}"`);

    expect(result).toMatchObject({ records: [{ type: 'weight' }], skippedRows: [] });
  },
);
