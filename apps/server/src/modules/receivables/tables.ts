import { sql } from 'drizzle-orm';
import { bigint, check, date, index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { createdAt, editableRecord, keyOf, recordKey, reference } from '../../platform/database/columns';
import { members } from '../members/tables';
import { sites } from '../sites/tables';

export const receivables = pgTable(
  'receivables',
  {
    ...editableRecord(),
    fromPersonId: uuid(),
    fromSiteId: uuid(),
    toPersonId: uuid(),
    toSiteId: uuid(),
    amountPaise: bigint({ mode: 'number' }).notNull(),
    /** The sum of the payments. */
    receivedPaise: bigint({ mode: 'number' }).notNull().default(0),
    dueDate: date().notNull(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.fromPersonId, members),
    reference(table, table.fromSiteId, sites),
    reference(table, table.toPersonId, members),
    reference(table, table.toSiteId, sites),
    check('receivables_not_overpaid', sql`received_paise <= amount_paise`),
    index('receivables_by_due').on(table.companyId, table.dueDate, table.id),
    index('receivables_owed').on(table.companyId, table.dueDate, table.id).where(sql`received_paise < amount_paise`),
  ],
);

export const payments = pgTable(
  'payments',
  {
    ...recordKey(),
    receivableId: uuid().notNull(),
    amountPaise: bigint({ mode: 'number' }).notNull(),
    byId: uuid().notNull(),
    at: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.receivableId, receivables).onDelete('cascade'),
    reference(table, table.byId, members),
    check('payments_above_zero', sql`amount_paise > 0`),
    index().on(table.companyId, table.receivableId),
  ],
);
