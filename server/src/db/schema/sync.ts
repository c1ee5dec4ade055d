import { bigint, json, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

export const records = pgTable(
  'records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().notNull(),
    id: text().notNull(),
    updatedAt: bigint({ mode: 'number' }).notNull(),
    writeId: text().notNull(),
    /** `json`, because `jsonb` refuses the NUL and lone surrogates that pasted text can hold. */
    payload: json().$type<Record<string, unknown>>(),
    syncVersion: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    uniqueIndex('records_sync_version_index').on(table.userId, table.syncVersion),
  ],
);

/** Holds one row. Changing `epoch` makes every phone resend its records. */
export const databaseEpoch = pgTable('database_epoch', {
  epoch: uuid().primaryKey().defaultRandom(),
});
