import { expect, test } from 'vitest';
import { matchesEnergy } from './energyCheck';

// 80 + 120 + 90 = 290 kcal.
const MACRONUTRIENTS = { proteinG: 20, carbsG: 30, fatG: 10 };

test.each([
  { kcal: 259, expected: true },
  { kcal: 258, expected: false },
  { kcal: 329, expected: true },
  { kcal: 330, expected: false },
  { kcal: 230, fiberG: 15, expected: true },
  { kcal: 350, fiberG: 15, expected: true },
  { kcal: 230, polyolsG: 15, expected: true },
])(
  '$kcal kcal with fiber $fiberG and polyols $polyolsG matches: $expected',
  ({ kcal, expected, ...parts }) => {
    expect(matchesEnergy(kcal, { ...MACRONUTRIENTS, ...parts })).toBe(expected);
  },
);

test.each([
  [10, true],
  [11, false],
])('%i kcal matches macronutrients that are all rounded to 0: %s', (kcal, expected) => {
  expect(matchesEnergy(kcal, { proteinG: 0, carbsG: 0, fatG: 0 })).toBe(expected);
});
