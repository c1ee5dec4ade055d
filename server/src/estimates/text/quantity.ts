import type { Term } from './terms';
import { GRAMS_BY_MASS_UNIT } from './units';

export interface Quantity {
  count: number;
  unit?: string;
  size?: string;
}

/** Adjacent numbers multiply ("half a dozen", "2 x 100 g"). Any other number starts a new quantity. */
function readQuantities(terms: Term[]): Quantity[] {
  const quantities: Quantity[] = [];
  for (const [index, term] of terms.entries()) {
    const quantity = quantities.at(-1);
    if (term.kind === 'number') {
      if (quantity && terms[index - 1]?.kind === 'number') quantity.count *= term.value;
      else quantities.push({ count: term.value });
    } else if (term.kind === 'addend' && quantity) {
      quantity.count += term.value;
    } else if (term.kind === 'unit') {
      if (quantity) quantity.unit ??= term.unit;
      // "slice of bread" is one slice, but "apple slices" states no count.
      else if (!term.isPlural) quantities.push({ count: 1, unit: term.unit });
    }
  }
  return quantities;
}

/** Returns the quantity that a mention's `terms` state, if any. A weight overrides other units. */
export function parseQuantity(terms: Term[]): Quantity | undefined {
  const size = terms.find(({ kind }) => kind === 'size')?.phrase;
  const quantities = readQuantities(
    terms.filter(({ kind }) => kind !== 'size' && kind !== 'length'),
  );
  const primary =
    quantities.find(({ unit }) => unit && GRAMS_BY_MASS_UNIT.has(unit)) ??
    quantities.find(({ unit }) => unit) ??
    quantities[0];
  if (!primary) return size ? { count: 1, size } : undefined;

  // A bare number multiplies in "100 g yogurt x2" and "2 thighs, 80 g each", but not in "2 eggs (100 g)".
  const isPerPiece = terms.some(({ kind }) => kind === 'each');
  const count = quantities
    .slice(isPerPiece ? 0 : quantities.indexOf(primary))
    .filter((quantity) => quantity === primary || isPerPiece || !quantity.unit)
    .reduce((product, quantity) => product * quantity.count, 1);
  return { count, unit: primary.unit, size };
}

/** Whether `quantity` is a share of a food, such as "half", rather than an amount of it. */
export function isFraction({ count, unit }: Quantity): boolean {
  return count < 1 && !unit;
}
