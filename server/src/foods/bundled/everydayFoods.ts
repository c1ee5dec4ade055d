import type { FoodEntry, NutrientsPer100G } from '../foodEntry';
import { mixNutrients, type EverydayFood, type Ingredient } from './recipe';
import { readBasicRows, readRecipeRows, type TableRow } from './tableRows';

function buildFood(
  { name, aliases, portions }: TableRow,
  per100G: NutrientsPer100G,
  ingredients: Ingredient[],
): EverydayFood {
  return { id: `everyday:${name}`, name, aliases, portions, per100G, ingredients };
}

/** Reads server/data/foods and computes each row's nutrients from `sr28Foods`. */
export function readEverydayFoods(sr28Foods: Map<string, FoodEntry>): EverydayFood[] {
  const basicFoods = readBasicRows().map((row) => {
    const sr28Food = sr28Foods.get(row.ndbNumber);
    if (!sr28Food) throw new Error(`ndbNumber ${row.ndbNumber} of ${row.name} is not in SR28`);
    return buildFood(row, sr28Food.per100G, []);
  });
  const foodsByName = new Map(basicFoods.map((food) => [food.name.toLowerCase(), food]));
  const recipesByName = new Map(readRecipeRows().map((row) => [row.name.toLowerCase(), row]));

  // Recursive, because an ingredient can itself be a recipe.
  const resolveFood = (name: string): EverydayFood => {
    const resolvedFood = foodsByName.get(name);
    if (resolvedFood) return resolvedFood;
    const row = recipesByName.get(name);
    if (!row) throw new Error(`Ingredient "${name}" is not the name of a row in data/foods`);
    const ingredients = row.ingredients.map(({ label, grams }) => ({
      food: resolveFood(label),
      grams,
    }));
    const food = buildFood(row, mixNutrients(ingredients), ingredients);
    foodsByName.set(name, food);
    return food;
  };

  return [...basicFoods, ...[...recipesByName.keys()].map(resolveFood)];
}
