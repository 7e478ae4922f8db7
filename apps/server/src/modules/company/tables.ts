import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt } from '../../platform/database/columns';

export const companies = pgTable('companies', {
  id: uuid().primaryKey(),
  name: text().notNull(),
  gstin: text(),
  /** The user who created it. */
  ownerId: uuid().notNull(),
  createdAt: createdAt(),
  version: integer().notNull().default(1),
});
