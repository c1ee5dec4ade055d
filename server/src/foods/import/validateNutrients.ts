import { KJ_PER_KCAL } from '@weektide/core/units/energy';
import { isInRange, type NumberRange } from '@weektide/core/records/limits';
import { roundToDecimals } from '@weektide/core/units/decimal';
import type { NutrientsPer100G } from '../foodEntry';
import type { SkipReason, SourceNutrients } from './sourceFood';

/** Pure fat has 900 kcal in 100 g. The margins allow for values scaled up from a rounded label. */
const KCAL_RANGE: NumberRange = { min: 0, max: 950 };
const GRAMS_RANGE: NumberRange = { min: 0, max: 105 };

/**
 * Returns the stated kcal, or the stated kJ in kcal if that alone is given or agrees with the
 * macronutrients. Contributors often type a serving's energy, or kJ, in the kcal field.
 */
function chooseKcal(
  { kcal, kilojoules }: SourceNutrients,
  macronutrientKcal: number,
): number | undefined {
  if (kilojoules === undefined) return kcal;
  const convertedKcal = kilojoules / KJ_PER_KCAL;
  if (kcal === undefined) return convertedKcal;

  const toleranceKcal = 10 + 0.1 * macronutrientKcal;
  const isKcalContradicted =
    Math.abs(convertedKcal - macronutrientKcal) <= toleranceKcal &&
    Math.abs(kcal - macronutrientKcal) > 3 * toleranceKcal;
  return isKcalContradicted ? convertedKcal : kcal;
}

export function validateNutrients(nutrients: SourceNutrients): NutrientsPer100G | SkipReason {
  const { proteinG, carbsG, fatG, fiberG } = nutrients;
  if (proteinG === undefined || carbsG === undefined || fatG === undefined) {
    return 'missing energy or macronutrient';
  }
  const kcal = chooseKcal(nutrients, 4 * proteinG + 4 * carbsG + 9 * fatG);
  if (kcal === undefined) return 'missing energy or macronutrient';

  const isPossible =
    isInRange(kcal, KCAL_RANGE) &&
    [proteinG, carbsG, fatG, proteinG + carbsG + fatG].every((grams) =>
      isInRange(grams, GRAMS_RANGE),
    );
  if (!isPossible) return 'impossible values';

  const isFiberKnown = fiberG !== undefined && isInRange(fiberG, GRAMS_RANGE);
  // Rounding also keeps values such as 1e-50 from underflowing PostgreSQL's `real`.
  return {
    kcal: roundToDecimals(kcal, 3),
    proteinG: roundToDecimals(proteinG, 3),
    carbsG: roundToDecimals(carbsG, 3),
    fatG: roundToDecimals(fatG, 3),
    fiberG: isFiberKnown ? roundToDecimals(fiberG, 3) : null,
  };
}
