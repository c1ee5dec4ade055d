import { normalizeBarcode } from '@weektide/core/food/barcode';
import { scaleNutrients } from '@weektide/core/nutrition/nutrients';
import { nutrientsSchema } from '@weektide/core/records/food';
import { roundToDecimals } from '@weektide/core/units/decimal';
import type { FoodRow } from '../../db/schema/foods';
import type { NutrientsPer100G, Portion } from '../foodEntry';
import { buildSearchTerms } from '../searchTerms';
import { cleanText } from './productText';
import type { SkipReason, SourceFood } from './sourceFood';
import { validateNutrients } from './validateNutrients';

const MAX_PORTION_G = 5000;
const SHORTEST_BARCODE_LENGTH = 8;

/** A portion whose nutrients exceed the limits of a meal could not be logged. */
function isLoggablePortion({ grams }: Portion, per100G: NutrientsPer100G): boolean {
  return (
    grams > 0 &&
    grams <= MAX_PORTION_G &&
    nutrientsSchema.safeParse(scaleNutrients(per100G, grams / 100)).success
  );
}

export function buildFoodRow(food: SourceFood): FoodRow | SkipReason {
  // Padding restores the leading zeros of a barcode that was once stored as a number.
  const code =
    food.source === 'usdaSurvey'
      ? food.code
      : normalizeBarcode(food.code.padStart(SHORTEST_BARCODE_LENGTH, '0'));
  if (!code) return 'invalid barcode';

  const per100G = validateNutrients(food.nutrients);
  if (typeof per100G === 'string') return per100G;

  const name = cleanText(food.name);
  return {
    code,
    source: food.source,
    revision: food.revision,
    name: name || 'Unnamed product',
    ...per100G,
    portions: food.portions
      .map(({ label, grams }) => ({ label: cleanText(label), grams: roundToDecimals(grams, 2) }))
      .filter((portion) => isLoggablePortion(portion, per100G)),
    scanCount: food.scanCount ?? 0,
    searchTerms: buildSearchTerms(name),
  };
}
