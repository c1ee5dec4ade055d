import type { Store } from '@weektide/core/api/billing';
import { boolean, index, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** One row per store subscription, holding the state that the store last reported. */
export const purchases = pgTable(
  'purchases',
  {
    store: text().$type<Store>().notNull(),
    /** Apple's original transaction id or Google's purchase token. Renewals keep it. */
    subscriptionId: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    isActive: boolean().notNull(),
    nextCheckAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.store, table.subscriptionId] }),
    index('purchases_user_id_index').on(table.userId),
  ],
);
