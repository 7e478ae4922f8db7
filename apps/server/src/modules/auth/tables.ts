import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt, instant } from '../../platform/database/columns';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull().default(''),
  /** The email address or E.164 phone number that the user signs in with. */
  contact: text().notNull().unique(),
  createdAt: createdAt(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The place in its chain of the newest refresh token. */
    generation: integer().notNull().default(1),
    refreshedAt: createdAt(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable('sign_in_codes', {
  contactHash: text().primaryKey(),
  codeHash: text().notNull(),
  guesses: integer().notNull().default(0),
  expiresAt: instant().notNull(),
});

/** In the database, so that a limit holds across restarts and across servers. */
export const rateCounters = pgTable('rate_counters', {
  key: text().primaryKey(),
  count: integer().notNull(),
  expiresAt: instant().notNull(),
});
