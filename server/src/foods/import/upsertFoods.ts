import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Database } from '../../db/database';
import { foods, type FoodRow } from '../../db/schema/foods';

const COLUMNS = Object.entries(getTableColumns(foods));
const COLUMN_DEFINITIONS = sql.raw(
  COLUMNS.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(', '),
);
const INCOMING_VALUES = Object.fromEntries(
  COLUMNS.map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
);

/** PostgreSQL rejects an upsert that contains one key twice. */
function keepLatestRevisions(rows: FoodRow[]): FoodRow[] {
  const sortedRows = rows.toSorted((first, second) => first.revision - second.revision);
  return [...new Map(sortedRows.map((row) => [`${row.source}:${row.code}`, row])).values()];
}

/** Stores `rows` in one statement. A stored row that is newer or identical is not rewritten. */
export async function upsertFoods(database: Database, rows: FoodRow[]): Promise<void> {
  // One JSON parameter, because Drizzle takes longer to bind each value than PostgreSQL to store it.
  const json = JSON.stringify(keepLatestRevisions(rows));
  await database
    .insert(foods)
    .select(sql`select * from jsonb_to_recordset(${json}) as incoming(${COLUMN_DEFINITIONS})`)
    .onConflictDoUpdate({
      target: [foods.code, foods.source],
      set: INCOMING_VALUES,
      setWhere: sql`excluded.revision >= ${foods.revision} and excluded is distinct from ${foods}`,
    });
}
