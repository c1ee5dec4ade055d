import { KJ_PER_KCAL } from '@weektide/core/units/energy';
import { numericQuantity } from 'numeric-quantity';
import { splitWords } from '../../foods/bundled/tokens';
import type { FoodEntry, Portion } from '../../foods/foodEntry';
import {
  GRAMS_BY_INFORMAL_UNIT,
  GRAMS_BY_MASS_UNIT,
  MEASURE_UNITS,
  ML_BY_INFORMAL_UNIT,
  ML_BY_VOLUME_UNIT,
  PORTION_COUNT_BY_UNIT,
} from './units';

/** A portion with its label parsed: "2 slices" of 60 g has the `unit` "slice" and `unitGrams` 30. */
export interface ParsedPortion extends Portion {
  unit: string;
  unitGrams: number;
}

const DEFAULT_PORTION: Portion = { label: '100 g', grams: 100 };
const DEFAULT_GRAMS_PER_ML = 1;

export function parsePortion(portion: Portion): ParsedPortion {
  const [numeral = '', word = 'serving'] = splitWords(portion.label);
  const count = numericQuantity(numeral);
  if (!(count > 0)) return { ...portion, unit: 'serving', unitGrams: portion.grams };
  return { ...portion, unit: word === 'fl' ? 'fl oz' : word, unitGrams: portion.grams / count };
}

export function getUsualPortion(food: FoodEntry): ParsedPortion {
  return parsePortion(food.portions[0] ?? DEFAULT_PORTION);
}

export function findPortion(food: FoodEntry, unit: string): ParsedPortion | undefined {
  return food.portions.map(parsePortion).find((portion) => portion.unit === unit);
}

export function isDrink(food: FoodEntry): boolean {
  return findPortion(food, 'fl oz') !== undefined;
}

/** Returns the first portion that is counted, such as "1 slice", rather than measured. */
export function findPiecePortion(food: FoodEntry): ParsedPortion | undefined {
  if (isDrink(food)) return undefined;
  return food.portions.map(parsePortion).find(({ unit }) => !MEASURE_UNITS.has(unit));
}

function getGramsPerMl(food: FoodEntry): number {
  for (const { unit, unitGrams } of food.portions.map(parsePortion)) {
    const ml = ML_BY_VOLUME_UNIT.get(unit);
    if (ml) return unitGrams / ml;
  }
  return DEFAULT_GRAMS_PER_ML;
}

/** Returns the weight of one `unit` of `food`. */
export function getUnitGrams(food: FoodEntry, unit: string): number {
  if (unit === 'kcal') return 100 / food.per100G.kcal;
  if (unit === 'kj') return 100 / (food.per100G.kcal * KJ_PER_KCAL);
  if (unit === 'g protein') return 100 / food.per100G.proteinG;

  const grams =
    GRAMS_BY_MASS_UNIT.get(unit) ??
    findPortion(food, unit)?.unitGrams ??
    GRAMS_BY_INFORMAL_UNIT.get(unit);
  if (grams) return grams;

  const ml = ML_BY_VOLUME_UNIT.get(unit) ?? ML_BY_INFORMAL_UNIT.get(unit);
  if (ml) return ml * getGramsPerMl(food);

  const portionCount = PORTION_COUNT_BY_UNIT.get(unit);
  if (portionCount) return portionCount * getUsualPortion(food).grams;

  return findPiecePortion(food)?.unitGrams ?? getUsualPortion(food).grams;
}
