import { sum } from '@factory-ops/domain/common/decimal';
import { nameKey } from '@factory-ops/domain/common/names';
import type { Page } from '@factory-ops/domain/common/schemas';
import { holdReasons } from '@factory-ops/domain/stock/holds';
import type { Batch, BatchQuery } from '@factory-ops/domain/stock/schemas';
import { and, eq, isNotNull, not, sql } from 'drizzle-orm';

import { batches, batchLevels } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { products } from '../products/tables';

const fields = {
  stored: batches,
  productName: products.name,
  unit: products.unit,
  releasedByName: sql<string>`(select name from app.member_names person where person.id = batches.released_by)`,
  sites: sql<Batch['sites']>`(
    select coalesce(json_agg(json_build_object(
      'siteId', site.id, 'siteName', site.name, 'quantity', held.quantity) order by site.name_key), '[]')
    from batch_levels held join app.site_names site on site.id = held.site_id
    where held.batch_id = batches.id and held.quantity <> 0)`,
};
const ofItsProduct = eq(products.id, batches.productId);
const newestFirst = keyset('desc', batches.receivedAt, batches.id);

type BatchRow = Pick<Batch, 'productName' | 'unit' | 'sites'> & {
  stored: typeof batches.$inferSelect;
  releasedByName: string;
};

function toBatch({ stored, releasedByName, ...row }: BatchRow): Batch {
  const { id, productId, batchNo, receivedAt, onHold, releasedAt, releaseReason } = stored;
  return {
    id,
    productId,
    batchNo,
    receivedAt,
    onHold,
    ...row,
    holdReasons: holdReasons(stored),
    onHand: sum(row.sites.map((site) => site.quantity)),
    release: releasedAt ? { at: releasedAt, byName: releasedByName, reason: releaseReason ?? '' } : null,
  };
}

/** With `siteId`, the batches that are in stock there. */
export async function listBatches({ tx }: MemberContext, query: BatchQuery): Promise<Page<Batch>> {
  const live = tx
    .select({ id: batchLevels.batchId })
    .from(batchLevels)
    .where(
      and(
        sql`${batchLevels.quantity} > 0`,
        matching(batchLevels.productId, query.productId),
        matching(batchLevels.siteId, query.siteId),
      ),
    );
  // As an array, the few live batches lead the search instead of filtering all the used-up ones.
  const inStock = sql`(${batches.id} = any(array${live}))`;
  const page = await listPage(
    tx
      .select({ ...fields, cursor: newestFirst.cursor })
      .from(batches)
      .innerJoin(products, ofItsProduct),
    newestFirst,
    query,
    [
      isNotNull(batches.receivedAt),
      matching(batches.productId, query.productId),
      matching(batches.batchKey, query.batchNo && nameKey(query.batchNo)),
      matching(batches.onHold, query.onHold),
      query.inStock === false ? not(inStock) : query.inStock || query.siteId ? inStock : undefined,
      searching(query.q, batches.batchKey, products.nameKey),
    ],
  );
  return { ...page, items: page.items.map(toBatch) };
}

export async function getBatch({ tx }: MemberContext, id: string): Promise<Batch> {
  return toBatch(
    found(await tx.select(fields).from(batches).innerJoin(products, ofItsProduct).where(eq(batches.id, id))),
  );
}
