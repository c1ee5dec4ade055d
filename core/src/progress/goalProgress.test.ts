import { expect, test } from 'vitest';
import { buildProfile } from '../../test/builders';
import { calculateGoalProgress } from './goalProgress';

const profile = buildProfile({ startWeightKg: 100, goalWeightKg: 80 });

test.each([
  ['a loss', 95, { changeKg: -5, changePercent: -5, remainingKg: 15, goalFraction: 0.25 }],
  ['a gain', 102, { changeKg: 2, changePercent: 2, remainingKg: 22, goalFraction: 0 }],
  ['a weight below the goal', 78, { changeKg: -22, remainingKg: 0, goalFraction: 1 }],
  ['a gain too small to show', 100.04, { changeKg: 0 }],
  ['a weight that rounds to the goal', 80.04, { remainingKg: 0 }],
  ['a weight 0.1 kg above the goal', 80.1, { remainingKg: expect.closeTo(0.1) }],
])('measures %s', (_name, weightKg, expected) => {
  expect(calculateGoalProgress(profile, weightKg)).toMatchObject(expected);
});
