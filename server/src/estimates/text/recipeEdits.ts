import {
  mixNutrients,
  sumGrams,
  type EverydayFood,
  type Ingredient,
} from '../../foods/bundled/recipe';
import type { FoodEntry } from '../../foods/foodEntry';
import { getUsualPortion } from './unitWeights';

/** Within one of these categories, any food stands for the one in a recipe. */
const CATEGORY_NOUNS = [
  'bacon',
  'bread',
  'cheese',
  'dressing',
  'egg',
  'lettuce',
  'milk',
  'rice',
  'tortilla',
];
/** Less is a trace, which nobody names: "meatloaf with milk" comes with a glass of it. */
const MIN_PORTION_FRACTION = 0.25;

export function isEverydayFood(food: FoodEntry): food is EverydayFood {
  return 'ingredients' in food;
}

export function isInCategory({ name, aliases }: EverydayFood, noun: string): boolean {
  return [name.toLowerCase(), ...aliases].some((alias) => alias.split(' ').at(-1) === noun);
}

export function areInterchangeable(first: EverydayFood, second: EverydayFood): boolean {
  return (
    first.id === second.id ||
    CATEGORY_NOUNS.some((noun) => isInCategory(first, noun) && isInCategory(second, noun))
  );
}

export function addNote(name: string, note: string): string {
  return name.endsWith(')') ? `${name.slice(0, -1)}, ${note})` : `${name} (${note})`;
}

function rebuildDish(dish: EverydayFood, note: string, ingredients: Ingredient[]): EverydayFood {
  const weightRatio = sumGrams(ingredients) / sumGrams(dish.ingredients);
  return {
    ...dish,
    name: addNote(dish.name, note),
    portions: dish.portions.map(({ label, grams }) => ({ label, grams: grams * weightRatio })),
    per100G: mixNutrients(ingredients),
    ingredients,
  };
}

/** Returns `dish` without `excluded`, or undefined if that is not one of several ingredients. */
export function removeIngredient(
  dish: EverydayFood,
  excluded: EverydayFood,
  note: string,
): EverydayFood | undefined {
  const ingredients = dish.ingredients.filter(({ food }) => !areInterchangeable(food, excluded));
  if (ingredients.length === 0 || ingredients.length === dish.ingredients.length) return undefined;
  return rebuildDish(dish, note, ingredients);
}

/** Returns `dish` made with `substitute`, or undefined if it has no ingredient of that category. */
export function substituteIngredient(
  dish: EverydayFood,
  substitute: EverydayFood,
): EverydayFood | undefined {
  const replaced = dish.ingredients.find(({ food }) => areInterchangeable(food, substitute));
  const minGrams = getUsualPortion(substitute).grams * MIN_PORTION_FRACTION;
  if (!replaced || replaced.grams < minGrams) return undefined;
  if (replaced.food.id === substitute.id) return dish;
  const ingredients = dish.ingredients.map((ingredient) =>
    ingredient === replaced ? { ...replaced, food: substitute } : ingredient,
  );
  return rebuildDish(dish, substitute.name.toLowerCase().replace(/ \(.*/, ''), ingredients);
}
