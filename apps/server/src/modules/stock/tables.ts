import { MOVEMENT_TYPES } from '@factory-ops/domain/stock/levels';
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
import { orders } from '../orders/tables';
import { partners } from '../partners/tables';
import { products } from '../products/tables';
import { sites } from '../sites/tables';

export const stockLevels = pgTable(
  'stock_levels',
  {
    companyId: companyId(),
    productId: uuid().notNull(),
    siteId: uuid().notNull(),
    onHand: quantity().notNull().default(0),
    onHold: quantity().notNull().default(0),
    min: quantity().notNull().default(0),
    max: quantity(),
  },
  (table) => [
    primaryKey({ name: 'stock_levels_pkey', columns: [table.companyId, table.productId, table.siteId] }),
    reference(table, table.productId, products).onDelete('cascade'),
    reference(table, table.siteId, sites).onDelete('cascade'),
  ],
);

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...recordKey(),
    productId: uuid().notNull(),
    siteId: uuid().notNull(),
    type: text({ enum: MOVEMENT_TYPES }).notNull(),
    /** Signed: what the movement did to the level. */
    change: quantity().notNull(),
    reason: text().notNull(),
    reference: text(),
    orderId: uuid(),
    partnerId: uuid(),
    byId: uuid().notNull(),
    at: instant().notNull(),
    arrivedAt: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.productId, products),
    reference(table, table.siteId, sites),
    reference(table, table.orderId, orders),
    reference(table, table.partnerId, partners),
    reference(table, table.byId, members),
    index('stock_movements_by_level').on(table.companyId, table.productId, table.siteId, table.at),
  ],
);
