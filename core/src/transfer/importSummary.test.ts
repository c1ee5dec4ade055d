import { expect, test } from 'vitest';
import { findDateRange, selectSamples, sortSkippedRows } from './importSummary';

test('finds the date range of unsorted records', () => {
  const records = ['2026-03-09', '2025-12-31', '2026-03-02'].map((date) => ({ payload: { date } }));

  expect(findDateRange(records)).toEqual({ from: '2025-12-31', to: '2026-03-09' });
});

test.each([
  ['', ''],
  ['a', 'a'],
  ['ab', 'ab'],
  ['abcde', 'ace'],
])('samples %j as %j', (records, expected) => {
  expect(selectSamples([...records])).toEqual([...expected]);
});

test('lists a rare reason before a common one', () => {
  const rows = [
    { location: 'Line 2', reason: 'Deleted' },
    { location: 'Line 3', reason: 'Deleted' },
    { location: 'Line 4', reason: 'No date' },
  ];

  expect(sortSkippedRows(rows).map(({ location }) => location)).toEqual([
    'Line 4',
    'Line 2',
    'Line 3',
  ]);
});
