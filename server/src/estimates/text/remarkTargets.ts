import { splitWords } from '../../foods/bundled/tokens';
import type { MatchedMention } from './matchMention';
import type { MatchedFood } from './portionSize';
import { isFraction, type Quantity } from './quantity';
import { EXACT_UNITS } from './units';
import { findPortion, isDrink } from './unitWeights';

/** "Ate half" spares the drinks and "drank half" the rest, unless `foods` holds nothing else. */
function selectByVerb(foods: MatchedFood[], verbPhrase: string): MatchedFood[] {
  const isDrinking = /\bdrank\b/.test(verbPhrase);
  if (!isDrinking && !/\b(ate|eat|eaten)\b/.test(verbPhrase)) return foods;
  const selected = foods.filter(({ food }) => isDrink(food) === isDrinking);
  return selected.length > 0 ? selected : foods;
}

/** Whether `quantity` can be a part of `served`: 6 of "10 nuggets", or 2 slices of "pizza". */
function canBePartOf(quantity: Quantity, served: MatchedFood): boolean {
  const { count, unit } = quantity;
  if (unit) return served.quantity?.unit === unit || findPortion(served.food, unit) !== undefined;
  if (!served.quantity || EXACT_UNITS.has(served.quantity.unit ?? '')) return false;
  return count <= served.quantity.count;
}

/**
 * Returns the foods that `quantity` measures in a remark that names none. A fraction covers the
 * last course. Any other quantity must fit exactly one of its foods.
 */
export function findImpliedTargets(
  quantity: Quantity,
  verbPhrase: string,
  earlierMentions: MatchedMention[],
): MatchedFood[] {
  const last = earlierMentions.findLast(
    ({ matches, unmatched }) => matches.length + unmatched.length > 0,
  );
  const course = earlierMentions.filter(({ courseIndex }) => courseIndex === last?.courseIndex);
  const courseFoods = course.flatMap(({ matches }) => matches).filter(({ revision }) => !revision);
  const foods = selectByVerb(courseFoods, verbPhrase);
  if (isFraction(quantity)) return foods;

  const isOnlyFood = foods.length === 1 && course.every(({ unmatched }) => unmatched.length === 0);
  const targets = foods.filter(
    (food) => canBePartOf(quantity, food) || (isOnlyFood && (quantity.unit || !food.quantity)),
  );
  return targets.length === 1 ? targets : [];
}

/** Returns the one of `foods` that `named` refers to. "The burger" can be a cheeseburger. */
export function findNamedTarget(
  named: MatchedFood,
  isDefinite: boolean,
  foods: MatchedFood[],
): MatchedFood | undefined {
  const hasWord = ({ food, phrase }: MatchedFood): boolean =>
    splitWords(`${phrase} ${food.name}`).includes(named.phrase) ||
    findPortion(food, named.phrase) !== undefined;
  return (
    foods.findLast(({ food }) => food.name === named.food.name) ??
    foods.findLast(({ phrase }) => ` ${phrase}`.endsWith(` ${named.phrase}`)) ??
    (isDefinite ? foods.findLast(hasWord) : undefined)
  );
}
