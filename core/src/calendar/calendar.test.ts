import { expect, test } from 'vitest';
import { addCalendarDays, countDaysBetween, getWeekRange } from './calendarDate';
import { getCalendarDate, getClockTime, getInstant } from './timeZone';

test.each([
  ['2027-03-08', 7, '2027-03-15'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addCalendarDays(date, dayCount)).toBe(expected);
});

test('a week that contains a clock change has 7 days', () => {
  expect(countDaysBetween('2027-03-08', '2027-03-15')).toBe(7);
});

test.each([
  [0, { from: '2027-01-10', to: '2027-01-16' }],
  [1, { from: '2027-01-04', to: '2027-01-10' }],
  [6, { from: '2027-01-09', to: '2027-01-15' }],
])('the week of Sunday 10 January starts on weekday %i', (firstWeekday, expected) => {
  expect(getWeekRange('2027-01-10', firstWeekday)).toEqual(expected);
});

test.each([
  ['America/New_York', '2027-01-14'],
  ['Europe/London', '2027-01-15'],
])('00:37 UTC on 15 January is, in %s, on %s', (timeZone, expected) => {
  expect(getCalendarDate('2027-01-15T00:37:00Z', timeZone)).toBe(expected);
});

test.each([
  ['2027-03-08', '2027-03-09T01:00:00.000Z'],
  ['2027-03-15', '2027-03-16T00:00:00.000Z'],
])('20:00 in New York on %s is %s', (date, expected) => {
  expect(getInstant(date, '20:00', 'America/New_York').toISOString()).toBe(expected);
});

test.each([
  ['2027-03-14T06:59:00Z', 'America/New_York', '01:59'],
  ['2027-03-14T07:00:00Z', 'America/New_York', '03:00'],
  ['2027-11-07T06:30:00Z', 'America/New_York', '01:30'],
  ['2027-01-08T12:00:00Z', 'America/St_Johns', '08:30'],
  // The tests run in New York, which skips 02:30 on this date.
  ['2027-03-14T02:30:00Z', 'Europe/London', '02:30'],
])('%s in %s is %s', (instant, timeZone, expected) => {
  expect(getClockTime(instant, timeZone)).toBe(expected);
});
