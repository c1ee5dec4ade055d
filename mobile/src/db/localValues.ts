import { eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { localValues } from './schema';

/** JSON values that belong to one user on this phone, and are never synced. */
export interface LocalValues {
  getValue: <Value>(key: string) => Value | undefined;
  setValue: (key: string, value: unknown) => void;
}

export function createLocalValues(database: Database): LocalValues {
  const selectValue = database
    .select()
    .from(localValues)
    .where(eq(localValues.key, sql.placeholder('key')))
    .prepare();
  const upsertValue = database
    .insert(localValues)
    .values({ key: sql.placeholder('key'), value: sql.placeholder('value') })
    .onConflictDoUpdate({ target: localValues.key, set: { value: sql`excluded.value` } })
    .prepare();

  return {
    // Each key has one owner, which reads the type that it wrote.
    getValue: <Value>(key: string) => selectValue.get({ key })?.value as Value | undefined,
    setValue: (key, value) => upsertValue.run({ key, value }),
  };
}
