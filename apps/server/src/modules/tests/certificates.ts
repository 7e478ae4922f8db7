import { add, subtract, sum } from '@factory-ops/domain/common/decimal';
import { nameKey } from '@factory-ops/domain/common/names';
import type { DispatchCertificate, TestResult } from '@factory-ops/domain/tests/schemas';
import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { findTests } from './queries';
import { testResults } from './tables';
import type { MemberContext } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { found } from '../../platform/database/records';
import { dispatches, dispatchLines } from '../dispatches/tables';
import { orderLines, orders } from '../orders/tables';
import { partnerNames } from '../partners/views';
import { productNames } from '../products/views';

type Lot = Omit<DispatchCertificate['lots'][number], 'test'> & { productId: string; batchKey: string };

async function lotsOf(tx: Transaction, dispatchId: string): Promise<Lot[]> {
  const lines = await tx
    .select({
      productId: dispatchLines.productId,
      productName: productNames.name,
      unit: productNames.unit,
      quantity: dispatchLines.quantity,
      batches: dispatchLines.batches,
    })
    .from(dispatchLines)
    .innerJoin(productNames, eq(productNames.id, dispatchLines.productId))
    .innerJoin(orderLines, eq(orderLines.id, dispatchLines.lineId))
    .where(eq(dispatchLines.dispatchId, dispatchId))
    .orderBy(orderLines.position);

  // Two lines of an order may have drawn on the same batch.
  const lots = new Map<string, Lot>();
  for (const { batches, ...line } of lines) {
    const unbatched = subtract(line.quantity, sum(batches.map((batch) => batch.quantity)));
    for (const { batchNo, quantity } of [...batches, { batchNo: '', quantity: unbatched }]) {
      if (quantity === 0) continue;
      const batchKey = nameKey(batchNo);
      const key = `${line.productId} ${batchKey}`;
      lots.set(key, { ...line, batchNo, batchKey, quantity: add(lots.get(key)?.quantity ?? 0, quantity) });
    }
  }
  return [...lots.values()];
}

/**
 * A batch shows its own latest result. Goods with no batch, or a batch with no result, show the order's
 * latest dispatch test that names no batch: a test of another batch says nothing about them.
 */
function testFor({ productId, batchKey }: Lot, latestFirst: TestResult[]): TestResult | null {
  const naming = (key: string): TestResult | undefined =>
    latestFirst.find((test) => test.productId === productId && nameKey(test.batchNo) === key);
  return naming(batchKey) ?? naming('') ?? null;
}

export async function getDispatchCertificate(
  { tx }: MemberContext,
  id: string,
): Promise<DispatchCertificate> {
  const { orderId, ...dispatch } = found(
    await tx
      .select({
        number: dispatches.number,
        date: dispatches.date,
        voided: isNotNull(dispatches.voidedAt).mapWith(Boolean),
        orderId: dispatches.orderId,
        orderNumber: orders.number,
        customerName: partnerNames.name,
      })
      .from(dispatches)
      .innerJoin(orders, eq(orders.id, dispatches.orderId))
      .innerJoin(partnerNames, eq(partnerNames.id, orders.customerId))
      .where(eq(dispatches.id, id)),
  );
  const lots = await lotsOf(tx, id);
  const batched = lots.filter((lot) => lot.batchKey !== '');
  const candidates = sql`${testResults.id} = any(array(
    select t.id
    from unnest(${sql.param(batched.map((lot) => lot.productId))}::uuid[], ${sql.param(batched.map((lot) => lot.batchKey))}::text[]) lot(product_id, batch_key)
    join test_results t using (product_id, batch_key)
    union all
    select id from test_results where order_id = ${orderId} and kind = 'dispatch' and batch_key = ''))`;
  const tests = await findTests(tx, and(candidates, isNull(testResults.voidedAt)));
  return {
    ...dispatch,
    lots: lots.map((lot) => {
      const { productName, unit, batchNo, quantity } = lot;
      return { productName, unit, batchNo, quantity, test: testFor(lot, tests) };
    }),
  };
}
