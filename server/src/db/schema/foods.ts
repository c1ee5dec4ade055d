import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
} from 'drizzle-orm/pg-core';

/** Predicates of the partial search indexes. A query must repeat one to use its index. */
export const IS_SURVEY_FOOD = sql`source = 'usdaSurvey'`;
export const IS_POPULAR_PRODUCT = sql`scan_count >= 10`;

/** Each source keeps its own row for a product, so the order of imports does not matter. */
export const foods = pgTable(
  'foods',
  {
    /** The 14-digit GTIN of a product, or the food code of a Survey food. */
    code: text().notNull(),
    source: text({ enum: ['usdaSurvey', 'usdaBranded', 'openFoodFacts'] }).notNull(),
    /** Orders the records that repeat a code: USDA's `fdcId`, or a modification time. */
    revision: bigint({ mode: 'number' }).notNull(),
    name: text().notNull(),
    /** Nutrients are per 100 g, or per 100 ml of a drink. */
    kcal: real().notNull(),
    proteinG: real().notNull(),
    carbsG: real().notNull(),
    fatG: real().notNull(),
    fiberG: real(),
    portions: jsonb().$type<{ label: string; grams: number }[]>().notNull(),
    /** How many Open Food Facts users scanned the product. */
    scanCount: integer().notNull(),
    searchTerms: text().array().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.code, table.source] }),
    index('foods_search_index').using('gin', table.searchTerms),
    index('foods_survey_search_index').using('gin', table.searchTerms).where(IS_SURVEY_FOOD),
    index('foods_popular_search_index').using('gin', table.searchTerms).where(IS_POPULAR_PRODUCT),
  ],
);

export type FoodRow = typeof foods.$inferSelect;
