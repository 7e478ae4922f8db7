import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import {
  companyId,
  createdAt,
  instant,
  keyOf,
  quantity,
  recordKey,
  reference,
} from '../../platform/database/columns';
import { members } from '../members/tables';
import { orderLines, orders } from '../orders/tables';
import { products } from '../products/tables';
import { sites } from '../sites/tables';

export const dispatches = pgTable(
  'dispatches',
  {
    ...recordKey(),
    number: text().notNull(),
    year: integer().notNull(),
    serial: integer().notNull(),
    orderId: uuid().notNull(),
    siteId: uuid().notNull(),
    /** The IST day on which the goods left. */
    date: date().notNull(),
    vehicle: text(),
    note: text(),
    byId: uuid().notNull(),
    at: instant().notNull(),
    arrivedAt: createdAt(),
    voidedAt: instant(),
    voidedBy: uuid(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.orderId, orders),
    reference(table, table.siteId, sites),
    reference(table, table.byId, members),
    reference(table, table.voidedBy, members),
    uniqueIndex('dispatches_serial').on(table.companyId, table.year, table.serial),
    index('dispatches_by_date').on(table.companyId, table.date, table.id),
    index('dispatches_by_order').on(table.companyId, table.orderId),
  ],
);

/** One row for each order line in a dispatch. */
export const dispatchLines = pgTable(
  'dispatch_lines',
  {
    companyId: companyId(),
    dispatchId: uuid().notNull(),
    lineId: uuid().notNull(),
    orderId: uuid().notNull(),
    productId: uuid().notNull(),
    quantity: quantity().notNull(),
    /** The batches that left. What they do not add up to was unbatched. */
    batches: jsonb().$type<{ batchNo: string; quantity: number }[]>().notNull().default([]),
  },
  (table) => [
    primaryKey({ name: 'dispatch_lines_pkey', columns: [table.companyId, table.dispatchId, table.lineId] }),
    reference(table, table.dispatchId, dispatches),
    reference(table, table.lineId, orderLines),
    reference(table, table.productId, products),
    index().on(table.companyId, table.lineId),
    index().on(table.companyId, table.productId),
  ],
);
