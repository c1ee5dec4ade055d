import {
  estimateSchema,
  foodSearchResponseSchema,
  MAX_DESCRIPTION_LENGTH,
  type Estimate,
  type Food,
} from '@weektide/core/api/food';
import { normalizeBarcode } from '@weektide/core/food/barcode';
import { scaleNutrients } from '@weektide/core/nutrition/nutrients';
import { z } from 'zod';
import { HttpError } from '../http/errors';
import type { RouteScope } from '../http/routes';
import type { FoodCatalog, FoodEntry } from './foodEntry';

function toEstimate({ name, per100G, portions: [serving] }: FoodEntry): Estimate {
  return {
    name,
    ...scaleNutrients(per100G, (serving?.grams ?? 100) / 100),
    basis: serving ? 'serving' : '100g',
    servingG: serving?.grams,
  };
}

function toSearchResult({ id, name, per100G, portions }: FoodEntry): Food {
  const servingG = portions[0]?.grams ?? 100;
  return { id, name, ...scaleNutrients(per100G, servingG / 100), servingG, portions };
}

export function registerFoodRoutes(scope: RouteScope, foodCatalog: FoodCatalog): void {
  scope.get(
    '/food/barcode/:code',
    { schema: { params: z.object({ code: z.string() }), response: { 200: estimateSchema } } },
    async ({ params: { code } }) => {
      const gtin = normalizeBarcode(code);
      if (!gtin) throw new HttpError(404, 'invalid_barcode', 'code is not a valid UPC or EAN');
      const product = await foodCatalog.findByBarcode(gtin);
      if (!product) throw new HttpError(404, 'not_found', `No product has the barcode ${gtin}`);
      return toEstimate(product);
    },
  );

  scope.get(
    '/food/search',
    {
      schema: {
        querystring: z.object({ query: z.string().max(MAX_DESCRIPTION_LENGTH) }),
        response: { 200: foodSearchResponseSchema },
      },
    },
    async ({ query: { query } }) => ({
      foods: (await foodCatalog.searchFoods(query)).map(toSearchResult),
    }),
  );
}
