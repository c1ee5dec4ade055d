import { formatter } from '@weektide/core/test/reportFixtures';
import { buildWeightAxis } from './weightAxis';

test.each([
  [[90, 75], 'kg', ['75', '80', '85', '90']],
  [[90, 75], 'lb', ['170', '180', '190', '200']],
  [[90, 75], 'st', ['12 st', '13 st', '14 st']],
  [[90], 'kg', ['89', '89.5', '90', '90.5', '91']],
  [[88.9], 'st', ['13 st 12', '14 st', '14 st 2']],
])('the axis for %j kg in %s has the labels %j', (weightsKg, unit, expected) => {
  const { ticks } = buildWeightAxis(weightsKg, unit, formatter);

  expect(ticks.map(({ label }) => label)).toEqual(expected);
});
