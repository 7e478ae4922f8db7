import { ORDER_STATUSES } from '@factory-ops/domain/orders/status';
import {
  boolean,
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

import { isOpenOrder } from './open';
import {
  companyId,
  createdAt,
  editableRecord,
  instant,
  keyOf,
  quantity,
  recordKey,
  reference,
} from '../../platform/database/columns';
import { members } from '../members/tables';
import { partners } from '../partners/tables';
import { products } from '../products/tables';

export const orders = pgTable(
  'orders',
  {
    ...editableRecord(),
    number: text().notNull(),
    numberKey: text().notNull(),
    /** Set where the number has the suggested form, so that the next one is an index look-up. */
    year: integer(),
    serial: integer(),
    customerId: uuid().notNull(),
    dueDate: date().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull().default('draft'),
    note: text(),
    createdBy: uuid().notNull(),
    createdAt: createdAt(),
    updatedAt: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.customerId, partners),
    reference(table, table.createdBy, members),
    uniqueIndex('orders_number').on(table.companyId, table.numberKey),
    index('orders_by_serial').on(table.companyId, table.year, table.serial),
    index('orders_open').on(table.companyId, table.createdAt, table.id).where(isOpenOrder('orders')),
    index('orders_by_age').on(table.companyId, table.createdAt, table.id),
    index('orders_by_status').on(table.companyId, table.status, table.createdAt, table.id),
    index('orders_by_customer').on(table.companyId, table.customerId, table.createdAt, table.id),
  ],
);

export const orderLines = pgTable(
  'order_lines',
  {
    ...recordKey(),
    orderId: uuid().notNull(),
    position: integer().notNull(),
    productId: uuid().notNull(),
    quantity: quantity().notNull(),
    specs: jsonb().$type<{ key: string; value: string }[]>().notNull().default([]),
    made: quantity().notNull().default(0),
    rejected: quantity().notNull().default(0),
    dispatched: quantity().notNull().default(0),
  },
  (table) => [
    keyOf(table),
    reference(table, table.orderId, orders).onDelete('cascade'),
    reference(table, table.productId, products),
    index().on(table.companyId, table.orderId, table.position),
    index().on(table.companyId, table.productId),
  ],
);

/** Each step that an order took. */
export const orderEvents = pgTable(
  'order_events',
  {
    ...recordKey(),
    orderId: uuid().notNull(),
    fromStatus: text({ enum: ORDER_STATUSES }).notNull(),
    toStatus: text({ enum: ORDER_STATUSES }).notNull(),
    /** The order ended with something still pending. */
    short: boolean().notNull().default(false),
    byId: uuid().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.orderId, orders).onDelete('cascade'),
    reference(table, table.byId, members),
    index().on(table.companyId, table.orderId),
  ],
);

/** A line's copy of its product's recipe: `quantity` of the material makes `per` units. */
export const orderMaterials = pgTable(
  'order_materials',
  {
    companyId: companyId(),
    lineId: uuid().notNull(),
    materialId: uuid().notNull(),
    orderId: uuid().notNull(),
    position: integer().notNull(),
    quantity: quantity().notNull(),
    per: quantity().notNull(),
  },
  (table) => [
    primaryKey({ name: 'order_materials_pkey', columns: [table.companyId, table.lineId, table.materialId] }),
    reference(table, table.lineId, orderLines).onDelete('cascade'),
    reference(table, table.materialId, products),
    index().on(table.companyId, table.orderId),
    index().on(table.companyId, table.materialId),
  ],
);

/** Why a step was taken, a failed test overridden or an entry voided. Kept apart, so that no viewer can read it. */
export const entryReasons = pgTable(
  'entry_reasons',
  {
    companyId: companyId(),
    /** The order event, dispatch or production entry. */
    entryId: uuid().notNull(),
    kind: text({ enum: ['step', 'override', 'void'] }).notNull(),
    reason: text().notNull(),
  },
  (table) => [
    primaryKey({ name: 'entry_reasons_pkey', columns: [table.companyId, table.entryId, table.kind] }),
  ],
);
