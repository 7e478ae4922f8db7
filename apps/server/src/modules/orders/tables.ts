import { ORDER_STATUSES } from '@factory-ops/domain/orders/status';
import { date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import {
  createdAt,
  editableRecord,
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
    customerId: uuid().notNull(),
    dueDate: date().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull().default('draft'),
    createdBy: uuid().notNull(),
    createdAt: createdAt(),
    updatedAt: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.customerId, partners),
    reference(table, table.createdBy, members),
    uniqueIndex('orders_number').on(table.companyId, table.numberKey),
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
