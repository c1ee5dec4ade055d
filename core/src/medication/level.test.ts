import { expect, test } from 'vitest';
import { buildDose } from '../../test/builders';
import { buildLevelSeries } from './level';

const NOW = new Date('2027-01-08T15:00:00Z');

const buildPastDose = (hoursAgo, fields) =>
  buildDose({ takenAt: new Date(NOW - hoursAgo * 3_600_000).toISOString(), ...fields });

const getLevel = (series, dayOffset = 0) =>
  series.points.findLast((point) => point.dayOffset === dayOffset).level;

test.each([
  ['semaglutide', 165],
  ['tirzepatide', 120],
  ['dulaglutide', 113],
  ['liraglutide', 13],
  ['orforglipron', 39],
])('half of a %s dose remains after %d hours', (drug, hours) => {
  const [series] = buildLevelSeries([buildPastDose(hours, { drug, doseMg: 3 })], NOW);

  expect(getLevel(series)).toBeCloseTo(1.5, 9);
});

test('weekly doses reach a steady state', () => {
  const doses = Array.from({ length: 30 }, (_, weekIndex) => buildPastDose(168 * weekIndex));

  const [series] = buildLevelSeries(doses, NOW);

  // With r = 0.5 ^ (168 / 165) = 0.49374, the peak is 1 / (1 - r) and the trough is r / (1 - r).
  expect(getLevel(series)).toBeCloseTo(1.9753, 4);
  expect(getLevel(series, 7)).toBeCloseTo(0.9753, 4);
});

test('a dose adds nothing before its own time', () => {
  const [series] = buildLevelSeries([buildPastDose(25)], NOW);

  const earlierPoints = series.points.slice(
    0,
    series.points.findIndex(({ dose }) => dose),
  );

  expect(Math.max(...earlierPoints.map(({ level }) => level))).toBe(0);
  expect(earlierPoints.at(-1).dayOffset).toBeCloseTo(-25 / 24, 9);
});

test('a series spans the last 4 weeks and the next 7 days', () => {
  const [{ points }] = buildLevelSeries([buildPastDose(28 * 24 + 165)], NOW);

  expect(points[0]).toEqual({ dayOffset: -28, level: expect.closeTo(0.5, 9) });
  expect(points.at(-1).dayOffset).toBe(7);
});

test.each([
  ['drug', { drug: 'tirzepatide', doseMg: 5 }, 120, 2.5],
  ['form', { form: 'tablet', doseMg: 25 }, 165, 12.5],
])('a switch of %s starts a second series', (_, fields, hoursAgo, expectedLevel) => {
  const doses = [buildPastDose(330, { doseMg: 2.4 }), buildPastDose(hoursAgo, fields)];

  const levels = buildLevelSeries(doses, NOW).map((series) => getLevel(series));

  expect(levels).toEqual([expect.closeTo(expectedLevel, 9), expect.closeTo(0.6, 9)]);
});

test('two brands of one drug and form share a series', () => {
  const doses = [buildPastDose(330, { productId: 'ozempic' }), buildPastDose(165)];

  const levels = buildLevelSeries(doses, NOW).map((series) => getLevel(series));

  expect(levels).toEqual([expect.closeTo(0.75, 9)]);
});

test.each([
  [4, 1],
  [5, 0],
])('a medicine stopped %d half-lives before the chart has %d series', (halfLifeCount, expected) => {
  const doses = [buildPastDose(28 * 24 + halfLifeCount * 165)];

  expect(buildLevelSeries(doses, NOW)).toHaveLength(expected);
});
