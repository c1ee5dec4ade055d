import { bigint, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  trialEndsAt: timestamp({ withTimezone: true }),
  /** The highest `syncVersion` given to any of the user's records. */
  lastSyncVersion: bigint({ mode: 'number' }).notNull().default(0),
});

/** Lets a phone that signs in later tell a deleted account from one that a restore lost. */
export const deletedUsers = pgTable('deleted_users', {
  userIdHash: text().primaryKey(),
});
