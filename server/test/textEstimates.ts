import { createTextEstimator } from '../src/estimates/text/textEstimator';
import { loadBundledFoods } from '../src/foods/bundled/bundledFoods';

export const bundledFoods = loadBundledFoods();

/** Every search of the imported foods returns `importedFoods`. */
export function createTestEstimator(importedFoods = []) {
  return createTextEstimator(bundledFoods, async () => importedFoods);
}

const bundledEstimator = createTestEstimator();

export function estimateText(text, estimator = bundledEstimator) {
  return estimator.estimate({ text }, new AbortController().signal);
}

/** Returns the rounded grams of each item by its name, and the unmatched text. */
export async function estimateMeal(text) {
  const { items, unmatched } = await estimateText(text);
  const grams = Object.fromEntries(items.map((item) => [item.name, Math.round(item.grams)]));
  return { grams, unmatched };
}

export async function estimateGrams(text) {
  return (await estimateMeal(text)).grams;
}
