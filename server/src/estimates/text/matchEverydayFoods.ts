import type { NameIndex } from '../../foods/bundled/nameIndex';
import { combineFoods } from './compounds';
import { parseDishQuantity } from './dishQuantity';
import { findCut, findSugarFreeDrink } from './foodVariants';
import type { MatchedFood } from './portionSize';
import type { FoodTerm, Term } from './terms';
import { getUsualPortion } from './unitWeights';

/** A lighter usual portion marks a seasoning, as in "8 oz garlic butter steak". */
const MIN_MAIN_FOOD_GRAMS = 40;

function isMainFood({ food, isPlural }: FoodTerm): boolean {
  return isPlural || getUsualPortion(food).grams >= MIN_MAIN_FOOD_GRAMS;
}

/** Returns the everyday foods that a mention's `terms` name. The main one takes the quantity. */
export function matchEverydayFoods(terms: Term[], names: NameIndex): MatchedFood[] {
  const descriptors = terms.filter(({ kind }) => kind === 'descriptor');
  const foodTerms = terms
    .filter((term) => term.kind === 'food')
    .map((term) => {
      const words = [...descriptors, term].flatMap(({ phrase }) => phrase.split(' '));
      const food = names.findByWords(words) ?? term.food;
      return { ...term, food: findSugarFreeDrink(food, terms, names) ?? food };
    });
  const dishes = combineFoods(foodTerms, names);
  const mainDish = dishes.find(isMainFood) ?? dishes.at(-1);
  return dishes.map((dish) => {
    const { food, phrase, isPlural } = dish;
    if (dish !== mainDish) return { food, phrase, isPlural };
    const cut = findCut(food, terms, names);
    if (cut) return { ...cut, phrase, isPlural };
    return { food, phrase, isPlural, quantity: parseDishQuantity(terms, dish) };
  });
}
