import { expect, test } from 'vitest';
import { buildDose, buildPlan } from '../../test/builders';
import {
  getNextDoseDate,
  isDoseDue,
  isDoseMissed,
  isDueDate,
  shouldClearChosenDate,
} from './nextDose';

const WEEKLY_PLAN = buildPlan();
const MOVED_SCHEDULE = {
  isPaused: false,
  nextDoseDate: '2027-01-20',
  nextDoseDateSetAt: '2027-01-05T15:00:00Z',
};

test.each([
  [7, '2027-01-08'],
  [1, '2027-01-02'],
])('the next dose is %d days after the last', (intervalDays, expected) => {
  expect(getNextDoseDate(buildDose({ date: '2027-01-01' }), buildPlan({ intervalDays }))).toBe(
    expected,
  );
});

test('a dose on Monday at 23:30 is due on Monday after a clock change', () => {
  const dose = buildDose({ takenAt: '2027-03-08T23:30:00-05:00' });

  expect(getNextDoseDate(dose, WEEKLY_PLAN)).toBe('2027-03-15');
});

test('nothing is due without a dose or a chosen date', () => {
  expect(getNextDoseDate(undefined, WEEKLY_PLAN)).toBeNull();
});

test('the first dose is due on the chosen date', () => {
  expect(getNextDoseDate(undefined, WEEKLY_PLAN, MOVED_SCHEDULE)).toBe('2027-01-20');
});

test('nothing is due while paused', () => {
  expect(
    getNextDoseDate(buildDose(), WEEKLY_PLAN, { ...MOVED_SCHEDULE, isPaused: true }),
  ).toBeNull();
});

test.each([
  ['2027-01-05T15:00:00Z', '2027-01-20'],
  ['2027-01-05T15:00:01Z', '2027-01-12'],
])('a moved date lapses only after a later dose: %s gives %s', (takenAt, expected) => {
  expect(getNextDoseDate(buildDose({ takenAt }), WEEKLY_PLAN, MOVED_SCHEDULE)).toBe(expected);
});

test('a last injection does not bring the first tablet forward', () => {
  const tabletPlan = buildPlan({ form: 'tablet', intervalDays: 1 });
  const injection = buildDose({ date: '2027-01-08' });

  expect(getNextDoseDate(injection, tabletPlan, MOVED_SCHEDULE)).toBe('2027-01-20');
});

test('a dose on the chosen date counts even if it was taken before the choice', () => {
  const schedule = { ...MOVED_SCHEDULE, nextDoseDate: '2027-01-05' };
  const dose = buildDose({ takenAt: '2027-01-05T13:00:00Z' });

  expect(getNextDoseDate(dose, WEEKLY_PLAN, schedule)).toBe('2027-01-12');
});

test.each([
  ['2027-01-04', '2026-12-28', true],
  ['2027-01-04', undefined, true],
  ['2027-01-03', '2026-12-28', false],
  ['2027-01-04', '2027-01-04', false],
])(
  'a dose backdated to %s, with a last dose on %s, clears a chosen 10 January: %s',
  (date, lastDate, expected) => {
    const schedule = { ...MOVED_SCHEDULE, nextDoseDate: '2027-01-10' };
    const lastDose = lastDate && buildDose({ date: lastDate });

    expect(shouldClearChosenDate(buildDose({ date }), lastDose, WEEKLY_PLAN, schedule)).toBe(
      expected,
    );
  },
);

test.each([
  ['2027-01-07', false, false],
  ['2027-01-08', true, false],
  ['2027-01-11', true, false],
  ['2027-01-12', true, true],
])('on %s the dose of 8 January is due: %s, missed: %s', (today, isDue, isMissed) => {
  expect(isDoseDue('2027-01-08', today)).toBe(isDue);
  expect(isDoseMissed('2027-01-08', today)).toBe(isMissed);
});

test.each([
  ['2027-01-01', false],
  ['2027-01-08', true],
  ['2027-01-14', false],
  ['2027-01-15', true],
])('%s is a weekly due date from 8 January: %s', (date, expected) => {
  expect(isDueDate(date, '2027-01-08', 7)).toBe(expected);
});
