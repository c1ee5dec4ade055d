import { z } from 'zod';
import { buildRangeSchema, calendarDateSchema, nameSchema } from './fields';
import { MAX_MEAL_ITEM_COUNT, MEAL_KCAL_RANGE, NUTRIENT_G_RANGE } from './limits';

export const MEAL_SLOTS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type MealSlot = (typeof MEAL_SLOTS)[number];

const gramsSchema = buildRangeSchema(NUTRIENT_G_RANGE);

/** An unknown nutrient is null or absent, never 0. */
export const nutrientsSchema = z.object({
  kcal: buildRangeSchema(MEAL_KCAL_RANGE).int(),
  proteinG: gramsSchema.nullable(),
  carbsG: gramsSchema.nullable(),
  fatG: gramsSchema.nullable(),
  fiberG: gramsSchema.nullish(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

/** One matched food. Its nutrients are those of `grams`. */
export const mealItemSchema = nutrientsSchema.extend({
  name: nameSchema,
  grams: z.number().nonnegative(),
  /** The household measure that `grams` came from, such as "2 slices". */
  portionLabel: nameSchema.optional(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

/** The nutrients are the amounts eaten: `portionMultiplier` is applied to them, not to `items`. */
export const mealSchema = nutrientsSchema.extend({
  date: calendarDateSchema,
  slot: z.enum(MEAL_SLOTS),
  name: nameSchema,
  /** `text` also covers typed and imported values. */
  source: z.enum(['photo', 'barcode', 'label', 'text', 'library']),
  photoKey: nameSchema.nullable(),
  libraryItemId: nameSchema.nullable(),
  portionMultiplier: z.number().positive().optional(),
  items: z.array(mealItemSchema).max(MAX_MEAL_ITEM_COUNT).optional(),
});
export type Meal = z.infer<typeof mealSchema>;

export const libraryItemSchema = nutrientsSchema.extend({
  name: nameSchema,
  barcode: nameSchema.nullish(),
});
export type LibraryItem = z.infer<typeof libraryItemSchema>;
