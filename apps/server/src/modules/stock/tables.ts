import type { LatestTests } from '@factory-ops/domain/stock/holds';
import { MOVEMENT_TYPES } from '@factory-ops/domain/stock/levels';
import { DISPOSALS, SOURCE_KINDS } from '@factory-ops/domain/stock/movements';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { companyId, instant, keyOf, quantity, recordKey, reference } from '../../platform/database/columns';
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
    /** The number of movements so far, which is also the last one's position. */
    entries: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ name: 'stock_levels_pkey', columns: [table.companyId, table.productId, table.siteId] }),
    reference(table, table.productId, products).onDelete('cascade'),
    reference(table, table.siteId, sites).onDelete('cascade'),
    check('stock_levels_not_negative', sql`on_hold >= 0 and on_hand >= on_hold`),
  ],
);

export const stockMovements = pgTable(
  'stock_movements',
  {
    ...recordKey(),
    productId: uuid().notNull(),
    siteId: uuid().notNull(),
    /** Its place in the level's ledger, which runs in order of arrival. */
    position: integer().notNull(),
    type: text({ enum: MOVEMENT_TYPES }).notNull(),
    /** Signed: what the movement did to the level. */
    change: quantity().notNull(),
    /** The level just after it. */
    balance: quantity().notNull(),
    reason: text().notNull(),
    reference: text(),
    disposal: text({ enum: DISPOSALS }),
    orderId: uuid(),
    partnerId: uuid(),
    /** A reversal keeps the source, order and partner of what it reverses, so sums over them net out. */
    sourceKind: text({ enum: SOURCE_KINDS }),
    sourceId: uuid(),
    reversesId: uuid(),
    byId: uuid().notNull(),
    at: instant().notNull(),
    arrivedAt: instant().notNull(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.productId, products),
    reference(table, table.siteId, sites),
    reference(table, table.orderId, orders),
    reference(table, table.partnerId, partners),
    reference(table, table.byId, members),
    uniqueIndex('stock_movements_by_level').on(
      table.companyId,
      table.productId,
      table.siteId,
      table.position,
    ),
    index('stock_movements_by_product').on(table.companyId, table.productId, table.at, table.id),
    index('stock_movements_by_time').on(table.companyId, table.at, table.id),
    index('stock_movements_by_order')
      .on(table.companyId, table.orderId, table.at, table.id)
      .where(sql`order_id is not null`),
    index('stock_movements_by_partner')
      .on(table.companyId, table.partnerId, table.at, table.id)
      .where(sql`partner_id is not null`),
    index('stock_movements_receipts')
      .on(table.companyId, table.productId, table.at)
      .where(sql`partner_id is not null and type = 'in'`),
    index('stock_movements_by_source')
      .on(table.companyId, table.sourceId)
      .where(sql`source_id is not null`),
    uniqueIndex('stock_movements_reversed_once')
      .on(table.companyId, table.reversesId)
      .where(sql`reverses_id is not null`),
  ],
);

export const batches = pgTable(
  'batches',
  {
    ...recordKey(),
    productId: uuid().notNull(),
    batchNo: text().notNull(),
    batchKey: text().notNull(),
    /** Null while the batch has been tested but not yet received. */
    receivedAt: instant(),
    /** Follows from the columns below, by `holdReasons`. */
    onHold: boolean().notNull().default(false),
    returned: boolean().notNull().default(false),
    latestTests: jsonb().$type<LatestTests>().notNull().default({}),
    releasedTestIds: jsonb().$type<string[]>().notNull().default([]),
    releasedAt: instant(),
    releasedBy: uuid(),
    releaseReason: text(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.productId, products),
    reference(table, table.releasedBy, members),
    uniqueIndex('batches_number').on(table.companyId, table.productId, table.batchKey),
    index('batches_by_product').on(table.companyId, table.productId, table.receivedAt, table.id),
    index('batches_by_age').on(table.companyId, table.receivedAt, table.id),
  ],
);

export const batchLevels = pgTable(
  'batch_levels',
  {
    companyId: companyId(),
    batchId: uuid().notNull(),
    siteId: uuid().notNull(),
    productId: uuid().notNull(),
    quantity: quantity().notNull(),
  },
  (table) => [
    primaryKey({ name: 'batch_levels_pkey', columns: [table.companyId, table.batchId, table.siteId] }),
    reference(table, table.batchId, batches),
    // Used-up batches drop out of this index, so they cost a movement nothing.
    index('batch_levels_in_stock')
      .on(table.companyId, table.productId, table.siteId)
      .where(sql`quantity > 0`),
    check('batch_levels_not_negative', sql`quantity >= 0`),
  ],
);

/** How much of a movement was of each batch. The rest of it was unbatched. */
export const movementBatches = pgTable(
  'movement_batches',
  {
    companyId: companyId(),
    movementId: uuid().notNull(),
    batchId: uuid().notNull(),
    /** Signed like the movement's. */
    change: quantity().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'movement_batches_pkey',
      columns: [table.companyId, table.movementId, table.batchId],
    }),
    reference(table, table.movementId, stockMovements),
    reference(table, table.batchId, batches),
    index('movement_batches_by_batch').on(table.companyId, table.batchId),
  ],
);
