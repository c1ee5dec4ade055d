import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { z } from 'zod';
import { SERVER_DIRECTORY } from '../../paths';

const DATA_DIRECTORY = path.join(SERVER_DIRECTORY, 'data', 'foods');

const listSchema = z.string().transform((cell) => (cell === '' ? [] : cell.split('|')));

/** Parses `label=grams|label=grams`. */
const weightListSchema = listSchema
  .transform((entries) => entries.map((entry) => entry.split('=')))
  .transform((pairs) => pairs.map(([label, grams]) => ({ label, grams: Number(grams) })))
  .pipe(z.array(z.object({ label: z.string().min(1), grams: z.number().positive() })).min(1));

const rowSchema = z.object({
  name: z.string().min(1),
  aliases: listSchema,
  portions: weightListSchema,
});
export type TableRow = z.infer<typeof rowSchema>;

const basicRowSchema = rowSchema.extend({ ndbNumber: z.string(), sr28Description: z.string() });
const recipeRowSchema = rowSchema.extend({ ingredients: weightListSchema });

function readRows<Row>(directoryName: string, schema: z.ZodType<Row>): Row[] {
  const directory = path.join(DATA_DIRECTORY, directoryName);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.csv'));
  return fileNames.flatMap((fileName) => {
    const text = readFileSync(path.join(directory, fileName), 'utf8');
    const { data } = Papa.parse(text, { delimiter: ',', header: true, skipEmptyLines: true });
    return data.map((row, index) => {
      const result = schema.safeParse(row);
      if (result.success) return result.data;
      throw new Error(`Row ${index + 1} of ${fileName} is invalid`, { cause: result.error });
    });
  });
}

export function readBasicRows(): z.infer<typeof basicRowSchema>[] {
  return readRows('basic', basicRowSchema);
}

export function readRecipeRows(): z.infer<typeof recipeRowSchema>[] {
  return readRows('recipes', recipeRowSchema);
}
