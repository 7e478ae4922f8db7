import { boolean, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';

import { editableRecord, keyOf } from '../../platform/database/columns';

export const sites = pgTable(
  'sites',
  {
    ...editableRecord(),
    name: text().notNull(),
    nameKey: text().notNull(),
    address: text(),
    archived: boolean().notNull().default(false),
  },
  (table) => [keyOf(table), uniqueIndex('sites_name').on(table.companyId, table.nameKey)],
);
