import { expect, test } from 'vitest';
import { DRUG_NAMES, PRODUCTS } from '../medication/products';
import { REMINDER_TYPES, reminderSchema } from '../records/reminder';
import { buildDefaultReminder, getNextUnusedTime } from './reminderDefaults';
import { buildReminderSchedule } from './reminderSchedule';

const SIX_WEEKDAYS = [1, 2, 3, 4, 5, 6];

const buildReminder = (type, fields) => ({
  ...buildDefaultReminder(type),
  enabled: true,
  ...fields,
});

/** By default a weekly dose was logged today, Friday 8 January, and it is 08:00 in New York. */
function buildSchedule(reminders, { now = '2027-01-08T13:00:00Z', ...context } = {}) {
  return buildReminderSchedule(reminders, {
    nextDoseDate: '2027-01-15',
    intervalDays: 7,
    timeZone: 'America/New_York',
    now: new Date(now),
    ...context,
  });
}

test.each([
  ['2027-01-08T13:59:59Z', { kind: 'date', instant: '2027-01-15T14:00:00.000Z' }],
  ['2027-01-08T14:00:00Z', { kind: 'weekly', weekday: 5, time: '09:00' }],
  ['2027-02-03T14:00:00Z', { kind: 'weekly', weekday: 5, time: '09:00' }],
])('at %s the 09:00 dose reminder is %j', (now, expected) => {
  expect(buildSchedule([buildReminder('dose')], { now })[0].trigger).toEqual(expected);
});

test('dated dose reminders cover 16 weeks, at 09:00 across a clock change', () => {
  const schedule = buildSchedule([buildReminder('dose')]);

  expect(schedule).toHaveLength(16);
  expect(schedule.at(-1).trigger.instant).toBe('2027-04-30T13:00:00.000Z');
});

test.each(['2027-03-13T15:00:00Z', '2027-03-14T15:00:00Z'])(
  'Mondays at 20:00 is a wall-clock time on both sides of a clock change: %s',
  (now) => {
    const reminder = buildReminder('weigh', { weekdays: [1], times: ['20:00'] });

    expect(buildSchedule([reminder], { now })).toMatchObject([
      { id: 'weigh/weekly/1/20:00', trigger: { kind: 'weekly', weekday: 1, time: '20:00' } },
    ]);
  },
);

test('the largest settings leave 16 notifications for a daily dose', () => {
  const reminders = REMINDER_TYPES.map((type) => buildReminder(type, { weekdays: SIX_WEEKDAYS }));

  const schedule = buildSchedule(reminders, { intervalDays: 1 });

  expect(schedule).toHaveLength(64);
  expect(schedule.filter(({ type }) => type === 'dose')).toHaveLength(16);
});

test('there is no dose reminder without a due date', () => {
  expect(buildSchedule([buildReminder('dose')], { nextDoseDate: null })).toEqual([]);
});

test.each(['sameDay', 'dayBefore'])('no text names a medicine, with offset %s', (offset) => {
  const names = [...PRODUCTS.map(({ name }) => name), ...Object.keys(DRUG_NAMES), 'GLP', 'inject'];

  const schedule = buildSchedule(REMINDER_TYPES.map((type) => buildReminder(type, { offset })));

  expect(JSON.stringify(schedule)).not.toMatch(new RegExp(names.join('|'), 'i'));
});

test.each([
  ['weigh', SIX_WEEKDAYS, 2, false],
  ['water', SIX_WEEKDAYS, 3, true],
  ['water', SIX_WEEKDAYS, 4, false],
  ['water', [0, ...SIX_WEEKDAYS], 8, true],
  ['water', [0, ...SIX_WEEKDAYS], 9, false],
])('a %s reminder on %j with %d times is valid: %s', (type, weekdays, length, expected) => {
  const times = Array.from({ length }, (_, index) => `1${index}:00`);

  expect(reminderSchema.safeParse(buildReminder(type, { weekdays, times })).success).toBe(expected);
});

test.each([
  [['08:30'], '09:00'],
  [['00:00', '23:00'], '01:00'],
])('the time added to %j is %s', (times, expected) => {
  expect(getNextUnusedTime(times)).toBe(expected);
});
