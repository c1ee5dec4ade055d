import type { NameIndex } from '../../foods/bundled/nameIndex';
import { mixNutrients, sumGrams, type EverydayFood } from '../../foods/bundled/recipe';
import { capitalizeText } from './capitalizeText';
import {
  BASE_BY_FILLED_DISH,
  isBrandedFood,
  isFilledDish,
  isFilling,
  isFlavor,
  isFlavoredFood,
  isMixedDish,
} from './dishWords';
import { isInCategory } from './recipeEdits';
import type { FoodTerm, Term } from './terms';
import { getUsualPortion } from './unitWeights';

export type NamedFood = Pick<FoodTerm, 'food' | 'phrase'>;

const MAX_FILLING_GRAMS = 85;
const MAX_FILLING_TO_BASE_RATIO = 1.5;

function joinPhrases(terms: Pick<Term, 'phrase'>[], separator: string): string {
  return terms.map(({ phrase }) => phrase).join(separator);
}

/** Drops the "and" of "chicken and avocado wrap", which joins two fillings of one dish. */
export function joinFillings(terms: Term[]): Term[] {
  return terms.filter((term, index) => {
    const previous = terms[index - 1];
    if (term.phrase !== 'and' || !previous || previous.isPlural || !isFilling(previous.phrase))
      return true;
    // A measured food is an item of its own: "4 oz chicken and lentil soup".
    if (terms[index - 2]?.kind === 'unit') return true;
    const endIndex = terms.findIndex(
      ({ kind }, laterIndex) => laterIndex > index && kind !== 'food',
    );
    const dish = joinPhrases(terms.slice(index + 1, endIndex < 0 ? undefined : endIndex), ' ');
    return !(dish.includes(' ') && (isFilledDish(dish) || isMixedDish(dish)));
  });
}

function buildFilledDish(fillings: NamedFood[], dish: NamedFood, base: EverydayFood): EverydayFood {
  const baseGrams = getUsualPortion(base).grams;
  const maxGrams = Math.min(MAX_FILLING_GRAMS, baseGrams * MAX_FILLING_TO_BASE_RATIO);
  const ingredients = [
    ...(base === dish.food && base.ingredients.length > 0
      ? base.ingredients
      : [{ food: base, grams: baseGrams }]),
    ...fillings.map(({ food }) => ({
      food,
      grams: Math.min(getUsualPortion(food).grams, maxGrams),
    })),
  ];
  return {
    ...dish.food,
    name: `${capitalizeText(dish.phrase)} (${joinPhrases(fillings, ', ')})`,
    portions: [{ label: `1 ${dish.phrase.split(' ').at(-1)}`, grams: sumGrams(ingredients) }],
    per100G: mixNutrients(ingredients),
    ingredients,
  };
}

/** Whether `head` only says what kind of food `brand` is: "Huel shake", "skyr yogurt". */
function isCategoryOf(head: FoodTerm, brand: FoodTerm): boolean {
  const noun = head.phrase.split(' ').at(-1) ?? '';
  return isBrandedFood(noun) && isInCategory(brand.food, noun) && !brand.phrase.endsWith(noun);
}

/** Returns the one food that `modifiers` and `head` name together, if they are not just a list. */
export function buildCompound(
  modifiers: NamedFood[],
  head: NamedFood,
  { foodsByPhrase, findByWords }: NameIndex,
): EverydayFood | undefined {
  const phrases = modifiers.map(({ phrase }) => phrase);
  const [firstPhrase = ''] = phrases;
  const tableFood = findByWords([...phrases, head.phrase].flatMap((phrase) => phrase.split(' ')));
  if (tableFood) return tableFood;

  const base = foodsByPhrase.get(BASE_BY_FILLED_DISH.get(head.phrase) ?? '');
  if (base) return buildFilledDish(modifiers, head, base);
  if (isFilledDish(head.phrase) && !isMixedDish(head.phrase) && isFilling(firstPhrase))
    return buildFilledDish(modifiers, head, head.food);

  const isVariety =
    (isMixedDish(head.phrase) && isFilling(firstPhrase)) ||
    (isFlavoredFood(head.phrase) && phrases.every(isFlavor));
  if (!isVariety) return undefined;
  const closestFood = foodsByPhrase.get(`${firstPhrase} ${head.phrase}`) ?? head.food;
  return { ...closestFood, name: `${closestFood.name} (${phrases.join(', ')})` };
}

/** Combines "salmon sandwich" or "mango yogurt". A plural is no modifier: "eggs yogurt" is a list. */
export function combineFoods(foodTerms: FoodTerm[], names: NameIndex): FoodTerm[] {
  const [first] = foodTerms;
  const head = foodTerms.at(-1);
  const hasOnlyFlavors = foodTerms.slice(1, -1).every(({ phrase }) => isFlavor(phrase));
  if (first && head && first !== head && hasOnlyFlavors && isCategoryOf(head, first))
    return [{ ...head, food: first.food, phrase: joinPhrases(foodTerms, ' ') }];

  const modifierIndex = foodTerms.slice(0, -1).findLastIndex(({ isPlural }) => isPlural) + 1;
  const modifiers = foodTerms.slice(modifierIndex, -1);
  const food = head && modifiers.length > 0 && buildCompound(modifiers, head, names);
  if (!food) return foodTerms;
  const phrase = joinPhrases([...modifiers, head], ' ');
  return [...foodTerms.slice(0, modifierIndex), { ...head, food, phrase }];
}
