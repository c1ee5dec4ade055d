import { expect, test } from 'vitest';
import { buildDose } from '../../test/builders';
import { buildWeights } from '../../test/reportFixtures';
import { listDosePeriods } from './dosePeriods';
import { calculateWeeklyChangeKg, summarizeStrengths } from './weeklyChange';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const MARCH = { from: '2027-03-01', to: '2027-03-31' };

test.each([
  ['a daily loss of 0.1 kg', { count: 31, stepKg: -0.1 }, expect.closeTo(-0.7)],
  ['a gain over exactly a week', { count: 2, intervalDays: 7, stepKg: 0.3 }, expect.closeTo(0.3)],
  ['weights only 6 days apart', { count: 7, stepKg: -0.1 }, null],
  ['no weights', { count: 0 }, null],
])('the weekly change of %s', (_name, fields, expected) => {
  expect(calculateWeeklyChangeKg(buildWeights(fields), [JANUARY])).toEqual(expected);
});

test('a change between two ranges does not count', () => {
  const weights = [
    ...buildWeights({ count: 31 }),
    ...buildWeights({ from: '2027-03-01', count: 31, startKg: 80 }),
  ];

  expect(calculateWeeklyChangeKg(weights, [JANUARY, MARCH])).toBeCloseTo(0);
});

test('a strength that was taken again is summarized once, first', () => {
  const doses = [
    buildDose({ date: '2027-01-01', doseMg: 0.5 }),
    buildDose({ date: '2027-01-08', doseMg: 1 }),
    buildDose({ date: '2027-01-15', doseMg: 0.5 }),
  ];
  const weights = [
    { date: '2027-01-01', kg: 90 },
    { date: '2027-01-08', kg: 89.6 },
    { date: '2027-01-15', kg: 88.6 },
    { date: '2027-01-22', kg: 88.4 },
  ];

  expect(summarizeStrengths(listDosePeriods(doses, '2027-01-22'), weights)).toMatchObject([
    { medication: { doseMg: 0.5 }, dayCount: 14, weeklyChangeKg: expect.closeTo(-0.3) },
    { medication: { doseMg: 1 }, dayCount: 7, weeklyChangeKg: expect.closeTo(-1) },
  ]);
});
