import type { FoodEntry, NutrientsPer100G } from '../foodEntry';

/** A row of server/data/foods. */
export interface EverydayFood extends FoodEntry {
  aliases: string[];
  /** Empty if the food is a single SR28 food. */
  ingredients: Ingredient[];
}

export interface Ingredient {
  food: EverydayFood;
  grams: number;
}

export function sumGrams(ingredients: Ingredient[]): number {
  return ingredients.reduce((total, { grams }) => total + grams, 0);
}

/** Returns the mean of the ingredients' nutrients by weight. Unknown fiber counts as none. */
export function mixNutrients(ingredients: Ingredient[]): NutrientsPer100G {
  const getMean = (nutrient: keyof NutrientsPer100G): number =>
    ingredients.reduce(
      (total, { food, grams }) => total + (food.per100G[nutrient] ?? 0) * grams,
      0,
    ) / sumGrams(ingredients);
  return {
    kcal: getMean('kcal'),
    proteinG: getMean('proteinG'),
    carbsG: getMean('carbsG'),
    fatG: getMean('fatG'),
    fiberG: getMean('fiberG'),
  };
}
