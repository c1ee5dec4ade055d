import type { NameIndex } from '../../foods/bundled/nameIndex';
import type { EverydayFood } from '../../foods/bundled/recipe';
import { splitPhrases, splitWords } from '../../foods/bundled/tokens';
import { parseQuantity, type Quantity } from './quantity';
import { isDefinite, type Term } from './terms';
import { isDrink } from './unitWeights';

const SUGAR_FREE_PHRASES = splitPhrases(
  'sugar free, zero sugar, no added sugar, no sugar added, zero, diet',
);
const WHOLE_PHRASES = ['whole', 'entire'];
const PREFIX_BY_FRACTION = new Map([
  [1 / 2, 'half'],
  [1 / 4, 'quarter'],
]);

/** Returns the row whose name is `prefix` followed by any name of `food`. */
function findPrefixedFood(
  prefix: string,
  food: EverydayFood,
  { foodsByPhrase }: NameIndex,
): EverydayFood | undefined {
  return [food.name, ...food.aliases]
    .map((name) => foodsByPhrase.get(splitWords(`${prefix} ${name}`).join(' ')))
    .find(Boolean);
}

/** Returns the sugar-free form of the drink `food`, if a mention's `terms` ask for it. */
export function findSugarFreeDrink(
  food: EverydayFood,
  terms: Term[],
  names: NameIndex,
): EverydayFood | undefined {
  const isSugarFree = terms.some(({ kind, phrase }) =>
    kind === 'exclusion' ? phrase === 'sugar' : SUGAR_FREE_PHRASES.includes(phrase),
  );
  if (!isSugarFree || !isDrink(food)) return undefined;
  return findPrefixedFood('sugar free', food, names) ?? findPrefixedFood('diet', food, names);
}

/** Returns the cut that `terms` name: "1/4 chicken" and "whole chicken" are not shares of a serving. */
export function findCut(
  food: EverydayFood,
  terms: Term[],
  names: NameIndex,
): { food: EverydayFood; quantity?: Quantity } | undefined {
  const quantity = parseQuantity(terms);
  if (!quantity || quantity.unit || isDefinite(terms)) return undefined;
  const prefix = PREFIX_BY_FRACTION.get(quantity.count);
  const cut = prefix && findPrefixedFood(prefix, food, names);
  if (cut) return { food: cut };

  const isWhole = terms.some(({ phrase }) => WHOLE_PHRASES.includes(phrase));
  const half = isWhole && findPrefixedFood('half', food, names);
  return half ? { food: half, quantity: { ...quantity, count: quantity.count * 2 } } : undefined;
}
