import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantArbitrary, TIME_ZONES } from '../../test/logArbitraries';
import { createZoneConverter } from './zoneConverter';

function getExpectedWallClockMs(instant, timeZone) {
  return Date.parse(`${instant.toLocaleString('sv', { timeZone })}Z`);
}

test('agrees with Intl at any instant', () => {
  const zones = createZoneConverter();

  fc.assert(
    fc.property(instantArbitrary, fc.constantFrom(...TIME_ZONES), (instant, timeZone) => {
      expect(zones.toWallClockMs(instant.getTime(), timeZone)).toBe(
        getExpectedWallClockMs(instant, timeZone),
      );
    }),
  );
});

test.each([
  ['America/New_York', '2026-03-08T01:59', '2026-03-08T06:59Z'],
  ['America/New_York', '2026-03-08T03:00', '2026-03-08T07:00Z'],
  ['America/New_York', '2026-11-01T02:00', '2026-11-01T07:00Z'],
  ['Europe/London', '2026-03-08T02:30', '2026-03-08T02:30Z'],
  ['Australia/Lord_Howe', '2026-10-04T01:59', '2026-10-03T15:29Z'],
  ['Australia/Lord_Howe', '2026-10-04T02:30', '2026-10-03T15:30Z'],
])('converts both ways beside a clock change: %s %s', (timeZone, wallClock, instant) => {
  const zones = createZoneConverter();
  const wallClockMs = Date.parse(`${wallClock}Z`);

  expect(zones.toInstantMs(wallClockMs, timeZone)).toBe(Date.parse(instant));
  expect(zones.toWallClockMs(Date.parse(instant), timeZone)).toBe(wallClockMs);
});

test.each([
  ['Europe/London', true],
  ['Mars/Olympus', false],
])('isValidZone(%s) is %s', (timeZone, expected) => {
  expect(createZoneConverter().isValidZone(timeZone)).toBe(expected);
});
