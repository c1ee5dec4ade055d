import { expect, test } from 'vitest';
import { readPackagedFoods } from './packagedFoods';

test('the energy of each starter food agrees with its macronutrients', () => {
  const packagedFoods = [...readPackagedFoods().values()];

  // Fiber and sugar alcohols count as carbohydrate, but have almost no energy.
  const inconsistentFoods = packagedFoods.filter(
    ({ per100G: { kcal, proteinG, carbsG, fatG } }) => {
      const minKcal = 4 * proteinG + 9 * fatG;
      return kcal < 0.9 * minKcal || kcal > 1.1 * (minKcal + 4 * carbsG) + 5;
    },
  );

  expect(inconsistentFoods).toEqual([]);
});

test('the starter set has at least 100 distinct barcodes', () => {
  expect(readPackagedFoods().size).toBeGreaterThanOrEqual(100);
});
