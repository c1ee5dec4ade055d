import type { MealItem } from '@weektide/core/records/food';
import { scaleNutrients } from '@weektide/core/nutrition/nutrients';
import { roundToDecimals } from '@weektide/core/units/decimal';
import type { BundledFoods } from '../../foods/bundled/bundledFoods';
import { buildEstimate, buildMealItem } from '../buildEstimate';
import type { PhotoEstimator } from '../estimator';
import { findTableFood } from './findTableFood';
import { buildMealPrompt, detectedMealSchema, type DetectedFood } from './mealPrompt';
import { queryVisionModel, readVisionConfig } from './visionModel';

function capitalizeName(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1);
}

/** Uses the food table's nutrients where it has a confident match, and otherwise the model's. */
function convertToMealItem(food: DetectedFood, bundledFoods: BundledFoods): MealItem {
  const match = findTableFood(food, bundledFoods);
  if (match) return buildMealItem(match, food.grams);

  const roundedNutrients = scaleNutrients(food, 1);
  return {
    name: capitalizeName(food.name),
    grams: roundToDecimals(food.grams, 1),
    ...roundedNutrients,
  };
}

/** Returns null if `environment` configures no vision model. */
export function createPhotoEstimator(
  environment: NodeJS.ProcessEnv,
  bundledFoods: BundledFoods,
): PhotoEstimator | null {
  const config = readVisionConfig(environment);
  if (!config) return null;

  return {
    async estimate({ image, hint }, signal) {
      const request = { prompt: buildMealPrompt(hint), image, outputSchema: detectedMealSchema };
      const { foods } = await queryVisionModel(config, request, signal);
      const eatenFoods = foods.filter((food) => food.grams > 0);
      return buildEstimate(
        capitalizeName(eatenFoods.map((food) => food.name).join(', ')),
        eatenFoods.map((food) => convertToMealItem(food, bundledFoods)),
      );
    },
  };
}
