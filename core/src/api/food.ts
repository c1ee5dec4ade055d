import { z } from 'zod';
import { nameSchema } from '../records/fields';
import { mealItemSchema, nutrientsSchema } from '../records/food';

export const MAX_DESCRIPTION_LENGTH = 1000;

export const estimateSchema = nutrientsSchema.extend({
  name: nameSchema,
  /** For a label or barcode: the amount that the nutrients describe. */
  basis: z.enum(['serving', '100g']).optional(),
  servingG: z.number().positive().optional(),
  items: z.array(mealItemSchema).optional(),
  /** Parts of a description that matched no food, and so are missing from the totals. */
  unmatched: z.array(z.string()).optional(),
});
export type Estimate = z.infer<typeof estimateSchema>;

/** A search result. Its nutrients are those of `servingG`, the usual portion. */
const foodSchema = nutrientsSchema.extend({
  id: z.string(),
  name: nameSchema,
  servingG: z.number().positive(),
  portions: z.array(z.object({ label: nameSchema, grams: z.number().positive() })),
});
export type Food = z.infer<typeof foodSchema>;

export const foodSearchResponseSchema = z.object({ foods: z.array(foodSchema) });

export const estimateCapabilitiesSchema = z.object({ hasPhotoEstimator: z.boolean() });
