import { expect, test } from 'vitest';
import { buildWeights } from '../../test/reportFixtures';
import { ALL_DATES } from '../calendar/calendarDate';
import { buildWeightSeries } from './weightSeries';

test('the trend of a single weight is that weight', () => {
  const { points } = buildWeightSeries(buildWeights({ count: 1 }), ALL_DATES);

  expect(points).toEqual([{ date: '2027-01-01', kg: 90, trendKg: 90 }]);
});

test('the trend does not lag a steady loss', () => {
  const { points } = buildWeightSeries(buildWeights({ count: 61, stepKg: -0.1 }), ALL_DATES);

  expect(points.at(-1).trendKg).toBeCloseTo(84, 1);
});

test('the trend damps a one-day spike', () => {
  const weights = buildWeights({ count: 61 });
  weights[30].kg = 93;

  const { points } = buildWeightSeries(weights, ALL_DATES);

  // The triangular weights of the 29 days sum to 15, and that of the center day is 1.
  expect(points[30].trendKg).toBeCloseTo(90 + 3 / 15);
});

test('weights before a three-month gap do not affect the trend after it', () => {
  const weights = [...buildWeights({ count: 30 }), { date: '2027-05-01', kg: 80 }];

  expect(buildWeightSeries(weights, ALL_DATES).points.at(-1).trendKg).toBe(80);
});

test.each([
  [35, 1],
  [36, 2],
])('weights %i days apart form %i segments', (intervalDays, segmentCount) => {
  const { segments } = buildWeightSeries(buildWeights({ count: 2, intervalDays }), ALL_DATES);

  expect(segments).toHaveLength(segmentCount);
});

test.each([150, 151, 299, 3653])('%i weights give at most 150 points', (count) => {
  const { points } = buildWeightSeries(buildWeights({ count }), ALL_DATES);

  expect(points.length).toBeLessThanOrEqual(150);
});

test('sampling keeps the first and the last weight', () => {
  const { points } = buildWeightSeries(buildWeights({ count: 3653 }), ALL_DATES);

  expect([points[0].date, points.at(-1).date]).toEqual(['2027-01-01', '2036-12-31']);
});

test('sampling does not create gaps', () => {
  const weights = buildWeights({ count: 1000, intervalDays: 7 });

  expect(buildWeightSeries(weights, ALL_DATES).segments).toHaveLength(1);
});
