import { addDays, instantOn } from '@factory-ops/domain/common/days';
import type { Page } from '@factory-ops/domain/common/schemas';
import { shortNumber } from '@factory-ops/domain/stock/movements';
import type { Movement, MovementQuery, Transfer } from '@factory-ops/domain/stock/schemas';
import { and, eq, getTableColumns, gte, isNull, lt, sql } from 'drizzle-orm';

import { batchesOfMovement, isReversed } from './ledger';
import { stockMovements } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { products } from '../products/tables';

const { companyId: _companyId, position, ...columns } = getTableColumns(stockMovements);
const fields = {
  ...columns,
  productName: products.name,
  unit: products.unit,
  siteName: sql<string>`(select name from app.site_names site where site.id = stock_movements.site_id)`,
  byName: sql<string>`(select name from app.member_names person where person.id = stock_movements.by_id)`,
  orderNumber: sql<string | null>`(select number from orders where orders.id = stock_movements.order_id)`,
  partnerName: sql<string | null>`(select name from partners where partners.id = stock_movements.partner_id)`,
  batches: batchesOfMovement,
  reversed: isReversed,
};
const ofItsProduct = eq(products.id, stockMovements.productId);
const byTime = keyset('desc', stockMovements.at, stockMovements.id);
const byArrival = keyset('desc', position);

function toMovement({
  change,
  ...row
}: Omit<Movement, 'quantity' | 'batchNo'> & { change: number }): Movement {
  const whole = row.batches.find((batch) => batch.quantity === Math.abs(change));
  return { ...row, quantity: row.type === 'out' ? -change : change, batchNo: whole?.batchNo ?? null };
}

/** One level's ledger runs in order of arrival, so that each balance follows from the one below it. */
export async function listMovements({ tx }: MemberContext, query: MovementQuery): Promise<Page<Movement>> {
  const order = query.productId && query.siteId ? byArrival : byTime;
  const page = await listPage(
    tx
      .select({ ...fields, cursor: order.cursor })
      .from(stockMovements)
      .innerJoin(products, ofItsProduct),
    order,
    query,
    [
      matching(stockMovements.productId, query.productId),
      matching(stockMovements.siteId, query.siteId),
      matching(stockMovements.orderId, query.orderId),
      matching(stockMovements.partnerId, query.partnerId),
      matching(stockMovements.type, query.type),
      query.batchId
        ? sql`${stockMovements.id} in (select movement_id from movement_batches where batch_id = ${query.batchId})`
        : undefined,
      query.from ? gte(stockMovements.at, instantOn(query.from).toISOString()) : undefined,
      query.to ? lt(stockMovements.at, instantOn(addDays(query.to, 1)).toISOString()) : undefined,
      searching(query.q, products.nameKey, products.codeKey, sql`lower(${stockMovements.reference})`),
    ],
  );
  return { ...page, items: page.items.map(toMovement) };
}

export async function getMovement({ tx }: MemberContext, id: string): Promise<Movement> {
  return toMovement(
    found(
      await tx
        .select(fields)
        .from(stockMovements)
        .innerJoin(products, ofItsProduct)
        .where(eq(stockMovements.id, id)),
    ),
  );
}

/** A transfer is its two movements; the Out carries the transfer's id. */
export async function getTransfer({ tx }: MemberContext, id: string): Promise<Transfer> {
  const halves = await tx
    .select(fields)
    .from(stockMovements)
    .innerJoin(products, ofItsProduct)
    .where(
      and(
        eq(stockMovements.sourceId, id),
        eq(stockMovements.sourceKind, 'transfer'),
        isNull(stockMovements.reversesId),
      ),
    );
  const from = found(halves.filter((half) => half.type === 'out'));
  const { productId, productName, unit, batches, reversed, byName, at, ...to } = found(
    halves.filter((half) => half.type === 'in'),
  );
  return {
    id,
    number: shortNumber('TR', { id, at }),
    productId,
    productName,
    unit,
    quantity: to.change,
    batches,
    fromSiteId: from.siteId,
    fromSiteName: from.siteName,
    toSiteId: to.siteId,
    toSiteName: to.siteName,
    vehicle: to.reference,
    note: to.reason,
    reversed,
    byName,
    at,
  };
}
