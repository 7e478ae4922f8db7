import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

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

export const productionEntries = pgTable(
  'production_entries',
  {
    ...recordKey(),
    /** Both are null for what was made for stock. */
    orderId: uuid(),
    lineId: uuid(),
    productId: uuid().notNull(),
    siteId: uuid().notNull(),
    /** The good quantity. */
    quantity: quantity().notNull(),
    rejected: quantity().notNull().default(0),
    batchNo: text(),
    byId: uuid().notNull(),
    at: instant().notNull(),
    arrivedAt: createdAt(),
    voidedAt: instant(),
    voidedBy: uuid(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.orderId, orders),
    reference(table, table.lineId, orderLines),
    reference(table, table.productId, products),
    reference(table, table.siteId, sites),
    reference(table, table.byId, members),
    reference(table, table.voidedBy, members),
    index('production_by_time').on(table.companyId, table.at, table.id),
    index('production_by_order').on(table.companyId, table.orderId),
    index().on(table.companyId, table.lineId),
    index().on(table.companyId, table.productId),
  ],
);

export const productionMaterials = pgTable(
  'production_materials',
  {
    companyId: companyId(),
    entryId: uuid().notNull(),
    materialId: uuid().notNull(),
    /** What this entry took out of stock. */
    quantity: quantity().notNull(),
    /** What it used of the material that had been issued to the order by hand. */
    fromIssued: quantity().notNull().default(0),
  },
  (table) => [
    primaryKey({
      name: 'production_materials_pkey',
      columns: [table.companyId, table.entryId, table.materialId],
    }),
    reference(table, table.entryId, productionEntries),
    reference(table, table.materialId, products),
    index().on(table.companyId, table.materialId),
  ],
);
