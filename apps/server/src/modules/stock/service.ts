import { subtract } from '@factory-ops/domain/common/decimal';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { entryTime, isCustomerReturn, shortNumber } from '@factory-ops/domain/stock/movements';
import type { NewCount, NewMovement, NewTransfer, WithReason } from '@factory-ops/domain/stock/schemas';
import { and, eq } from 'drizzle-orm';

import { listBatches } from './batches';
import { lockStock, postMovements, reverseMovements } from './ledger';
import { getLevel } from './levels';
import { stockMovements } from './tables';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/database/records';
import { orderLines } from '../orders/tables';

/** What leaves for an order's customer must be a dispatch, or the order would never count it. */
async function refuseDisguisedDispatch(
  { tx }: MemberContext,
  { type, disposal, orderId, productId }: NewMovement,
): Promise<void> {
  if (type !== 'out' || disposal || !orderId) return;
  const lines = await tx.$count(
    orderLines,
    and(eq(orderLines.orderId, orderId), eq(orderLines.productId, productId)),
  );
  if (lines > 0) throw new Refusal('use_dispatch', { field: 'orderId' });
}

export async function createMovement(context: MemberContext, movement: NewMovement): Promise<void> {
  const at = entryTime(movement, context.now);
  await refuseDisguisedDispatch(context, movement);
  // A return never joins the batch that it left as, which may still be good.
  const ownBatch = isCustomerReturn(movement) && {
    returned: true,
    batchNo: shortNumber(movement.batchNo ? `${movement.batchNo.slice(0, 30)}-RET` : 'RET', {
      id: movement.id,
      at,
    }),
  };
  await postMovements(context, [{ ...movement, ...ownBatch, field: 'quantity' }], { at });
}

export async function createTransfer(
  context: MemberContext,
  { fromSiteId, vehicle, note = '', ...transfer }: NewTransfer,
): Promise<void> {
  await postMovements(
    context,
    [{ ...transfer, type: 'out', siteId: fromSiteId, reason: note, reference: vehicle, field: 'quantity' }],
    { at: entryTime(transfer, context.now), source: { kind: 'transfer', id: transfer.id } },
  );
}

async function countedStock(
  context: MemberContext,
  { productId, siteId, batchNo }: Pick<NewCount, 'productId' | 'siteId' | 'batchNo'>,
): Promise<number> {
  if (!batchNo) return (await getLevel(context, { productId, siteId })).onHand;
  const { items } = await listBatches(context, { productId, batchNo, limit: 1 });
  return items[0]?.sites.find((site) => site.siteId === siteId)?.quantity ?? 0;
}

/** Posts the Adjust that brings the level to what was counted. */
export async function createCount(
  context: MemberContext,
  { counted, seenOnHand, ...count }: NewCount,
): Promise<void> {
  await lockStock(context, [count.productId]);
  const onHand = await countedStock(context, count);
  if (onHand !== seenOnHand) throw new Refusal('level_changed', { field: 'counted', details: { onHand } });
  if (onHand === counted) throw new Refusal('count_matches', { field: 'counted' });
  await postMovements(context, [
    { ...count, type: 'adjust', quantity: subtract(counted, onHand), field: 'counted' },
  ]);
}

/** Either half of a transfer reverses both. */
export async function reverseMovement(
  context: MemberContext,
  movementId: string,
  { id, reason }: WithReason,
): Promise<void> {
  const { sourceKind, sourceId, reversesId, productId } = found(
    await context.tx.select().from(stockMovements).where(eq(stockMovements.id, movementId)),
  );
  if (reversesId) throw new Refusal('reversal_is_final');
  if (sourceKind && sourceKind !== 'transfer') throw new Refusal('reverse_by_voiding');
  await lockStock(context, [productId]);
  await reverseMovements(context, sourceId ? { kind: 'transfer', id: sourceId } : { movementId }, reason, id);
}
