import { splitWords } from '../../foods/bundled/tokens';
import type { EverydayFood } from '../../foods/bundled/recipe';
import type { Link } from './grammar';
import { getPortion, type MatchedFood } from './portionSize';
import {
  areInterchangeable,
  isEverydayFood,
  isInCategory,
  removeIngredient,
  substituteIngredient,
} from './recipeEdits';
import { GRAMS_BY_MASS_UNIT } from './units';
import { findPortion } from './unitWeights';

export interface LinkedMatch extends MatchedFood {
  link: Link;
  /** Whether the food is on top of what a recipe holds: "with extra cheese". */
  isExtra: boolean;
  /** Whether the quantity is that of one dish among several: "with 2 eggs each". */
  isPerDish: boolean;
}

const CUT_NOUNS = ['breast', 'fillet', 'thigh'];
/** Less of an ingredient than this is a topping: "mac and cheese with 1 tbsp cheese". */
const MIN_INGREDIENT_FRACTION = 0.5;

/** Returns the ingredient of `dish` whose amount `addition` states: "turkey sub with 4 oz turkey". */
function findMeasuredIngredient(
  dish: EverydayFood,
  addition: LinkedMatch,
): EverydayFood | undefined {
  const { food: added, phrase, link } = addition;
  if (!isEverydayFood(added)) return undefined;
  const noun = phrase.split(' ').findLast((word) => !CUT_NOUNS.includes(word)) ?? phrase;
  const isInDishName = splitWords(dish.name).some(
    (word) => word === noun || isInCategory(added, word),
  );
  const { grams } = getPortion(addition, []);
  return dish.ingredients.find((ingredient, index) => {
    const isSame = areInterchangeable(ingredient.food, added);
    if (isSame && (link === 'contents' || !addition.quantity)) return true;
    const hasNoun = splitWords(ingredient.food.name).includes(noun);
    const isMain = isInDishName ? isSame || hasNoun : isSame && index === 0;
    return isMain && grams >= ingredient.grams * MIN_INGREDIENT_FRACTION;
  })?.food;
}

/** Returns `dish` including `addition`, or undefined if `addition` remains an item of its own. */
function absorbAddition(dish: LinkedMatch, addition: LinkedMatch): LinkedMatch | undefined {
  const { quantity, phrase, link } = addition;
  if (addition.revision || !isEverydayFood(dish.food) || !isEverydayFood(addition.food))
    return undefined;
  // An omelet has a portion "1 egg", so "omelet with 3 eggs" is sized like "3 egg omelet".
  if (quantity && !quantity.unit && !addition.isExtra && findPortion(dish.food, phrase)) {
    const dishCount = dish.quantity?.count ?? 1;
    const factor = addition.isPerDish ? dishCount : Math.min(dishCount, 1);
    return { ...dish, quantity: { count: quantity.count * factor, unit: phrase } };
  }
  if (quantity && link !== 'on') return undefined;
  const food = substituteIngredient(dish.food, addition.food);
  return food && { ...dish, food };
}

/** Returns `dish` without the ingredient that `addition` weighs separately, if there is one. */
function separateAddition(dish: LinkedMatch, addition: LinkedMatch): LinkedMatch {
  const isWeighed = GRAMS_BY_MASS_UNIT.has(dish.quantity?.unit ?? '');
  const hasAmount = addition.quantity ?? addition.revision;
  if (!hasAmount || addition.isExtra || isWeighed || !isEverydayFood(dish.food)) return dish;
  const ingredient = findMeasuredIngredient(dish.food, addition);
  const food =
    ingredient && removeIngredient(dish.food, ingredient, `${addition.phrase} listed separately`);
  return food ? { ...dish, food } : dish;
}

/** "Latte with skim milk" and "burger on a bun" name an ingredient, which must not count twice. */
export function absorbIngredients([first, ...additions]: LinkedMatch[]): LinkedMatch[] {
  if (!first) return [];
  let dish = first;
  const sides: LinkedMatch[] = [];
  for (const addition of additions) {
    const combined = absorbAddition(dish, addition);
    dish = combined ?? separateAddition(dish, addition);
    if (!combined) sides.push(addition);
  }
  return [dish, ...sides];
}
