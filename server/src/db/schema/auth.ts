import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, so that its phones receive `account_deleted`. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    lastUsedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  /** Null once the code is used. */
  codeHash: text(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
  /** Failures since the last lockout or successful sign-in. */
  failureCount: integer().notNull().default(0),
  dailyFailureCount: integer().notNull().default(0),
  dailyWindowEndsAt: timestamp({ withTimezone: true }),
  lockedUntil: timestamp({ withTimezone: true }),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  windowEndsAt: timestamp({ withTimezone: true }).notNull(),
});
