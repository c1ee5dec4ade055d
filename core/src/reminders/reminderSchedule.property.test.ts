import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCalendarDays, getWeekday } from '../calendar/calendarDate';
import { getMaxTimeCount, REMINDER_TYPES } from '../records/reminder';
import { buildReminderSchedule } from './reminderSchedule';

const timeArbitrary = fc
  .integer({ min: 0, max: 24 * 60 - 1 })
  .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16));

const buildReminderArbitrary = (type) =>
  fc
    .record({
      enabled: fc.constantFrom(true, true, true, false),
      weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
      times: fc.array(timeArbitrary, { minLength: 1, maxLength: 8 }),
      offset: fc.constantFrom('sameDay', 'dayBefore'),
    })
    .map(({ times, ...fields }) => ({
      ...fields,
      type,
      times: times.slice(0, getMaxTimeCount(type, fields.weekdays)),
    }));

const contextArbitrary = fc
  .record({
    now: fc.date({ min: new Date('2026-01-01'), max: new Date('2036-01-01'), noInvalidDate: true }),
    timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    intervalDays: fc.constantFrom(1, 7),
    daysUntilDue: fc.integer({ min: -20, max: 20 }),
  })
  .map(({ daysUntilDue, ...context }) => ({
    ...context,
    nextDoseDate: addCalendarDays(context.now.toISOString().slice(0, 10), daysUntilDue),
  }));

function checkEverySchedule(check) {
  fc.assert(
    fc.property(
      fc.tuple(...REMINDER_TYPES.map(buildReminderArbitrary)),
      contextArbitrary,
      (reminders, context) =>
        check({ schedule: buildReminderSchedule(reminders, context), reminders, ...context }),
    ),
    { numRuns: 400 },
  );
}

/** Returns `YYYY-MM-DD HH:mm` in `timeZone`, without the code under test. */
const formatWallClock = (instant, timeZone) =>
  new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16);

/** Returns the wall-clock time at which a phone first delivers `trigger`. */
function getFirstDelivery(trigger, now, timeZone) {
  if (trigger.kind === 'date') return formatWallClock(trigger.instant, timeZone);
  const wallClock = formatWallClock(now, timeZone);
  return [0, 1, 2, 3, 4, 5, 6, 7]
    .map((dayCount) => addCalendarDays(wallClock.slice(0, 10), dayCount))
    .filter((date) => trigger.kind === 'daily' || getWeekday(date) === trigger.weekday)
    .map((date) => `${date} ${trigger.time}`)
    .find((delivery) => delivery > wallClock);
}

/** Returns false for a time that a clock change skips. Every offset is a multiple of 15 minutes. */
function isExistingTime(wallClock, timeZone) {
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const offsetsMs = Array.from({ length: 113 }, (_, index) => (index - 56) * 15 * 60_000);
  return offsetsMs.some((ms) => format.format(Date.parse(`${wallClock}Z`) + ms) === wallClock);
}

test('at most 64 notifications are pending', () => {
  checkEverySchedule(({ schedule }) => {
    expect(schedule.length).toBeLessThanOrEqual(64);
  });
});

test('no notification is pending twice', () => {
  checkEverySchedule(({ schedule }) => {
    expect(new Set(schedule.map(({ id }) => id)).size).toBe(schedule.length);
  });
});

test('no notification is in the past', () => {
  checkEverySchedule(({ schedule, now }) => {
    expect(
      schedule.filter(({ trigger }) => trigger.kind === 'date' && new Date(trigger.instant) <= now),
    ).toEqual([]);
  });
});

test('each chosen weekday and time is delivered exactly once, and no other', () => {
  checkEverySchedule(({ schedule, reminders }) => {
    const expected = reminders
      .filter(({ type, enabled }) => enabled && type !== 'dose')
      .flatMap(({ type, weekdays, times }) =>
        weekdays.flatMap((weekday) => times.map((time) => `${type} ${weekday} ${time}`)),
      );

    const deliveries = schedule
      .filter(({ type }) => type !== 'dose')
      .flatMap(({ type, trigger }) =>
        (trigger.kind === 'daily' ? [0, 1, 2, 3, 4, 5, 6] : [trigger.weekday]).map(
          (weekday) => `${type} ${weekday} ${trigger.time}`,
        ),
      );

    expect(deliveries.sort()).toEqual([...new Set(expected)].sort());
  });
});

test('the first dose notification is that of the next dose, while it is still ahead', () => {
  checkEverySchedule(({ schedule, reminders: [doseReminder], now, timeZone, nextDoseDate }) => {
    const date = addCalendarDays(nextDoseDate, doseReminder.offset === 'dayBefore' ? -1 : 0);
    const expected = `${date} ${doseReminder.times[0]}`;
    fc.pre(doseReminder.enabled && expected > formatWallClock(now, timeZone));
    fc.pre(isExistingTime(expected, timeZone));

    expect(schedule[0].type).toBe('dose');
    expect(getFirstDelivery(schedule[0].trigger, now, timeZone)).toBe(expected);
  });
});
