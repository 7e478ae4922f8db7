import { Refusal } from '@factory-ops/domain/common/refusal';
import type { Order } from '@factory-ops/domain/orders/schemas';
import { eq } from 'drizzle-orm';

import { getOrder } from './queries';
import { entryReasons, orders } from './tables';
import type { MemberContext } from '../../platform/context';
import { lockRecord } from '../../platform/database/records';

/**
 * Every write to an order starts here. Locks are always taken in the same sequence, which rules out
 * deadlocks: the order, then a number series, then stock levels.
 */
export async function lockOrder(context: MemberContext, id: string): Promise<Order> {
  const { status } = await lockRecord(context.tx, orders, id);
  if (status === 'closed') throw new Refusal('order_ended');
  return getOrder(context, id);
}

export async function updateOrder(
  { tx, now }: MemberContext,
  id: string,
  changes: Partial<typeof orders.$inferInsert> = {},
): Promise<void> {
  await tx
    .update(orders)
    .set({ ...changes, updatedAt: now.toISOString() })
    .where(eq(orders.id, id));
}

export async function keepReason(
  { tx }: MemberContext,
  entryId: string,
  kind: typeof entryReasons.$inferInsert.kind,
  reason: string | null | undefined,
): Promise<void> {
  if (reason) await tx.insert(entryReasons).values({ entryId, kind, reason });
}
