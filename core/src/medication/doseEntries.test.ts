import { expect, test } from 'vitest';
import { buildDose, buildPlan } from '../../test/builders';
import { listDoseEntries } from './doseEntries';

function listEntries(dates) {
  const records = dates.map((date, index) => ({ id: String(index), payload: buildDose({ date }) }));
  return listDoseEntries(records, [buildPlan()], 'America/New_York');
}

test('lists the onboarding dose among the others, newest first', () => {
  expect(listEntries(['2026-12-25', '2027-01-08'])).toMatchObject([
    { dose: { date: '2027-01-08' } },
    { dose: { date: '2027-01-01' }, isFromOnboarding: true },
    { dose: { date: '2026-12-25' } },
  ]);
});

test('a logged dose supersedes the onboarding dose on its date', () => {
  expect(listEntries(['2027-01-01'])).toMatchObject([{ isFromOnboarding: false }]);
});

test('counts the doses on each date', () => {
  const entries = listEntries(['2027-01-08', '2027-01-08', '2027-01-07']);

  expect(entries.map(({ sameDateCount }) => sameDateCount)).toEqual([2, 2, 1, 1]);
});

test('the onboarding dose keeps its date after travel', () => {
  const plan = buildPlan({
    lastDoseAt: '2027-01-01T23:30:00-05:00',
    lastDoseTimeZone: 'America/New_York',
  });

  expect(listDoseEntries([], [plan], 'Europe/London')[0].dose.date).toBe('2027-01-01');
});
