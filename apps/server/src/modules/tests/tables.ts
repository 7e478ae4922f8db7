import { TEST_KINDS } from '@factory-ops/domain/tests/kinds';
import type { Reading, TestResult, UntestedParam } from '@factory-ops/domain/tests/schemas';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt, instant, keyOf, recordKey, reference } from '../../platform/database/columns';
import { instruments } from '../instruments/tables';
import { members } from '../members/tables';
import { orders } from '../orders/tables';
import { partners } from '../partners/tables';
import { products } from '../products/tables';

export const testResults = pgTable(
  'test_results',
  {
    ...recordKey(),
    kind: text({ enum: TEST_KINDS }).notNull(),
    productId: uuid().notNull(),
    orderId: uuid(),
    partnerId: uuid(),
    instrumentId: uuid(),
    instrument: jsonb().$type<TestResult['instrument']>(),
    retestOf: uuid(),
    /** Empty when the test names no batch. A batch may be tested before it is received. */
    batchNo: text().notNull().default(''),
    batchKey: text().notNull().default(''),
    readings: jsonb().$type<Reading[]>().notNull(),
    notTested: jsonb().$type<UntestedParam[]>().notNull().default([]),
    overallPass: boolean().notNull(),
    note: text(),
    testedBy: uuid().notNull(),
    testedAt: instant().notNull(),
    arrivedAt: createdAt(),
    voidedAt: instant(),
    voidedBy: uuid(),
    voidReason: text(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.productId, products),
    reference(table, table.orderId, orders),
    reference(table, table.partnerId, partners),
    reference(table, table.instrumentId, instruments),
    reference(table, table.retestOf, table),
    reference(table, table.testedBy, members),
    reference(table, table.voidedBy, members),
    index('test_results_by_age').on(table.companyId, table.testedAt, table.id),
    index('test_results_by_kind').on(table.companyId, table.kind, table.testedAt, table.id),
    index('test_results_by_product').on(table.companyId, table.productId, table.testedAt, table.id),
    index('test_results_by_batch').on(table.companyId, table.productId, table.batchKey, table.testedAt),
    index('test_results_failed')
      .on(table.companyId, table.testedAt, table.id)
      .where(sql`not overall_pass`),
    index('test_results_retests')
      .on(table.companyId, table.retestOf)
      .where(sql`retest_of is not null`),
    index('test_results_by_order').on(table.companyId, table.orderId, table.testedAt, table.id),
    index('test_results_by_partner').on(table.companyId, table.partnerId, table.testedAt, table.id),
  ],
);
