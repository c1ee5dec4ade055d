import type { Nutrients } from '../records/food';
import { roundToDecimals } from '../units/decimal';

export type GramNutrient = Exclude<keyof Nutrients, 'kcal'>;

function buildNutrients(
  kcal: number,
  getGrams: (nutrient: GramNutrient) => number | null,
): Required<Nutrients> {
  const getRoundedGrams = (nutrient: GramNutrient): number | null => {
    const grams = getGrams(nutrient);
    return grams === null ? null : roundToDecimals(grams, 1);
  };
  return {
    kcal: Math.round(kcal),
    proteinG: getRoundedGrams('proteinG'),
    carbsG: getRoundedGrams('carbsG'),
    fatG: getRoundedGrams('fatG'),
    fiberG: getRoundedGrams('fiberG'),
  };
}

/** A total is null only if the nutrient is unknown in every one of `entries`. */
export function sumNutrients(entries: Nutrients[]): Required<Nutrients> {
  const kcal = entries.reduce((total, entry) => total + entry.kcal, 0);
  return buildNutrients(kcal, (nutrient) => {
    const knownGrams = entries.flatMap((entry) => entry[nutrient] ?? []);
    return knownGrams.length === 0 ? null : knownGrams.reduce((total, grams) => total + grams);
  });
}

export function scaleNutrients(nutrients: Nutrients, factor: number): Required<Nutrients> {
  return buildNutrients(nutrients.kcal * factor, (nutrient) => {
    const grams = nutrients[nutrient] ?? null;
    return grams === null ? null : grams * factor;
  });
}
