import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt, editableRecord, keyOf, reference } from '../../platform/database/columns';
import { members } from '../members/tables';

export const documents = pgTable(
  'documents',
  {
    ...editableRecord(),
    folder: text().notNull(),
    folderKey: text().notNull(),
    title: text().notNull(),
    titleKey: text().notNull(),
    isSop: boolean().notNull().default(false),
    hazardous: boolean().notNull().default(false),
    filePath: uuid().notNull(),
    fileName: text().notNull(),
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    uploadedBy: uuid().notNull(),
    uploadedAt: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.uploadedBy, members),
    index('documents_by_folder').on(table.companyId, table.folderKey, table.titleKey, table.id),
  ],
);
