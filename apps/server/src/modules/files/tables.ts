import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { companyId, createdAt, keyOf, recordKey, reference } from '../../platform/database/columns';
import { members } from '../members/tables';

export const files = pgTable(
  'files',
  {
    ...recordKey(),
    /** Where the store keeps the bytes. Each attempt gets its own, so a retry never overwrites a stored file. */
    storeKey: text().notNull(),
    name: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedBy: uuid().notNull(),
    uploadedAt: createdAt(),
  },
  (table) => [keyOf(table), reference(table, table.uploadedBy, members)],
);

/** Which record holds which file. */
export const fileLinks = pgTable(
  'file_links',
  { companyId: companyId(), fileId: uuid().notNull(), holder: text().notNull(), recordId: uuid().notNull() },
  (table) => [
    primaryKey({
      name: 'file_links_pkey',
      columns: [table.companyId, table.fileId, table.holder, table.recordId],
    }),
    reference(table, table.fileId, files),
    index().on(table.companyId, table.recordId),
  ],
);
