import type { MatchedMention } from './matchMention';
import type { MatchedFood } from './portionSize';
import { isFraction, parseQuantity, type Quantity } from './quantity';
import { isEverydayFood, removeIngredient } from './recipeEdits';
import { findImpliedTargets, findNamedTarget } from './remarkTargets';
import { isDefinite, isNounTerm, type VerbTerm } from './terms';

/** The edited form of each food that a remark changes. Empty if the remark is ambiguous. */
export type FoodEdits = Map<MatchedFood, MatchedFood>;

const ADDITIVE_PHRASES = ['another', 'extra', 'more'];

function reviseFoods(targets: MatchedFood[], quantity: Quantity, isLeftover: boolean): FoodEdits {
  return new Map(targets.map((food) => [food, { ...food, revision: { quantity, isLeftover } }]));
}

/** Removes `named` from the last of `dishes` whose recipe has it. */
function removeFromDish(named: MatchedFood, dishes: MatchedFood[]): FoodEdits {
  for (const dish of dishes.toReversed()) {
    if (!isEverydayFood(dish.food) || !isEverydayFood(named.food)) continue;
    const food = removeIngredient(dish.food, named.food, `no ${named.phrase}`);
    if (food) return new Map([[dish, { ...dish, food }]]);
  }
  return new Map();
}

/** Reads "left the bun" after a dish, and "left half my burger" as the first mention of one. */
function readUnlistedLeftover(
  named: MatchedFood,
  quantity: Quantity | undefined,
  dishes: MatchedFood[],
): FoodEdits {
  const removal = removeFromDish(named, dishes);
  if (!quantity) return removal;
  if (removal.size > 0 || !isFraction(quantity)) return new Map();
  return new Map([[named, { ...named, quantity: { ...quantity, count: 1 - quantity.count } }]]);
}

/** A plain "ate" refers only to its own course, and not to foods that the same verb listed. */
function selectCandidates(
  remark: MatchedMention,
  verbTerm: VerbTerm,
  earlier: MatchedMention[],
): MatchedFood[] {
  if (verbTerm.verb !== 'ate') return earlier.flatMap(({ matches }) => matches);
  const course = earlier.filter(({ courseIndex }) => courseIndex === remark.courseIndex);
  const continuesList = course.some((mention) => mention.verbTerm?.phrase === verbTerm.phrase);
  return continuesList && !isDefinite(remark.terms) ? [] : course.flatMap(({ matches }) => matches);
}

/** Returns how `remark` edits the `earlier` foods, or undefined if it names a further food. */
export function readRemark(
  remark: MatchedMention,
  verbTerm: VerbTerm,
  earlier: MatchedMention[],
): FoodEdits | undefined {
  const { terms, matches } = remark;
  const { verb } = verbTerm;
  const isLeftover = verb === 'left';
  const quantity = parseQuantity(terms);
  if (verb === 'leftSome') return new Map();
  if (!isLeftover && terms.some(({ phrase }) => ADDITIVE_PHRASES.includes(phrase)))
    return undefined;
  if (!terms.some(isNounTerm)) {
    if (!quantity) return new Map();
    const targets = findImpliedTargets(quantity, verbTerm.phrase, earlier);
    return reviseFoods(targets, quantity, isLeftover);
  }

  const [named] = matches;
  if (!named || matches.length > 1) return isLeftover ? new Map() : undefined;
  const candidates = selectCandidates(remark, verbTerm, earlier);
  const target = findNamedTarget(named, isDefinite(terms), candidates);
  if (!target && isLeftover) return readUnlistedLeftover(named, quantity, candidates);
  if (!target) {
    // "Ate half the bun" describes part of a dish, not a further bun.
    const isIngredient = removeFromDish(named, candidates).size > 0;
    return isIngredient && isDefinite(terms) ? new Map() : undefined;
  }

  if (quantity) return reviseFoods([target], quantity, isLeftover);
  if (isLeftover) return reviseFoods([target], { count: 0 }, false);
  // "Only ate the burger" does not say which of the other foods were part of it.
  return verb === 'ateOnly' ? new Map() : new Map([[target, target]]);
}
