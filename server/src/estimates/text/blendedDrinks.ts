import { splitPhrases } from '../../foods/bundled/tokens';
import type { LinkedMatch } from './dishContents';
import { endsWithAny, isFlavor } from './dishWords';
import type { MatchedFood } from './portionSize';
import { isFraction } from './quantity';
import { addNote, isEverydayFood } from './recipeEdits';

const BLENDED_DRINKS = splitPhrases('shake, smoothie');
const LIQUIDS = splitPhrases('juice, kefir, milk, water, yogurt');
/** The table's drink already accounts for these, as it does for a liquid. */
const BASE_INGREDIENTS = splitPhrases(`
  apple, banana, beet, berry, blackberry, blueberry, carrot, celery, cherry, chocolate, cucumber,
  fruit, ice, ice cream, kale, kiwi, mango, orange, peach, pineapple, raspberry, spinach,
  strawberry`);
const ADD_INS = splitPhrases(`
  avocado, butter, chia, cocoa, collagen, cottage cheese, date, flax, flaxseed, oats, powder,
  protein, seed, weet-bix, weetabix, whey`);

function isLiquid({ phrase }: MatchedFood): boolean {
  return endsWithAny(phrase, LIQUIDS);
}

/** Whether `food` is a smoothie or plain "shake" with no recipe in which to substitute contents. */
export function isBlendedDrink({ food, phrase }: Pick<MatchedFood, 'food' | 'phrase'>): boolean {
  const isBlended = BLENDED_DRINKS.includes(phrase) || phrase.endsWith(' smoothie');
  return isBlended && isEverydayFood(food) && food.ingredients.length === 0;
}

export function isBlendable(phrase: string): boolean {
  return isFlavor(phrase) || endsWithAny(phrase, [...LIQUIDS, ...BASE_INGREDIENTS, ...ADD_INS]);
}

/** Whether `contents` are all of `drink`. They are not if its name or size implies more. */
function isCompleteRecipe(drink: LinkedMatch, contents: LinkedMatch[]): boolean {
  const { count = 1, unit, size } = drink.quantity ?? {};
  if (count !== 1 || unit || size || !BLENDED_DRINKS.includes(drink.phrase)) return false;
  if (drink.revision && !isFraction(drink.revision.quantity)) return false;
  return (
    contents.length > 1 && (contents.some(isLiquid) || contents.every(({ quantity }) => quantity))
  );
}

/**
 * Counts "smoothie with banana and milk" as its contents, and "smoothie with mango" as one drink.
 * An add-in such as protein powder counts either way.
 */
export function blendContents(drink: LinkedMatch, additions: LinkedMatch[]): LinkedMatch[] {
  const contents = additions.filter(({ link }) => link === 'contents');
  if (isCompleteRecipe(drink, contents))
    return additions.map((match) =>
      contents.includes(match) ? { revision: drink.revision, ...match } : match,
    );

  const absorbed = contents.filter(
    (match) => isLiquid(match) || endsWithAny(match.phrase, BASE_INGREDIENTS),
  );
  // One measured food is served beside the drink: "smoothie with an apple".
  const isSide = contents.length === 1 && contents.some(({ quantity }) => quantity);
  if (isSide || absorbed.length === 0) return [drink, ...additions];
  const name = addNote(drink.food.name, absorbed.map(({ phrase }) => phrase).join(', '));
  const otherAdditions = additions.filter((match) => !absorbed.includes(match));
  return [{ ...drink, food: { ...drink.food, name } }, ...otherAdditions];
}
