import { expect, test } from 'vitest';
import { buildDose, buildPlan } from '../../test/builders';
import { getLastCoveredDate, getRemainingSupply, getSupplyWarnings } from './supply';

const TODAY = '2027-01-08';

test.each([
  [['2027-01-05T14:59:00Z'], 2],
  [['2027-01-05T15:01:00Z'], 1],
  [['2027-01-06T13:00:00Z', '2027-01-07T13:00:00Z', '2027-01-08T13:00:00Z'], 0],
])('2 doses counted on 5 January at 15:00, less %j, leave %d', (times, expected) => {
  const supply = { doseCount: 2, countedAt: '2027-01-05T15:00:00Z', discardDate: null };
  const doses = times.map((takenAt) => buildDose({ takenAt }));

  expect(getRemainingSupply(supply, doses, 'America/New_York').doseCount).toBe(expected);
});

test.each([
  [2, 7, null, []],
  [1, 7, null, ['low']],
  [14, 1, null, []],
  [13, 1, null, ['low']],
  [4, 7, '2027-01-16', []],
  [4, 7, '2027-01-15', ['discardNear']],
  [4, 7, '2027-01-08', ['discardNear']],
  [1, 7, '2027-01-07', ['low', 'discardPassed']],
  [0, 7, '2027-01-07', ['low']],
])(
  '%d doses every %d days, discard date %s, warns of %j',
  (doseCount, intervalDays, discardDate, expected) => {
    const supply = { doseCount, countedDate: TODAY, discardDate };

    const warnings = getSupplyWarnings(supply, buildPlan({ intervalDays }), TODAY);

    expect(warnings.map(({ kind }) => kind)).toEqual(expected);
  },
);

test.each([
  ['2027-01-05', [{ kind: 'planChanged' }]],
  ['2027-01-06', []],
])('a count of %s, with a plan from 6 January, warns of %j', (countedDate, expected) => {
  const supply = { doseCount: 4, countedDate, discardDate: null };

  expect(getSupplyWarnings(supply, buildPlan({ activeFrom: '2027-01-06' }), TODAY)).toEqual(
    expected,
  );
});

test.each([
  ['2027-01-10', '2027-01-24'],
  ['2027-01-05', '2027-01-22'],
])('the last of 3 weekly doses, next due %s, falls on %s', (nextDoseDate, expected) => {
  expect(getLastCoveredDate(3, nextDoseDate, 7, TODAY)).toBe(expected);
});
