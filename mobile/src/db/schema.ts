import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const records = sqliteTable(
  'records',
  {
    type: text().notNull(),
    id: text().notNull(),
    updatedAt: integer().notNull(),
    writeId: text().notNull(),
    /** JSON. Null for a deleted record, whose row is kept so that an older write cannot revive it. */
    payload: text(),
    /** Null for deleted and undated records. */
    date: text(),
    /** The position in the sync queue. Null once the server has answered. */
    queueIndex: integer(),
    rejectionCode: text(),
  },
  (table) => [
    primaryKey({ columns: [table.type, table.id] }),
    index('records_date_index').on(table.type, table.date),
    index('records_queue_index')
      .on(table.queueIndex)
      .where(sql`queue_index is not null`),
    index('records_rejection_index')
      .on(table.rejectionCode)
      .where(sql`rejection_code is not null`),
  ],
);

/** Values that belong to this phone and are never synced. */
export const localValues = sqliteTable('local_values', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
