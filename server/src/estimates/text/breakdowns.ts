import type { NameIndex } from '../../foods/bundled/nameIndex';
import { fillDish } from './dishVarieties';
import { hasDefaultFilling, hasVarieties, isFilling, isMainFilling, isSideDish } from './dishWords';
import type { MatchedMention } from './matchMention';
import { markUnmatched } from './remarks';
import { MEASURE_UNITS } from './units';

/** Returns the 2 of "2 chicken", or 0 if `mention` is not a bare count of fillings. */
function getFillingCount({ matches, link }: MatchedMention): number {
  const areFillings = matches.every(
    ({ phrase, isPlural }) => isFilling(phrase) && !isSideDish(phrase) && !isPlural,
  );
  const quantity = matches.find((match) => match.quantity)?.quantity;
  return areFillings && link !== 'with' && quantity && !quantity.unit ? quantity.count : 0;
}

/** Applies the breakdown that follows the first of `mentions`, if there is one. */
function resolveFirstBreakdown(
  text: string,
  mentions: MatchedMention[],
  names: NameIndex,
): MatchedMention[] {
  const [first, ...later] = mentions;
  const dish = first?.matches.at(-1);
  if (!first || !dish?.quantity || !hasVarieties(dish.phrase)) return mentions;
  const { quantity } = dish;
  if (quantity.count < 2 || MEASURE_UNITS.has(quantity.unit ?? '')) return mentions;

  const endIndex = later.findIndex(
    (mention) => mention.courseIndex !== first.courseIndex || getFillingCount(mention) < 1,
  );
  const parts = endIndex < 0 ? later : later.slice(0, endIndex);
  const rest = later.slice(parts.length);
  // "2 burgers, 1 steak" and "2 wraps, 1 egg, 1 tomato" are as likely lists.
  if (parts.length < 2 && !hasDefaultFilling(dish.phrase)) return mentions;
  const fillings = parts.flatMap(({ matches }) => matches);
  if (!fillings.some(({ phrase }) => isMainFilling(phrase))) return mentions;

  const totalCount = parts.reduce((total, part) => total + getFillingCount(part), 0);
  if (totalCount > quantity.count) return mentions;
  // After "ate 1", it is unknown which of the varieties was eaten.
  if (totalCount !== quantity.count || dish.revision)
    return [first, ...parts.map((part) => markUnmatched(text, part)), ...rest];

  const varieties = parts.map((part): MatchedMention => {
    const share = {
      ...dish,
      isPlural: false,
      quantity: { ...quantity, count: getFillingCount(part) },
    };
    return { ...part, link: 'comma', matches: [fillDish(share, part.matches, names)] };
  });
  return [{ ...first, matches: first.matches.slice(0, -1) }, ...varieties, ...rest];
}

/**
 * Reads "2 tacos, 1 chicken 1 beef" as a chicken taco and a beef taco. Parts that do not add up to
 * the count are reported as unmatched.
 */
export function resolveBreakdowns(
  text: string,
  mentions: MatchedMention[],
  names: NameIndex,
): MatchedMention[] {
  const [first, ...later] = resolveFirstBreakdown(text, mentions, names);
  return first ? [first, ...resolveBreakdowns(text, later, names)] : [];
}
