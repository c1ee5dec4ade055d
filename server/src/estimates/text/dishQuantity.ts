import { resolveProteinClaims } from './proteinClaims';
import { parseQuantity, type Quantity } from './quantity';
import type { FoodTerm, Term } from './terms';
import { findPortion } from './unitWeights';

/** The diameter of the table's "1 pizza" portions. */
const PIZZA_INCHES = 12;
const FOOTLONG_INCHES = 12;

/** Returns `count` dishes of `inches`, or undefined if a length does not size `dish`. */
function convertLength(count: number, inches: number, dish: FoodTerm): Quantity | undefined {
  if (findPortion(dish.food, 'pizza'))
    return { count: count * (inches / PIZZA_INCHES) ** 2, unit: 'pizza' };
  return inches === FOOTLONG_INCHES ? { count, unit: 'footlong' } : undefined;
}

/** The number in "3 egg omelet" counts eggs, not omelets. */
function countsEggs({ count }: Quantity, terms: Term[], dish: FoodTerm): boolean {
  if (count <= 1 || dish.isPlural || !findPortion(dish.food, 'egg')) return false;
  return terms.some(({ phrase }) => /^egg\b/.test(phrase));
}

/** Returns the quantity of `dish` that a mention's `terms` state, if any. */
export function parseDishQuantity(terms: Term[], dish: FoodTerm): Quantity | undefined {
  const quantity = parseQuantity(resolveProteinClaims(terms, dish.food));
  if (quantity?.unit) return quantity;
  if (quantity && countsEggs(quantity, terms, dish)) return { ...quantity, unit: 'egg' };
  const length = terms.find((term) => term.kind === 'length');
  return (length && convertLength(quantity?.count ?? 1, length.inches, dish)) ?? quantity;
}
