import { parseDecimal } from '@weektide/core/units/decimal';
import { decodeHTMLStrict } from 'entities';
import { z } from 'zod';
import { formatProductName, formatServingLabel, METRIC_AMOUNT_PATTERN } from './productText';
import { optionalNumberSchema, textSchema } from './sourceFields';
import type { SourceFood, SourceNutrients } from './sourceFood';

/** Some records hold this text in place of an empty `brands`. */
const MISSING_BRAND_PATTERN = /^(?:null|undefined|n\/a)$/i;

/** Newer records have this in place of `nutriments`. Values of the prepared food are ignored. */
const nutritionSchema = z.object({
  aggregated_set: z.object({
    per: z.enum(['100g', '100ml']),
    preparation: z.literal('as_sold').optional(),
    nutrients: z.record(z.string(), z.object({ value: optionalNumberSchema })),
  }),
});

const productSchema = z.object({
  code: textSchema,
  product_name: textSchema,
  product_name_en: textSchema,
  generic_name: textSchema,
  brands: textSchema,
  serving_size: textSchema,
  serving_quantity: optionalNumberSchema,
  last_modified_t: z.coerce.number().int().default(0).catch(0),
  unique_scans_n: z.coerce.number().pipe(z.int32().nonnegative()).optional().catch(undefined),
  nutriments: z.record(z.string(), z.unknown()).optional().catch(undefined),
  nutrition: nutritionSchema.optional().catch(undefined),
});
type Product = z.infer<typeof productSchema>;

function readNutrients({ nutrition, nutriments }: Product): SourceNutrients {
  const getAmount = (nutrient: string): number | undefined =>
    nutrition?.aggregated_set.nutrients[nutrient]?.value ??
    optionalNumberSchema.parse(nutriments?.[`${nutrient}_100g`]);
  return {
    kcal: getAmount('energy-kcal'),
    kilojoules: getAmount('energy-kj') ?? getAmount('energy'),
    proteinG: getAmount('proteins'),
    carbsG: getAmount('carbohydrates') ?? getAmount('carbohydrates-total'),
    fatG: getAmount('fat'),
    fiberG: getAmount('fiber'),
  };
}

function readName(product: Product): string {
  const description = product.product_name_en || product.product_name || product.generic_name;
  const [brand = ''] = decodeHTMLStrict(product.brands).split(/\s*,/);
  return formatProductName(
    decodeHTMLStrict(description),
    MISSING_BRAND_PATTERN.test(brand) ? '' : brand,
  );
}

export function parseOpenFoodFactsRecord(record: unknown): SourceFood | null {
  const { data: product } = productSchema.safeParse(record);
  if (!product) return null;
  const servingG =
    product.serving_quantity ||
    parseDecimal(METRIC_AMOUNT_PATTERN.exec(product.serving_size)?.[1] ?? '');
  return {
    source: 'openFoodFacts',
    code: product.code,
    revision: product.last_modified_t,
    name: readName(product),
    nutrients: readNutrients(product),
    portions: servingG
      ? [{ label: formatServingLabel(product.serving_size), grams: servingG }]
      : [],
    scanCount: product.unique_scans_n,
  };
}
