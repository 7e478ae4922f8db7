import { PARTNER_TYPES } from '@factory-ops/domain/partners/rules';
import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

import { editableRecord, keyOf } from '../../platform/database/columns';

export const partners = pgTable(
  'partners',
  {
    ...editableRecord(),
    name: text().notNull(),
    nameKey: text().notNull(),
    type: text({ enum: PARTNER_TYPES }).notNull(),
    contact: text(),
    phone: text(),
    gstin: text(),
    address: text(),
    materials: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    archived: boolean().notNull().default(false),
  },
  (table) => [keyOf(table), index('partners_by_name').on(table.companyId, table.nameKey, table.id)],
);
