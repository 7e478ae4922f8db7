import { bigint, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt, editableRecord, keyOf, reference } from '../../platform/database/columns';
import { members } from '../members/tables';
import { sites } from '../sites/tables';

export const expenses = pgTable(
  'expenses',
  {
    ...editableRecord(),
    siteId: uuid().notNull(),
    personId: uuid().notNull(),
    amountPaise: bigint({ mode: 'number' }).notNull(),
    category: text().notNull(),
    date: date().notNull(),
    note: text(),
    receiptPath: uuid(),
    createdAt: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.siteId, sites),
    reference(table, table.personId, members),
    index('expenses_by_date').on(table.companyId, table.date, table.createdAt, table.id),
    index('expenses_by_person').on(table.companyId, table.personId, table.date, table.createdAt, table.id),
    index('expenses_by_site').on(table.companyId, table.siteId, table.date, table.createdAt, table.id),
  ],
);
