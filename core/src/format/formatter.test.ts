import { expect, test } from 'vitest';
import { createFormatter } from './formatter';

const formatter = createFormatter('en-US', false);

test.each([
  ['en-US', '0.25 mg'],
  ['de-DE', '0,25 mg'],
])('a quarter of a milligram in %s is %s', (languageTag, expected) => {
  expect(createFormatter(languageTag, false).formatDose(0.25)).toBe(expected);
});

test.each([
  [105.686, 'lb', '233 lb'],
  [88.9, 'st', '14 st 0 lb'],
  [2.268, 'st', '5 lb'],
  [83.24, 'kg', '83.2 kg'],
])('%d kg in %s is %s', (weightKg, unit, expected) => {
  expect(formatter.formatWeight(weightKg, unit)).toBe(expected);
});

test.each([
  [3150, 'ml', '3,150 ml'],
  [237, 'floz', '8 fl oz'],
  [240, 'cup', '1 cup'],
  [300, 'cup', '1.25 cups'],
])('%i ml in %s is %s', (ml, unit, expected) => {
  expect(formatter.formatWater(ml, unit)).toBe(expected);
});

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-01', 'Jan 1'],
  ['2026-12-31', 'Dec 31, 2026'],
])('on 8 January 2027, %s is %s', (date, expected) => {
  expect(formatter.formatRelativeDate(date, '2027-01-08')).toBe(expected);
});

test.each([
  [false, /^8:05\sPM$/],
  [true, /^20:05$/],
])('a time follows uses24HourClock = %s', (uses24HourClock, expected) => {
  expect(createFormatter('en-US', uses24HourClock).formatTime('20:05')).toMatch(expected);
});
