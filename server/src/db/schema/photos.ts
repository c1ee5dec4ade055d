import { bigint, pgTable, primaryKey, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

/** One row per stored file. The hourly clean-up sets one of the two nullable columns. */
export const photos = pgTable(
  'photos',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    photoKey: uuid().notNull(),
    /** The `syncVersion` of a meal that references the photo. It lapses when that meal changes. */
    mealSyncVersion: bigint({ mode: 'number' }),
    unreferencedSince: timestamp({ withTimezone: true }),
  },
  (table) => [primaryKey({ columns: [table.userId, table.photoKey] })],
);
