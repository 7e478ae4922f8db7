import { dayOf } from '@factory-ops/domain/common/days';
import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { placeInSeries } from '@factory-ops/domain/orders/numbers';
import type { NewOrder, OrderChanges } from '@factory-ops/domain/orders/schemas';
import { hasEnded, isOpen } from '@factory-ops/domain/orders/status';
import { eq } from 'drizzle-orm';

import { copyRecipes, saveLines } from './lines';
import { claimNumber } from './numbers';
import { lockOrder, updateOrder } from './records';
import { orders } from './tables';
import type { MemberContext } from '../../platform/context';
import { requireCustomer } from '../partners/service';

function numberColumns(
  number: string,
): Pick<typeof orders.$inferInsert, 'number' | 'numberKey' | 'year' | 'serial'> {
  const numberKey = nameKey(number);
  return { number, numberKey, ...placeInSeries(numberKey) };
}

export async function createOrder(
  context: MemberContext,
  { lines, number, ...order }: NewOrder,
): Promise<void> {
  const { tx, memberId, now } = context;
  await requireCustomer(context, order.customerId);
  await tx.insert(orders).values({
    ...order,
    ...numberColumns(number ?? (await claimNumber(context, 'WO', dayOf(now))).number),
    createdBy: memberId,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  });
  await saveLines(context, { id: order.id, lines: [], production: [], dispatches: [] }, lines);
}

export async function changeOrder(
  context: MemberContext,
  id: string,
  { lines, number, version, ...changes }: OrderChanges,
): Promise<void> {
  const order = await lockOrder(context, id);
  if (hasEnded(order.status)) throw new Refusal('order_ended');
  if (version !== order.version) throw new Refusal('stale');
  if (number === null) throw new Refusal('required', { field: 'number' });
  if (changes.customerId !== undefined && changes.customerId !== order.customerId) {
    if (order.dispatches.some((dispatch) => !dispatch.voidedAt))
      throw new Refusal('customer_fixed', { field: 'customerId' });
    await requireCustomer(context, changes.customerId);
  }
  if (lines && !isOpen(order.status)) throw new Refusal('lines_fixed', { field: 'lines' });
  await updateOrder(context, id, {
    ...changes,
    ...numberColumns(number ?? order.number),
    version: version + 1,
  });
  if (!lines) return;
  const added = await saveLines(context, order, lines);
  if (order.status !== 'draft') await copyRecipes(context, added);
}

export async function removeOrder(context: MemberContext, id: string): Promise<void> {
  const { status } = await lockOrder(context, id);
  if (status !== 'draft') throw new Refusal('only_drafts_deleted');
  await context.tx.delete(orders).where(eq(orders.id, id));
}
