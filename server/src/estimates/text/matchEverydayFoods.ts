import type { NameIndex } from '../../foods/bundled/nameIndex';
import { combineFoods } from './compounds';
import type { MatchedFood } from './portionSize';
import { parseQuantity, type Quantity } from './quantity';
import type { FoodTerm, Term } from './terms';
import { findPortion, getUsualPortion } from './unitWeights';

/** A lighter usual portion marks a seasoning, as in "8 oz garlic butter steak". */
const MIN_MAIN_FOOD_GRAMS = 40;

function isMainFood({ food, isPlural }: FoodTerm): boolean {
  return isPlural || getUsualPortion(food).grams >= MIN_MAIN_FOOD_GRAMS;
}

/** The number in "3 egg omelet" counts eggs, not omelets. */
function parseDishQuantity(terms: Term[], dish: FoodTerm): Quantity | undefined {
  const quantity = parseQuantity(terms);
  if (!quantity || quantity.unit || quantity.count <= 1 || dish.isPlural) return quantity;
  const countsEggs =
    terms.some(({ phrase }) => /^egg\b/.test(phrase)) && findPortion(dish.food, 'egg');
  return countsEggs ? { ...quantity, unit: 'egg' } : quantity;
}

/** Returns the everyday foods that a mention's `terms` name. The main one takes the quantity. */
export function matchEverydayFoods(terms: Term[], names: NameIndex): MatchedFood[] {
  const descriptors = terms.filter(({ kind }) => kind === 'descriptor');
  const foodTerms = terms
    .filter((term) => term.kind === 'food')
    .map((term) => {
      const words = [...descriptors, term].flatMap(({ phrase }) => phrase.split(' '));
      return { ...term, food: names.findByWords(words) ?? term.food };
    });
  const dishes = combineFoods(foodTerms, names);
  const mainDish = dishes.find(isMainFood) ?? dishes.at(-1);
  return dishes.map((dish) => ({
    food: dish.food,
    isPlural: dish.isPlural,
    quantity: dish === mainDish ? parseDishQuantity(terms, dish) : undefined,
  }));
}
