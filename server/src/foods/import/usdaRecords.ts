import { z } from 'zod';
import type { Portion } from '../foodEntry';
import { DEFAULT_SERVING_LABEL, formatProductName, formatServingLabel } from './productText';
import { optionalNumberSchema, textSchema } from './sourceFields';
import type { SourceFood, SourceNutrients } from './sourceFood';

/** The Survey's amount for a respondent who gave none, which makes it the usual portion. */
const UNSPECIFIED_PORTION = 'Quantity not specified';
const PLACEHOLDER_BRAND_PATTERN = /^(not a branded|no brand owner)/i;

const usdaFoodSchema = z.object({
  fdcId: z.coerce.number().int(),
  description: textSchema,
  foodNutrients: z.array(
    z.object({
      nutrient: z.object({ id: z.coerce.number().int() }).nullish(),
      amount: optionalNumberSchema,
    }),
  ),
});

const brandedFoodSchema = usdaFoodSchema.extend({
  gtinUpc: textSchema,
  brandName: textSchema,
  brandOwner: textSchema,
  servingSize: optionalNumberSchema,
  householdServingFullText: textSchema,
});

const surveyFoodSchema = usdaFoodSchema.extend({
  foodCode: optionalNumberSchema,
  foodPortions: z
    .array(
      z.object({
        portionDescription: textSchema,
        gramWeight: z.coerce.number().catch(0),
        sequenceNumber: z.coerce.number().catch(0),
      }),
    )
    .default([]),
});

function readNutrients({ foodNutrients }: z.infer<typeof usdaFoodSchema>): SourceNutrients {
  const amounts = new Map(foodNutrients.map(({ nutrient, amount }) => [nutrient?.id, amount]));
  // Later FoodData Central ids in each line are the same nutrient by another method of analysis.
  return {
    kcal: amounts.get(1008) ?? amounts.get(2048) ?? amounts.get(2047),
    kilojoules: amounts.get(1062),
    proteinG: amounts.get(1003),
    carbsG: amounts.get(1005) ?? amounts.get(1050),
    fatG: amounts.get(1004) ?? amounts.get(1085),
    fiberG: amounts.get(1079) ?? amounts.get(2033),
  };
}

function readSurveyPortions({ foodPortions }: z.infer<typeof surveyFoodSchema>): Portion[] {
  const portions = foodPortions
    .toSorted((first, second) => first.sequenceNumber - second.sequenceNumber)
    .map(({ portionDescription, gramWeight }) => ({
      label: portionDescription,
      grams: gramWeight,
    }));
  const measures = portions.filter(
    ({ label }) => label && label !== UNSPECIFIED_PORTION && !label.startsWith('Guideline amount'),
  );
  const usualGrams = portions.find(({ label }) => label === UNSPECIFIED_PORTION)?.grams;
  if (!usualGrams) return measures;

  const usualPortion = measures.find(({ grams }) => grams === usualGrams) ?? {
    label: DEFAULT_SERVING_LABEL,
    grams: usualGrams,
  };
  return [usualPortion, ...measures.filter((portion) => portion !== usualPortion)];
}

export function parseSurveyRecord(record: unknown): SourceFood | null {
  const { data: food } = surveyFoodSchema.safeParse(record);
  if (!food) return null;
  return {
    source: 'usdaSurvey',
    code: String(food.foodCode ?? food.fdcId),
    revision: food.fdcId,
    name: food.description,
    nutrients: readNutrients(food),
    portions: readSurveyPortions(food),
  };
}

export function parseBrandedRecord(record: unknown): SourceFood | null {
  const { data: food } = brandedFoodSchema.safeParse(record);
  if (!food) return null;
  const brand = food.brandName || food.brandOwner;
  return {
    source: 'usdaBranded',
    code: food.gtinUpc,
    revision: food.fdcId,
    name: formatProductName(food.description, PLACEHOLDER_BRAND_PATTERN.test(brand) ? '' : brand),
    nutrients: readNutrients(food),
    // `servingSize` is always in g or ml, even where `servingSizeUnit` says MG or IU, or is absent.
    portions: food.servingSize
      ? [{ label: formatServingLabel(food.householdServingFullText), grams: food.servingSize }]
      : [],
  };
}
