import type { Portion } from '../../foods/foodEntry';
import { formatLabel, getPortion, type MatchedFood } from './portionSize';
import { isFraction, type Quantity } from './quantity';
import { parsePortion } from './unitWeights';

/** A bare count has the unit and size that were served: "3 large slices, ate 2". */
function weighQuantity(match: MatchedFood, quantity: Quantity): Portion {
  const { count, unit } = quantity;
  return getPortion(
    { ...match, isPlural: false, quantity: unit ? quantity : { ...match.quantity, count } },
    [],
  );
}

function scalePortion(match: MatchedFood, served: Portion, factor: number): Portion {
  const { unit, unitGrams } = parsePortion(served);
  const grams = served.grams * factor;
  const labelUnit = match.quantity?.unit ?? unit;
  return { grams, label: formatLabel(grams / unitGrams, undefined, labelUnit) };
}

/** Returns the part of `served` that was eaten, according to `match.revision`. */
export function getEatenPortion(match: MatchedFood, served: Portion): Portion {
  if (!match.revision || served.grams === 0) return served;
  const { quantity, isLeftover } = match.revision;
  if (isFraction(quantity))
    return scalePortion(match, served, isLeftover ? 1 - quantity.count : quantity.count);

  const stated = weighQuantity(match, quantity);
  if (!isLeftover) return stated;
  return scalePortion(match, served, Math.max(0, 1 - stated.grams / served.grams));
}
