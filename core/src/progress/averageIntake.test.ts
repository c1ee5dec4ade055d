import { expect, test } from 'vitest';
import { calculateAverageIntake } from './averageIntake';

test.each([
  ['skips a day without a value', [100, null, 80], { amount: 90, dayCount: 2 }],
  ['counts a logged zero', [100, 0], { amount: 50, dayCount: 2 }],
])('the average %s', (_name, amounts, expected) => {
  const days = amounts.map((proteinG) => ({ proteinG }));

  expect(calculateAverageIntake(days, 'proteinG')).toMatchObject(expected);
});

test('there is no average of a nutrient that is never known', () => {
  expect(calculateAverageIntake([{ kcal: 500, fiberG: null }], 'fiberG')).toBeNull();
});
