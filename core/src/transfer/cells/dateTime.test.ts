import { expect, test } from 'vitest';
import { parseDateTime } from './dateTime';

const MARCH_2_2026 = Date.UTC(2026, 2, 2) / 86_400_000;
const MINUTE_MS = 60_000;

test.each([
  '2026-03-02',
  '2026/3/2',
  '2026.03.02',
  '20260302',
  '2026年3月2日',
  '２０２６－０３－０２',
  '02/03/2026',
  '2.3.26',
  'Mon 02-03-2026',
  '2 Mar 2026',
  '02-Mar-26',
  '2026-Mar-02',
  'Monday, March 2nd, 2026',
  '2. März 2026',
  '2 de marzo de 2026',
  '46083',
  '46083.0',
])('reads %s as 2 March 2026 with no time', (cell) => {
  expect(parseDateTime(cell, 'day-first')).toEqual({
    epochDay: MARCH_2_2026,
    timeMs: null,
    offsetMs: null,
  });
});

test.each([
  ['2026-03-02 18:40', 18 * 60 + 40],
  ['2026-03-02T18:40:00.000', 18 * 60 + 40],
  ['2/3/2026, 6:40 PM', 18 * 60 + 40],
  ['Mar 2, 2026 at 6:40:00\u202fp.m.', 18 * 60 + 40],
  ['2026-03-02 12:05 AM', 5],
  ['2026-03-02 12:05 PM', 12 * 60 + 5],
  ['02/03/2026 9:00 PM EST', 21 * 60],
  ['02/03/2026 9 PM EST', 21 * 60],
  ['02/03/26 7.15am', 7 * 60 + 15],
  ['2026-03-02 07:00 (CEST)', 7 * 60],
  ['02.03.2026 21:00 Uhr', 21 * 60],
  ['46083.75', 18 * 60],
])('reads the time of %s', (cell, expectedMinutes) => {
  expect(parseDateTime(cell, 'day-first')).toEqual({
    epochDay: MARCH_2_2026,
    timeMs: expectedMinutes * MINUTE_MS,
    offsetMs: null,
  });
});

test.each([
  ['Z', 0],
  [' UTC', 0],
  ['+0100', 60],
  ['-05:00', -300],
  [' +05:45', 345],
  [' GMT+2', 120],
  [' (UTC)', 0],
  [' GMT+1100 (AEDT)', 660],
])('reads the offset %j', (suffix, expectedMinutes) => {
  const { offsetMs } = parseDateTime(`2026-03-02T18:40:00${suffix}`, 'day-first');

  expect(offsetMs).toBe(expectedMinutes * MINUTE_MS);
});

test.each([
  '2026-02-30',
  '13/13/2026',
  '0226-03-02',
  '2 March',
  'March 2026',
  'Mar-26',
  '2026-03-02 25:00',
  'Total',
  '104.3',
])('returns null for %s', (cell) => {
  expect(parseDateTime(cell, 'day-first')).toBeNull();
});
