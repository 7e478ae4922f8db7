import { endingOf, roomOn, totalFor } from './quantities';
import type { NewDispatch, Order, OrderLine } from './schemas';
import { formatQuantity, subtract, sum } from '../common/decimal';
import { nameKey } from '../common/names';
import type { Problem } from '../common/problems';
import { can, type Role } from '../company/permissions';

export type FieldProblem = Problem & { field?: string };
type Parts = NewDispatch['lines'];

export function shortEndingProblem(
  lines: Parameters<typeof endingOf>[0],
  role: Role,
  reason: string | null | undefined,
): FieldProblem | undefined {
  if (endingOf(lines) !== 'far_short') return undefined;
  if (!can(role, 'orders.manage')) return { code: 'short_needs_admin' };
  return reason ? undefined : { code: 'short_needs_reason', field: 'reason' };
}

/** The first of the lines to be sent whose product failed its latest dispatch test. */
export function failedLineOf(
  { lines, failedProductIds }: Pick<Order, 'lines' | 'failedProductIds'>,
  parts: readonly { lineId: string }[],
): OrderLine | undefined {
  return lines.find(
    (line) => failedProductIds.includes(line.productId) && parts.some((part) => part.lineId === line.id),
  );
}

/** All that the order alone can say against a dispatch. Whether the stock is there, only the ledger knows. */
export function dispatchProblem(
  order: Pick<Order, 'lines' | 'failedProductIds'>,
  { lines: parts, overrideReason }: Pick<NewDispatch, 'lines' | 'overrideReason'>,
  role: Role,
): FieldProblem | undefined {
  for (const [index, { lineId }] of parts.entries()) {
    const line = order.lines.find(({ id }) => id === lineId);
    if (!line) return { code: 'unknown_reference', field: `lines.${index}.lineId` };
    if (totalFor(lineId, parts.slice(0, index + 1)) > roomOn(line)) {
      const max = formatQuantity(roomOn(line), line.unit);
      return { code: 'over_allowance', field: `lines.${index}.quantity`, params: { max } };
    }
  }
  const failed = failedLineOf(order, parts);
  if (!failed) return undefined;
  const params = { product: failed.productName };
  if (!can(role, 'orders.manage')) return { code: 'failed_test_needs_admin', params };
  return overrideReason ? undefined : { code: 'failed_test_needs_reason', field: 'overrideReason', params };
}

/** The batches made for a line, oldest first, with what of each has not left on this order. */
function batchesLeft(
  order: Pick<Order, 'production' | 'dispatches'>,
  lineId: string,
): { batchNo: string; left: number }[] {
  const made = order.production.flatMap(({ batchNo, quantity, ...entry }) =>
    batchNo && entry.lineId === lineId && !entry.voidedAt ? [{ batchNo, quantity }] : [],
  );
  const sent = order.dispatches
    .filter((dispatch) => !dispatch.voidedAt)
    .flatMap((dispatch) => dispatch.lines)
    .flatMap((line) => (line.lineId === lineId ? line.batches : []));
  const totalOf = (key: string, batches: typeof made): number =>
    sum(batches.filter((batch) => nameKey(batch.batchNo) === key).map((batch) => batch.quantity));
  return [...new Map(made.map(({ batchNo }) => [nameKey(batchNo), batchNo]))].map(([key, batchNo]) => ({
    batchNo,
    left: subtract(totalOf(key, made), totalOf(key, sent)),
  }));
}

/** Spreads `quantity` of a line over the batches made for it. What they do not cover names no batch. */
export function spreadOverBatches(
  order: Pick<Order, 'production' | 'dispatches'>,
  lineId: string,
  quantity: number,
): Parts {
  const parts: Parts = [];
  let rest = quantity;
  for (const { batchNo, left } of batchesLeft(order, lineId)) {
    const taken = Math.min(left, rest);
    if (taken <= 0) continue;
    parts.push({ lineId, quantity: taken, batchNo });
    rest = subtract(rest, taken);
  }
  return rest > 0 ? [...parts, { lineId, quantity: rest }] : parts;
}
