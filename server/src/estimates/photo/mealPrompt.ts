import { z } from 'zod';

const MAX_FOOD_COUNT = 15;
const MAX_FOOD_NAME_LENGTH = 80;
const MAX_FOOD_GRAMS = 2000;
/** The energy of pure fat. */
const MAX_KCAL_PER_G = 9;
const ROUNDING_TOLERANCE_G = 2;
/** Fiber and sugar alcohols put real energy below the 4-4-9 sum, but not below this share of it. */
const MIN_MACRO_ENERGY_FRACTION = 0.4;
const ROUNDING_TOLERANCE_KCAL = 10;

const detectedFoodSchema = z.object({
  name: z.string().trim().min(1).max(MAX_FOOD_NAME_LENGTH),
  grams: z.number().min(0).max(MAX_FOOD_GRAMS),
  kcal: z.number().min(0),
  proteinG: z.number().min(0),
  carbsG: z.number().min(0),
  fatG: z.number().min(0),
});
export type DetectedFood = z.infer<typeof detectedFoodSchema>;

/** Energy may exceed that of the macros, because alcohol is not one of them. */
function isPhysicallyPossible({ grams, kcal, proteinG, carbsG, fatG }: DetectedFood): boolean {
  const maxGrams = grams + ROUNDING_TOLERANCE_G;
  const macroKcal = 4 * proteinG + 4 * carbsG + 9 * fatG;
  return (
    proteinG + carbsG + fatG <= maxGrams &&
    kcal <= maxGrams * MAX_KCAL_PER_G &&
    kcal + ROUNDING_TOLERANCE_KCAL >= macroKcal * MIN_MACRO_ENERGY_FRACTION
  );
}

export const detectedMealSchema = z.object({
  foods: z.array(detectedFoodSchema.refine(isPhysicallyPossible)).max(MAX_FOOD_COUNT),
});

/** Describes `detectedMealSchema`, because llama.cpp enforces a schema without showing it to the model. */
const INSTRUCTIONS = `List each food and drink in this photo of a meal, ${MAX_FOOD_COUNT} at most, main food first.
Answer only with JSON in this form:
{"foods":[{"name":string,"grams":number,"kcal":number,"proteinG":number,"carbsG":number,"fatG":number}]}
- name: a short, common English name for the food as it is served.
- grams: the edible weight of the portion.
- kcal, proteinG, carbsG, fatG: the energy and the grams of each nutrient in that portion, not per 100 g.
If the photo shows no food or drink, answer {"foods":[]}.`;

export function buildMealPrompt(hint?: string): string {
  if (!hint) return INSTRUCTIONS;
  return `${INSTRUCTIONS}
The user added this note. Use it to identify the foods and to count only the amount eaten: ${JSON.stringify(hint)}`;
}
