import { expect, test } from 'vitest';
import { buildDose, buildProfile } from '../../test/builders';
import { listDosePeriods } from './dosePeriods';
import { buildProgressChart } from './weightChart';
import { buildWeightHistory } from './weightHistory';

const TODAY = '2027-06-30';

function buildChart(span, { weighIns = [{ date: TODAY, kg: 80 }], doses = [], ...fields } = {}) {
  const profile = buildProfile(fields);
  const periods = listDosePeriods(doses, TODAY);
  return buildProgressChart(
    { ...buildWeightHistory(weighIns, profile), profile, periods },
    span,
    TODAY,
  );
}

test('the whole chart runs from the start to the projected goal', () => {
  // 80 × 0.9925^9 is the first weekly value under 75.
  expect(buildChart('all').range).toEqual({ from: '2027-01-01', to: '2027-09-01' });
});

test('a month shows 30 past days and one projected week', () => {
  const { range, projection } = buildChart('month');

  expect(range).toEqual({ from: '2027-05-31', to: '2027-07-07' });
  expect(projection.at(-1)).toEqual({ date: '2027-07-07', kg: expect.closeTo(79.4) });
});

test('a month without history looks ahead instead', () => {
  expect(buildChart('month', { startDate: TODAY }).range).toEqual({
    from: TODAY,
    to: '2027-08-06',
  });
});

test('the projection starts today, however old the latest weigh-in is', () => {
  const { projection } = buildChart('all', { weighIns: [{ date: '2027-02-01', kg: 88 }] });

  expect(projection[0]).toEqual({ date: TODAY, kg: 88 });
});

test.each([
  ['at the goal', { goalWeightKg: 80 }],
  ['in maintenance', { isMaintaining: true }],
])('the chart ends today, with no projection, %s', (_name, fields) => {
  expect(buildChart('year', fields)).toMatchObject({ projection: [], range: { to: TODAY } });
});

test('a weigh-in dated tomorrow is on the chart', () => {
  const { points } = buildChart('month', { weighIns: [{ date: '2027-07-01', kg: 74 }] });

  expect(points).toMatchObject([{ date: '2027-07-01' }]);
});

test('only the dose changes within the range are marked', () => {
  const doses = [
    buildDose({ date: '2027-05-20', doseMg: 0.5 }),
    buildDose({ date: '2027-06-03', doseMg: 0.5 }),
    buildDose({ date: '2027-06-10', doseMg: 1 }),
  ];

  expect(buildChart('month', { doses }).doseChanges).toEqual([doses[2]]);
});
