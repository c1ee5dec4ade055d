import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { createDateFormatter } from '../format/dateFormatter';
import { getCalendarDate } from './timeZone';

// Hermes on Android builds every 24-hour pattern from ICU's `k`, which counts from 1 to 24.
beforeAll(() => {
  class DateTimeFormat extends Intl.DateTimeFormat {
    constructor(languageTag, options) {
      super(languageTag, { ...options, hourCycle: 'h24' });
    }
  }
  vi.stubGlobal('Intl', { DateTimeFormat });
});

afterAll(() => vi.unstubAllGlobals());

test('with hours from 1 to 24, 00:30 stays on its date', () => {
  expect(getCalendarDate('2027-01-15T00:30:00Z', 'Europe/London')).toBe('2027-01-15');
});

test('with hours from 1 to 24, 00:30 is shown as 00:30', () => {
  expect(createDateFormatter('en-GB', true).formatTime('00:30')).toBe('00:30');
});
