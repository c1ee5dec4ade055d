import { expect, test } from 'vitest';
import { loadBundledFoods } from '../../foods/bundled/bundledFoods';
import { findTableFood } from './findTableFood';

const bundledFoods = loadBundledFoods();

test("an everyday food is used whatever the model's energy", () => {
  const match = findTableFood({ name: 'banana', grams: 100, kcal: 300 }, bundledFoods);

  expect(match.per100G.kcal).toBe(89);
});

// USDA SR28 09313, "Sapodilla, raw", has 83 kcal per 100 g.
test.each([
  [110, undefined],
  [111, 'Sapodilla, raw'],
  [249, 'Sapodilla, raw'],
  [250, undefined],
])('200 g of sapodilla that the model puts at %i kcal matches %s', (kcal, expected) => {
  const match = findTableFood({ name: 'sapodilla', grams: 200, kcal }, bundledFoods);

  expect(match?.name).toBe(expected);
});
