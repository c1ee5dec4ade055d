import type { MealItem } from '@weektide/core/records/food';
import type { BundledFoods } from '../../foods/bundled/bundledFoods';
import { findClosestName } from '../../foods/bundled/closestName';
import { splitWords } from '../../foods/bundled/tokens';
import type { FoodEntry } from '../../foods/foodEntry';
import { buildEstimate, buildMealItem } from '../buildEstimate';
import type { TextEstimator } from '../estimator';

export function createTextEstimator(
  bundledFoods: BundledFoods,
  searchImportedFoods: (query: string) => Promise<FoodEntry[]>,
): TextEstimator {
  return {
    async estimate({ text }) {
      const items: MealItem[] = [];
      const unmatched: string[] = [];
      for (const part of text.split(/,| and | with /)) {
        const food =
          bundledFoods.findConfidentMatch(part) ??
          findClosestName(splitWords(part), await searchImportedFoods(part));
        if (food) items.push(buildMealItem(food, food.portions[0]?.grams ?? 100));
        else unmatched.push(part.trim());
      }
      return buildEstimate(text, items, unmatched);
    },
  };
}
