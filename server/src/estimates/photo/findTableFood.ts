import type { BundledFoods } from '../../foods/bundled/bundledFoods';
import { splitWords } from '../../foods/bundled/tokens';
import type { FoodEntry } from '../../foods/foodEntry';
import type { DetectedFood } from './mealPrompt';

const MAX_ENERGY_RATIO = 1.5;

/**
 * Everyday foods are listed as served. SR28 also lists dry grains, dry beans and fats under a
 * food's name, at about three times its energy, so a match there must agree with the model.
 */
export function findTableFood(
  food: DetectedFood,
  bundledFoods: BundledFoods,
): FoodEntry | undefined {
  const everydayFood = bundledFoods.everydayNames.findByWords(splitWords(food.name));
  if (everydayFood) return everydayFood;

  const match = bundledFoods.findConfidentMatch(food.name);
  if (!match) return undefined;
  const tableKcal = (match.per100G.kcal * food.grams) / 100;
  const isEnergySimilar =
    Math.max(tableKcal, food.kcal) <= MAX_ENERGY_RATIO * Math.min(tableKcal, food.kcal);
  return isEnergySimilar ? match : undefined;
}
