import { randomUUID } from 'node:crypto';

import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { holdReasons } from '@factory-ops/domain/stock/holds';
import type { TestKind } from '@factory-ops/domain/tests/kinds';
import { and, eq, sql } from 'drizzle-orm';

import { lockStock } from './ledger';
import { batches } from './tables';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/database/records';

type Batch = typeof batches.$inferSelect;

export interface BatchName {
  productId: string;
  batchNo: string;
}

async function lockBatch(context: MemberContext, { productId, batchNo }: BatchName): Promise<Batch[]> {
  await lockStock(context, [productId]);
  return context.tx
    .select()
    .from(batches)
    .where(and(eq(batches.productId, productId), eq(batches.batchKey, nameKey(batchNo))));
}

async function changeHold({ tx }: MemberContext, stored: Batch, changes: Partial<Batch>): Promise<void> {
  const onHold = holdReasons({ ...stored, ...changes }).length > 0;
  await tx
    .update(batches)
    .set({ ...changes, onHold })
    .where(eq(batches.id, stored.id));
  if (onHold === stored.onHold) return;
  await tx.execute(sql`
    update stock_levels level set on_hold = level.on_hold + ${onHold ? 1 : -1} * held.quantity
    from batch_levels held
    where held.batch_id = ${stored.id} and level.product_id = ${stored.productId} and level.site_id = held.site_id`);
}

/**
 * Records which test of a kind is now a batch's latest, or that it has none. A failure holds the batch at
 * every site, also before its receipt arrives, and a pass lifts that kind's hold.
 */
export async function setLatestTest(
  context: MemberContext,
  { productId, batchNo, kind }: BatchName & { kind: TestKind },
  latest: { id: string; passed: boolean } | undefined,
): Promise<void> {
  const known = await lockBatch(context, { productId, batchNo });
  const batch = found(
    known.length > 0
      ? known
      : await context.tx
          .insert(batches)
          .values({ id: randomUUID(), productId, batchNo, batchKey: nameKey(batchNo) })
          .returning(),
  );
  await changeHold(context, batch, {
    latestTests: { ...batch.latestTests, [kind]: latest && { id: latest.id, passed: latest.passed } },
  });
}

/** Overrules every present hold on a batch. A failure that comes later holds it again. */
export async function releaseBatch(context: MemberContext, name: BatchName, reason: string): Promise<void> {
  const batch = found(await lockBatch(context, name));
  if (!batch.onHold) throw new Refusal('not_on_hold');
  const failures = Object.values(batch.latestTests).filter((test) => !test.passed);
  await changeHold(context, batch, {
    releasedTestIds: [...batch.releasedTestIds, ...failures.map((test) => test.id)],
    releasedAt: context.now.toISOString(),
    releasedBy: context.memberId,
    releaseReason: reason,
  });
}
