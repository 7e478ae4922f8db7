import { dayOf } from '@factory-ops/domain/common/days';
import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { calibrationState } from '@factory-ops/domain/instruments/rules';
import { failedParams, judge } from '@factory-ops/domain/tests/judging';
import type { NewTest, TestResult } from '@factory-ops/domain/tests/schemas';
import { and, desc, eq, isNotNull, lte, type SQL, sql } from 'drizzle-orm';

import { latestTest } from './queries';
import { testResults } from './tables';
import type { MemberContext } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { found, lockRecord } from '../../platform/database/records';
import { instruments } from '../instruments/tables';
import { orders } from '../orders/tables';
import { products } from '../products/tables';
import { setLatestTest } from '../stock/holds';
import { lockStock } from '../stock/ledger';
import { batches, movementBatches, stockMovements } from '../stock/tables';

type Lot = Pick<typeof testResults.$inferSelect, 'kind' | 'productId' | 'batchNo' | 'batchKey'>;
type Entry = NewTest & Lot & { testedAt: string };

function ofLot({ kind, productId, batchKey }: Lot): SQL | undefined {
  return and(
    eq(testResults.productId, productId),
    eq(testResults.batchKey, batchKey),
    eq(testResults.kind, kind),
  );
}

/** Call it under the product's stock lock, or two results arriving together could each miss the other. */
async function updateHold(context: MemberContext, lot: Lot): Promise<void> {
  if (lot.batchKey === '') return;
  const latest = await latestTest(context.tx, ofLot(lot));
  await setLatestTest(context, lot, latest && { id: latest.id, passed: latest.overallPass });
}

/** What failed in the result that this one names, and in the one whose place it takes, named or not. */
async function failuresToRetest(tx: Transaction, entry: Entry): Promise<string[]> {
  const named = entry.retestOf
    ? found(await tx.select().from(testResults).where(eq(testResults.id, entry.retestOf)), 'retestOf')
    : undefined;
  if (
    named &&
    (named.kind !== entry.kind || named.productId !== entry.productId || named.batchKey !== entry.batchKey)
  ) {
    throw new Refusal('retest_differs', { field: 'retestOf' });
  }
  const earlier = [ofLot(entry), lte(testResults.testedAt, entry.testedAt)];
  const replaced = entry.batchKey
    ? await latestTest(tx, ...earlier)
    : entry.orderId && (await latestTest(tx, ...earlier, eq(testResults.orderId, entry.orderId)));
  return [named, replaced].flatMap((test) => (test && !test.voidedAt ? failedParams(test) : []));
}

async function customerOfOrder(
  tx: Transaction,
  { kind, productId }: Entry,
  orderId: string,
): Promise<string> {
  const hasProduct = sql<boolean>`exists (select from order_lines where order_id = orders.id and product_id = ${productId})`;
  const order = found(
    await tx.select({ customerId: orders.customerId, hasProduct }).from(orders).where(eq(orders.id, orderId)),
    'orderId',
  );
  if (kind === 'dispatch' && !order.hasProduct)
    throw new Refusal('product_not_on_order', { field: 'productId' });
  return order.customerId;
}

async function supplierOfBatch(tx: Transaction, { productId, batchKey }: Lot): Promise<string | null> {
  if (batchKey === '') return null;
  const [receipt] = await tx
    .select({ partnerId: stockMovements.partnerId })
    .from(batches)
    .innerJoin(movementBatches, eq(movementBatches.batchId, batches.id))
    .innerJoin(stockMovements, eq(stockMovements.id, movementBatches.movementId))
    .where(
      and(
        eq(batches.productId, productId),
        eq(batches.batchKey, batchKey),
        eq(stockMovements.type, 'in'),
        isNotNull(stockMovements.partnerId),
      ),
    )
    .orderBy(desc(stockMovements.at))
    .limit(1);
  return receipt?.partnerId ?? null;
}

/** Unless one is named, raw material counts towards its batch's supplier, and the rest towards the order's customer. */
async function partnerOf(tx: Transaction, entry: Entry): Promise<string | null> {
  const customerId = entry.orderId ? await customerOfOrder(tx, entry, entry.orderId) : null;
  return entry.partnerId ?? (entry.kind === 'raw_material' ? supplierOfBatch(tx, entry) : customerId);
}

async function instrumentOf(
  tx: Transaction,
  { instrumentId, testedAt }: Entry,
): Promise<TestResult['instrument']> {
  if (!instrumentId) return null;
  const { name, serial, nextDue } = found(
    await tx.select().from(instruments).where(eq(instruments.id, instrumentId)),
    'instrumentId',
  );
  return { name, serial, overdue: calibrationState(nextDue, dayOf(testedAt)) === 'overdue' };
}

export async function recordTest(context: MemberContext, draft: NewTest): Promise<void> {
  const { tx } = context;
  const arrivedAt = context.now.toISOString();
  const batchNo = draft.batchNo ?? '';
  // A phone whose clock runs ahead must not outrank the results that follow.
  const testedAt = draft.testedAt && draft.testedAt < arrivedAt ? draft.testedAt : arrivedAt;
  const entry: Entry = { ...draft, batchNo, batchKey: nameKey(batchNo), testedAt };

  await lockStock(context, [entry.productId]);
  const { testParams } = found(
    await tx
      .select({ testParams: products.testParams })
      .from(products)
      .where(eq(products.id, entry.productId)),
    'productId',
  );
  const { verdict, problems } = judge(testParams, entry.readings, await failuresToRetest(tx, entry));
  if (problems) {
    const { code, params } = found(Object.values(problems));
    throw new Refusal(code, { params, fieldProblems: problems });
  }
  await tx.insert(testResults).values({
    ...entry,
    ...verdict,
    partnerId: await partnerOf(tx, entry),
    instrument: await instrumentOf(tx, entry),
    testedBy: context.memberId,
    arrivedAt,
  });
  await updateHold(context, entry);
}

export async function voidTest(context: MemberContext, id: string, reason: string): Promise<void> {
  const test = await lockRecord(context.tx, testResults, id);
  if (test.voidedAt) throw new Refusal('test_already_void');
  await lockStock(context, [test.productId]);
  await context.tx
    .update(testResults)
    .set({ voidedAt: context.now.toISOString(), voidedBy: context.memberId, voidReason: reason })
    .where(eq(testResults.id, id));
  await updateHold(context, test);
}
