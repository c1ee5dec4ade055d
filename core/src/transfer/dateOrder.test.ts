import { expect, test } from 'vitest';
import { importFile, importPayloads } from '../../test/importFiles';

const MISTYPED_DATES = ['3/2/2026', '3/9/2026', '4/6/2026', '14/6/2026', '5/4/2026'];

function buildWeightTable(dates) {
  return ['Date,Weight (kg)', ...dates.map((date) => `${date},90`)].join('\n');
}

test.each([
  ['no day is over 12', ['03/02/2026', '03/09/2026']],
  ['the dates have points', ['02.03.2026']],
  ['the dates contradict each other', ['13/02/2026', '02/14/2026']],
  ['the only number over 12 is in no valid date', ['03/02/2026', '13/45/2026']],
])('asks for the date order when %s', async (_name, dates) => {
  expect(await importFile(buildWeightTable(dates))).toEqual({
    status: 'question',
    question: { key: 'dateOrder', example: dates[0] },
  });
});

test.each([
  [['03/02/2026'], 'month-first', '2026-03-02'],
  [['03/02/2026'], 'day-first', '2026-02-03'],
  [['03/02/2026', '03/13/2026'], undefined, '2026-03-02'],
  [['03/02/2026', '13/02/2026'], undefined, '2026-02-03'],
  [['03/02/2026', '13/02/2026'], 'month-first', '2026-02-03'],
  [['03/03/2026'], undefined, '2026-03-03'],
])('reads the first of %j with the answer %s as %s', async (dates, dateOrder, expected) => {
  const [weight] = await importPayloads(buildWeightTable(dates), { dateOrder });

  expect(weight.date).toBe(expected);
});

test('knows that the weights of Lose It are month-first', async () => {
  const text = 'Date,Weight,Last Updated,Deleted\n03/02/2026,90,2026-03-02T07:00:00+0100,false';

  expect(await importPayloads(text, { weightUnit: 'kg' })).toEqual([
    { date: '2026-03-02', kg: 90 },
  ]);
});

test.each([
  ['oldest first', MISTYPED_DATES, '3/2/2026'],
  ['newest first', MISTYPED_DATES.toReversed(), '5/4/2026'],
  ['day-first', ['2/3/2026', '9/3/2026', '6/4/2026', '6/14/2026', '4/5/2026'], '2/3/2026'],
  ['on consecutive days', ['3/4/2026', '3/5/2026', '3/6/2026', '17/3/2026'], '3/4/2026'],
  ['all after it', ['23/2/2026', '3/9/2026', '4/6/2026', '5/4/2026'], '3/9/2026'],
])('asks when one date contradicts sorted rows that are %s', async (_name, dates, example) => {
  const { question } = await importFile(buildWeightTable(dates));

  expect(question).toEqual({ key: 'dateOrder', example });
});

test('skips the one date that contradicts the answer', async () => {
  const result = await importFile(buildWeightTable(MISTYPED_DATES), { dateOrder: 'month-first' });

  expect(result).toMatchObject({
    records: ['2026-03-02', '2026-03-09', '2026-04-06', '2026-05-04'].map((id) => ({ id })),
    skippedRows: [{ reason: '“14/6/2026” has the day and month in the other order.' }],
  });
});

test.each([
  ['sorted', ['3/2/2026', '3/4/2026', '3/5/2026', '14/6/2026']],
  ['short', ['3/2/2026', '3/9/2026', '14/6/2026']],
  ['unsorted in both orders', ['3/2/2026', '9/4/2026', '1/3/2026', '14/2/2026', '5/4/2026']],
  ['sorted except for the proof', ['3/2/2026', '14/2/2026', '5/2/2026', '7/2/2026']],
  ['proven twice', [...MISTYPED_DATES, '15/6/2026']],
])('takes the proven order of a table that is %s', async (_name, dates) => {
  const [weight] = await importPayloads(buildWeightTable(dates));

  expect(weight.date).toBe('2026-02-03');
});

test.each([[['26-03-02', '26-03-09', '26-03-16']], [['25/12/29', '26/01/05']], [['26.03.02']]])(
  'refuses %j, whose year can be first',
  async (dates) => {
    const { message } = await importFile(buildWeightTable(dates));

    expect(message).toContain(`The year in “${dates[0]}” could be the first number or the last.`);
  },
);

test.each([
  [['16-03-26', '23-03-26'], '2026-03-16'],
  [['26-03-26'], '2026-03-26'],
  [['30-03-26'], '2026-03-30'],
  [['26/03/25', '02/04/25'], '2025-03-26'],
  [['26/03/25', '16/04/2025'], '2025-03-26'],
])('reads the last number of %j as the year', async (dates, expected) => {
  const [weight] = await importPayloads(buildWeightTable(dates));

  expect(weight.date).toBe(expected);
});
