import { bigint, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt } from '../../platform/database/columns';

/** The sum of a company's file sizes, kept by a trigger so that an upload need not add them up. */
export const storageUse = pgTable('storage_use', {
  companyId: uuid().primaryKey(),
  bytes: bigint({ mode: 'number' }).notNull(),
});

/** Files whose rows have been deleted, and whose bytes wait for the sweep. */
export const discardedFiles = pgTable('discarded_files', {
  storeKey: text().primaryKey(),
  mime: text().notNull(),
  discardedAt: createdAt(),
});
