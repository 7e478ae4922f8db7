import { Refusal } from '@factory-ops/domain/common/refusal';
import { mayWriteAt } from '@factory-ops/domain/company/permissions';
import type { MovementType } from '@factory-ops/domain/stock/levels';
import type { ShortageDetails } from '@factory-ops/domain/stock/shortages';
import { and, eq, getTableColumns, gt, isNull, type SQL, sql } from 'drizzle-orm';

import { type FoundLevel, locateGoods, openLevels, savePosting, type Source } from './ledger-store';
import { type BatchShare, type Entry, type OpenLevel, type PostedMovement, Posting } from './posting';
import { stockLevels, stockMovements } from './tables';
import type { MemberContext } from '../../platform/context';

export type { BatchShare, Entry, PostedMovement, Source };

/** Select this beside `stockMovements` for the batches that each movement took or brought. */
export const batchesOfMovement = sql<BatchShare[]>`(
  select coalesce(json_agg(json_build_object(
    'batchId', b.id, 'batchNo', b.batch_no, 'quantity', abs(share.change)) order by b.received_at, b.batch_key), '[]')
  from movement_batches share join batches b on b.id = share.batch_id
  where share.movement_id = stock_movements.id)`;

export const isReversed = sql<boolean>`coalesce((
  select true from stock_movements later where later.reverses_id = stock_movements.id), false)`;

/** Holds the stock of these products until the transaction ends. Name all of them at once, or two requests can deadlock. */
export async function lockStock({ tx }: MemberContext, productIds: string[]): Promise<void> {
  await tx.execute(sql`select app.lock_stock(${sql.param(productIds)})`);
}

/** Those of the products that have ever had a movement. */
export async function trackedProducts({ tx }: MemberContext, productIds: string[]): Promise<Set<string>> {
  const rows = await tx
    .selectDistinct({ productId: stockLevels.productId })
    .from(stockLevels)
    .where(and(sql`${stockLevels.productId} = any(${sql.param(productIds)})`, gt(stockLevels.entries, 0)));
  return new Set(rows.map((row) => row.productId));
}

function requireUsable(context: MemberContext, entries: Entry[], levels: FoundLevel[]): OpenLevel[] {
  const archived = new Map(levels.map((level) => [level.siteId, level.siteArchived]));
  const requireOpen = (siteId: string, field: string): void => {
    if (archived.get(siteId) === null) throw new Refusal('unknown_reference', { field });
    if (archived.get(siteId)) throw new Refusal('site_archived', { field });
  };
  for (const { siteId, toSiteId, reverses, type } of entries) {
    const field = toSiteId ? 'fromSiteId' : 'siteId';
    if (!reverses) requireOpen(siteId, field);
    if (toSiteId) requireOpen(toSiteId, 'toSiteId');
    // Undoing a transfer is a transfer back, so its In needs no rights of its own.
    const comesBack = reverses && type === 'in' && entries.length > 1;
    if (!comesBack && !mayWriteAt(context, siteId)) throw new Refusal('site_not_yours', { field });
  }
  return levels.map(({ product, ...level }) => {
    if (!product) throw new Refusal('unknown_reference', { field: 'productId' });
    return { ...level, product };
  });
}

async function notEnoughStock(context: MemberContext, { shortages }: Posting): Promise<Refusal> {
  const details: ShortageDetails = { shortages: await locateGoods(context, shortages) };
  const fields = shortages.flatMap(({ field }) =>
    field ? [[field, { code: 'not_enough_stock' }] as const] : [],
  );
  return new Refusal('not_enough_stock', {
    details,
    fieldProblems: fields.length > 0 ? Object.fromEntries(fields) : undefined,
  });
}

/**
 * Posts the entries in order, all or none, in two statements. It checks the sites and products, allocates
 * batches and respects holds. A refusal lists every shortage.
 */
export async function postMovements(
  context: MemberContext,
  entries: Entry[],
  { at = context.now.toISOString(), source }: { at?: string; source?: Source } = {},
): Promise<PostedMovement[]> {
  if (entries.length === 0) return [];
  const posting = new Posting(requireUsable(context, entries, await openLevels(context, entries)));
  for (const entry of entries) posting.post(entry);
  if (posting.shortages.length > 0) throw await notEnoughStock(context, posting);
  await savePosting(context, posting, at, source);
  return posting.movements;
}

const OPPOSITE: Record<MovementType, MovementType> = { in: 'out', out: 'in', adjust: 'adjust' };

/**
 * Posts the opposite of a source's movements, or of one movement that has no source, batch for batch.
 * `firstId` gives the reversal of one movement a known id.
 */
export async function reverseMovements(
  context: MemberContext,
  target: Source | { movementId: string },
  reason: string,
  firstId?: string,
): Promise<PostedMovement[]> {
  const source = 'kind' in target ? target : undefined;
  const chosen: SQL | undefined =
    'kind' in target
      ? and(eq(stockMovements.sourceId, target.id), eq(stockMovements.sourceKind, target.kind))
      : eq(stockMovements.id, target.movementId);
  const originals = await context.tx
    .select({
      ...getTableColumns(stockMovements),
      batches: batchesOfMovement,
      reversed: isReversed,
    })
    .from(stockMovements)
    .where(and(chosen, isNull(stockMovements.reversesId)))
    // What comes back is posted before what leaves.
    .orderBy(stockMovements.change);
  if (originals.some((original) => original.reversed)) throw new Refusal('already_reversed');
  const entries = originals.map(
    ({ id, productId, siteId, type, change, orderId, partnerId, batches }, index): Entry => ({
      id: index === 0 ? firstId : undefined,
      productId,
      siteId,
      type: OPPOSITE[type],
      quantity: type === 'adjust' ? -change : Math.abs(change),
      reason,
      orderId,
      partnerId,
      reverses: { id, batches },
    }),
  );
  return postMovements(context, entries, { source });
}
