import { dayOf, instantOn } from '@factory-ops/domain/common/days';
import { sum } from '@factory-ops/domain/common/decimal';
import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { dispatchProblem, failedLineOf } from '@factory-ops/domain/orders/dispatching';
import { totalFor } from '@factory-ops/domain/orders/quantities';
import type { NewDispatch, Order } from '@factory-ops/domain/orders/schemas';
import { hasEnded, takesDispatch } from '@factory-ops/domain/orders/status';
import { entryTime } from '@factory-ops/domain/stock/movements';

import { getDispatch } from './queries';
import { dispatches, dispatchLines } from './tables';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/database/records';
import { addToLines } from '../orders/lines';
import { claimNumber } from '../orders/numbers';
import { keepReason, updateOrder } from '../orders/records';
import { voidEntry } from '../orders/voids';
import { requireWritableSite } from '../sites/service';
import { type Entry, postMovements, trackedProducts } from '../stock/ledger';

interface Batch {
  batchNo: string;
  quantity: number;
}

/** A dispatch dated to an earlier day has no time of its own, so it takes that day's noon. */
function timeOf({ date, queuedAt }: NewDispatch, now: Date): string {
  const written = entryTime({ queuedAt }, now, 'date');
  if (date === undefined || date === dayOf(written)) return written;
  if (date > dayOf(queuedAt ?? now)) throw new Refusal('dated_in_future', { field: 'date' });
  return entryTime({ at: instantOn(date, '12:00').toISOString(), queuedAt }, now, 'date');
}

function mergeBatches(batches: Batch[]): Batch[] {
  const merged = new Map<string, Batch>();
  for (const { batchNo, quantity } of batches) {
    const key = nameKey(batchNo);
    merged.set(key, { batchNo, quantity: sum([merged.get(key)?.quantity ?? 0, quantity]) });
  }
  return [...merged.values()];
}

/** Takes the goods out of stock, and answers with the batches that left on each line. */
async function takeOut(
  context: MemberContext,
  order: Order,
  dispatch: NewDispatch,
  number: string,
  at: string,
): Promise<(Batch & { lineId: string })[]> {
  const tracked = await trackedProducts(
    context,
    order.lines.map((line) => line.productId),
  );
  const parts = dispatch.lines
    .map((part, index) => ({
      ...part,
      productId: found(order.lines.filter((line) => line.id === part.lineId)).productId,
      field: `lines.${index}.quantity`,
    }))
    // Named batches go first, or a part that names none could take them.
    .sort((first, second) => Number(!first.batchNo) - Number(!second.batchNo));
  const fromStock = parts.filter((part) => tracked.has(part.productId));
  const entries = fromStock.map(({ lineId: _lineId, ...part }): Entry => ({
    ...part,
    siteId: dispatch.siteId,
    type: 'out',
    reason: '',
    reference: number,
    orderId: order.id,
    partnerId: order.customerId,
  }));
  const posted = await postMovements(context, entries, { at, source: { kind: 'dispatch', id: dispatch.id } });
  return parts.flatMap((part) => {
    const asTyped = part.batchNo ? [{ batchNo: part.batchNo, quantity: part.quantity }] : [];
    const batches = posted[fromStock.indexOf(part)]?.batches ?? asTyped;
    return batches.map(({ batchNo, quantity }) => ({ lineId: part.lineId, batchNo, quantity }));
  });
}

/** Records a dispatch on an order that the caller has locked. */
export async function sendGoods(context: MemberContext, order: Order, dispatch: NewDispatch): Promise<void> {
  const { tx, now } = context;
  const { id, siteId, vehicle, note } = dispatch;
  if (!takesDispatch(order.status))
    throw new Refusal(hasEnded(order.status) ? 'order_ended' : 'not_dispatchable');
  await requireWritableSite(context, siteId);
  const problem = dispatchProblem(order, dispatch, context.role);
  if (problem) throw new Refusal(problem.code, problem);

  const at = timeOf(dispatch, now);
  const date = dayOf(at);
  const place = await claimNumber(context, 'DN', date);
  const batches = await takeOut(context, order, dispatch, place.number, at);
  const lines = order.lines
    .map((line) => ({
      dispatchId: id,
      orderId: order.id,
      lineId: line.id,
      productId: line.productId,
      quantity: totalFor(line.id, dispatch.lines),
      batches: mergeBatches(batches.filter((batch) => batch.lineId === line.id)),
    }))
    .filter((line) => line.quantity > 0);

  await tx
    .insert(dispatches)
    .values({ ...place, id, orderId: order.id, siteId, date, vehicle, note, at, byId: context.memberId });
  await tx.insert(dispatchLines).values(lines);
  await addToLines(
    context,
    lines.map(({ lineId, quantity }) => ({ lineId, dispatched: quantity })),
  );
  if (failedLineOf(order, dispatch.lines)) await keepReason(context, id, 'override', dispatch.overrideReason);
  await updateOrder(context, order.id);
}

export async function voidDispatch(context: MemberContext, id: string, reason: string): Promise<void> {
  const dispatch = await getDispatch(context, id);
  await voidEntry(context, 'dispatch', dispatch, reason);
  await addToLines(
    context,
    dispatch.lines.map(({ lineId, quantity }) => ({ lineId, dispatched: -quantity })),
  );
}
