import { roundToDecimals } from '@weektide/core/units/decimal';
import pluralize from 'pluralize';
import { tokenizeText } from '../../foods/bundled/tokens';
import type { FoodEntry, Portion } from '../../foods/foodEntry';
import type { Quantity } from './quantity';
import { EXACT_UNITS, FACTOR_BY_SIZE, MEASURE_UNITS } from './units';
import {
  findPiecePortion,
  findPortion,
  getUnitGrams,
  getUsualPortion,
  isDrink,
} from './unitWeights';

export interface MatchedFood {
  food: FoodEntry;
  /** The normalized words that name the food in the description. */
  phrase: string;
  /** Whether the description names the food in the plural. */
  isPlural: boolean;
  quantity?: Quantity;
  /** How much of the serving a later remark says was eaten or left. */
  revision?: { quantity: Quantity; isLeftover: boolean };
}

const UNINFLECTED_UNITS = new Set([...EXACT_UNITS, ...FACTOR_BY_SIZE.keys(), 'tsp', 'tbsp']);
const IMPLIED_PLURAL_COUNT = 2;

export function formatLabel(count: number, size: string | undefined, unit: string): string {
  const noun = count > 1 && !UNINFLECTED_UNITS.has(unit) ? pluralize(unit) : unit;
  return [String(roundToDecimals(count, 2)), size, noun === 'kj' ? 'kJ' : noun]
    .filter(Boolean)
    .join(' ');
}

/** Returns what a bare count counts: pieces in "3 falafel", servings in "half my fries". */
function inferUnit({ food, isPlural }: MatchedFood, count: number): string {
  if (isPlural && count <= 1) return 'serving';
  const headNoun = tokenizeText(food.name.replace(/ \(.*/, '')).at(-1);
  if (headNoun && findPortion(food, headNoun.word)) return headNoun.word;
  if (count < 1) return 'serving';
  // "A strawberry" is one berry, but "an orange chicken" is not one piece of it.
  const isMeasured = MEASURE_UNITS.has(getUsualPortion(food).unit);
  if (count === 1 && isMeasured && !headNoun?.isPlural) return 'serving';
  return findPiecePortion(food)?.unit ?? 'serving';
}

/** A drink's ounces are fluid. */
function disambiguateUnit(food: FoodEntry, unit: string): string {
  return unit === 'oz' && isDrink(food) ? 'fl oz' : unit;
}

function getStatedPortion(match: MatchedFood, quantity: Quantity): Portion {
  const { food } = match;
  const { count, size } = quantity;
  const sizedPortion = size && !quantity.unit && findPortion(food, size);
  if (sizedPortion)
    return { label: formatLabel(count, undefined, size), grams: count * sizedPortion.unitGrams };

  const unit = quantity.unit ? disambiguateUnit(food, quantity.unit) : inferUnit(match, count);
  if (unit === 'serving' && count === 1 && !size) return getUsualPortion(food);
  const scalingSize = EXACT_UNITS.has(unit) ? undefined : size;
  const factor = FACTOR_BY_SIZE.get(scalingSize ?? 'medium') ?? 1;
  return {
    label: formatLabel(count, scalingSize, unit),
    grams: count * factor * getUnitGrams(food, unit),
  };
}

/**
 * Returns the amount served. Without a stated quantity, that is the food's portion in the first of
 * `contextUnits` that it has, or else its usual portion.
 */
export function getPortion(match: MatchedFood, contextUnits: string[]): Portion {
  const { food, quantity, isPlural } = match;
  if (quantity) return getStatedPortion(match, quantity);

  const contextPortion = contextUnits.map((unit) => findPortion(food, unit)).find(Boolean);
  if (contextPortion) return contextPortion;

  const usual = getUsualPortion(food);
  const isOnePiece = !MEASURE_UNITS.has(usual.unit) && usual.grams === usual.unitGrams;
  const impliesSeveral = isPlural && isOnePiece && !food.name.endsWith('s');
  return impliesSeveral
    ? getStatedPortion(match, { count: IMPLIED_PLURAL_COUNT, unit: usual.unit })
    : usual;
}
