import { readFileSync } from 'node:fs';
import path from 'node:path';
import { normalizeBarcode } from '@weektide/core/food/barcode';
import { parseDecimal } from '@weektide/core/units/decimal';
import Papa from 'papaparse';
import { z } from 'zod';
import { SERVER_DIRECTORY } from '../paths';
import type { FoodEntry } from './foodEntry';

const optionalAmountSchema = z.string().transform(parseDecimal);
const amountSchema = optionalAmountSchema.pipe(z.number());

/** Nutrients are per 100 g. */
const rowSchema = z.object({
  barcode: z
    .string()
    .transform((text) => normalizeBarcode(text))
    .pipe(z.string('must be a valid UPC or EAN')),
  name: z.string(),
  servingLabel: z.string(),
  servingG: amountSchema,
  kcal: amountSchema,
  proteinG: amountSchema,
  carbsG: amountSchema,
  fatG: amountSchema,
  fiberG: optionalAmountSchema,
});

/** Returns the starter set of packaged foods, keyed by 14-digit GTIN. */
export function readPackagedFoods(): Map<string, FoodEntry> {
  const text = readFileSync(path.join(SERVER_DIRECTORY, 'data', 'packaged-foods.csv'), 'utf8');
  const rows = z
    .array(rowSchema)
    .parse(Papa.parse(text, { header: true, skipEmptyLines: true }).data);
  return new Map(
    rows.map(({ barcode, name, servingLabel, servingG, ...per100G }) => [
      barcode,
      {
        id: `packaged:${barcode}`,
        name,
        per100G,
        portions: [{ label: servingLabel, grams: servingG }],
      },
    ]),
  );
}
