import { expect, test } from 'vitest';
import { buildDose, buildPlan } from '../../test/builders';
import { listDoseEntries } from './doseEntries';
import { buildPlanChanges, canDoseStartPlan } from './planChanges';

/** Wegovy 1 mg from 1 January, with the onboarding dose on that date. */
const PLAN = buildPlan();

function changePlan(fields, date, records = []) {
  const entries = listDoseEntries(records, [PLAN], 'America/New_York');
  return buildPlanChanges(buildPlan(fields), date, PLAN, entries);
}

test('a change on a later date adds a plan', () => {
  expect(changePlan({ doseMg: 1.7 }, '2027-01-02')).toEqual([
    {
      type: 'medicationPlan',
      id: '2027-01-02',
      payload: buildPlan({ doseMg: 1.7, activeFrom: '2027-01-02', lastDoseAt: null }),
    },
  ]);
});

test.each(['2027-01-01', '2026-12-31'])(
  'a change on %s replaces the plan and records its onboarding dose',
  (date) => {
    expect(changePlan({ doseMg: 1.7 }, date)).toMatchObject([
      { type: 'medicationPlan', id: '2027-01-01', payload: { doseMg: 1.7, lastDoseAt: null } },
      { type: 'dose', payload: { doseMg: 1, takenAt: PLAN.lastDoseAt } },
    ]);
  },
);

test('an onboarding dose that was also logged is not recorded twice', () => {
  const records = [{ id: 'first', payload: buildDose() }];

  expect(changePlan({ doseMg: 1.7 }, '2027-01-01', records)).toMatchObject([
    { type: 'medicationPlan' },
  ]);
});

test('a new medicine clears the supply', () => {
  expect(changePlan({ productId: 'ozempic' }, '2027-01-08')).toContainEqual({
    type: 'supply',
    id: 'supply',
    payload: null,
  });
});

test.each([
  [{ date: '2027-01-08', doseMg: 1.7 }, '2027-01-07', true],
  [{ date: '2027-01-08', productId: 'ozempic' }, '2027-01-07', true],
  [{ date: '2027-01-08', doseMg: 1 }, '2027-01-07', false],
  [{ date: '2027-01-08', doseMg: 1.7 }, '2027-01-09', false],
  [{ date: '2027-01-01', doseMg: 1.7 }, '2026-12-24', true],
  [{ date: '2026-12-31', doseMg: 1.7 }, '2026-12-24', false],
])('%j with another dose on %s can start a plan: %s', (fields, otherDate, expected) => {
  expect(canDoseStartPlan(buildDose(fields), PLAN, buildDose({ date: otherDate }))).toBe(expected);
});
