import { expect, test } from 'vitest';
import { buildProfile } from '../../test/builders';
import { shouldKeepMaintaining } from './planEdit';

test.each([
  { edit: 'an unchanged goal', goalKg: 75, currentKg: 74, expected: true },
  { edit: 'an unchanged goal after a gain', goalKg: 75, currentKg: 77, expected: true },
  { edit: 'a raised goal', goalKg: 76, currentKg: 77, expected: true },
  { edit: 'a goal lowered to the current weight', goalKg: 74, currentKg: 74, expected: true },
  { edit: 'a goal lowered below the current weight', goalKg: 73.9, currentKg: 74, expected: false },
])('while maintaining 75 kg, $edit returns $expected', ({ goalKg, currentKg, expected }) => {
  const profile = buildProfile({ goalWeightKg: 75, isMaintaining: true });

  expect(shouldKeepMaintaining(profile, goalKg, currentKg)).toBe(expected);
});

test('an edit at the goal does not start maintenance', () => {
  expect(shouldKeepMaintaining(buildProfile({ goalWeightKg: 75 }), 75, 74)).toBe(false);
});
