import { nameKey } from '@factory-ops/domain/common/names';
import { levelId, type LevelKey } from '@factory-ops/domain/stock/levels';
import { changeOf, type SourceKind } from '@factory-ops/domain/stock/movements';
import type { StockShortage } from '@factory-ops/domain/stock/shortages';
import { type SQL, sql } from 'drizzle-orm';

import { type Entry, type LocalShortage, namedBatches, type OpenLevel, type Posting } from './posting';
import type { MemberContext } from '../../platform/context';

/** A group this large comes from an import, which may have just added its products. */
const MANY_LEVELS = 500;

export interface Source {
  kind: SourceKind;
  id: string;
}

/** `product` and `siteArchived` are null where the company has no such product or site. */
export type FoundLevel = Omit<OpenLevel, 'product'> & {
  product: OpenLevel['product'] | null;
  siteArchived: boolean | null;
};

/** Locks and reads every level that the entries touch, with the batches that they may need. */
export async function openLevels({ tx }: MemberContext, entries: Entry[]): Promise<FoundLevel[]> {
  const wanted = new Map<string, LevelKey & { batchKeys: string[]; allBatches: boolean }>();
  for (const entry of entries) {
    const named = namedBatches(entry);
    const allocates = changeOf(entry) < 0 && !entry.batchNo;
    for (const siteId of entry.toSiteId ? [entry.siteId, entry.toSiteId] : [entry.siteId]) {
      const key = { productId: entry.productId, siteId };
      const level = wanted.get(levelId(key)) ?? { ...key, batchKeys: [], allBatches: false };
      level.batchKeys.push(...named.map(({ batchNo }) => nameKey(batchNo)));
      level.allBatches ||= allocates;
      wanted.set(levelId(key), level);
    }
  }
  if (wanted.size > MANY_LEVELS) await tx.execute(sql`select app.recount_products()`);
  const { rows } = await tx.execute<{ levels: FoundLevel[] }>(
    sql`select app.open_stock(${JSON.stringify([...wanted.values()])}) as levels`,
  );
  return rows.flatMap((row) => row.levels);
}

const rowsOf = (rows: object[], columns: string): SQL =>
  sql`json_to_recordset(${JSON.stringify(rows)}) as r(${sql.raw(columns)})`;

function batchWrites({ arrivals, changedBatches, movements }: Posting, at: string): SQL {
  const balances = [...changedBatches].map(([{ id, quantity }, { productId, siteId }]) => ({
    id,
    productId,
    siteId,
    quantity,
  }));
  const shares = movements.flatMap(({ id, change, batches }) =>
    batches.map(({ batchId, quantity }) => ({ id, batchId, change: Math.sign(change) * quantity })),
  );
  return sql`
    arrivals as (
      insert into batches (id, product_id, batch_no, batch_key, on_hold, returned, received_at)
      select r.*, ${at}::timestamptz from ${rowsOf(
        [...arrivals.values()],
        'id uuid, "productId" uuid, "batchNo" text, "batchKey" text, "onHold" boolean, returned boolean',
      )}
      on conflict on constraint batches_pkey do update set received_at = excluded.received_at),
    balances as (
      insert into batch_levels (batch_id, product_id, site_id, quantity)
      select * from ${rowsOf(balances, 'id uuid, "productId" uuid, "siteId" uuid, quantity numeric')}
      on conflict on constraint batch_levels_pkey do update set quantity = excluded.quantity),
    shares as (
      insert into movement_batches (movement_id, batch_id, change)
      select * from ${rowsOf(shares, 'id uuid, "batchId" uuid, change numeric')}),`;
}

/** Writes the movements, levels and batches in one statement, however many there are. */
export async function savePosting(
  { tx, memberId, now }: MemberContext,
  posting: Posting,
  at: string,
  source: Source | undefined,
): Promise<void> {
  const levels = posting.levels.map(({ product: _product, batches: _batches, ...figures }) => figures);
  const movements = posting.movements.map(({ entry, batches: _batches, ...figures }) => ({
    ...entry,
    ...figures,
    reversesId: entry.reverses?.id,
  }));
  await tx.execute(sql`
    with ${posting.changedBatches.size > 0 ? batchWrites(posting, at) : undefined}
    levels as (
      insert into stock_levels (product_id, site_id, on_hand, on_hold, entries)
      select * from ${rowsOf(levels, '"productId" uuid, "siteId" uuid, "onHand" numeric, "onHold" numeric, entries integer')}
      on conflict on constraint stock_levels_pkey
      do update set on_hand = excluded.on_hand, on_hold = excluded.on_hold, entries = excluded.entries)
    insert into stock_movements (
      id, product_id, site_id, position, type, change, balance, reason, reference, disposal,
      order_id, partner_id, reverses_id, source_kind, source_id, by_id, at, arrived_at)
    select r.*, ${source?.kind ?? null}::text, ${source?.id ?? null}::uuid, ${memberId}::uuid,
      ${at}::timestamptz, ${now.toISOString()}::timestamptz
    from ${rowsOf(
      movements,
      `id uuid, "productId" uuid, "siteId" uuid, position integer, type text, change numeric, balance numeric,
       reason text, reference text, disposal text, "orderId" uuid, "partnerId" uuid, "reversesId" uuid`,
    )}`);
}

/** Adds to each shortage the other sites that have the goods. */
export async function locateGoods(
  { tx }: MemberContext,
  shortages: LocalShortage[],
): Promise<StockShortage[]> {
  const asked = shortages.map(({ productId, siteId, batchNo }, place) => ({
    place,
    productId,
    siteId,
    batchKey: batchNo && nameKey(batchNo),
  }));
  const { rows } = await tx.execute<{
    place: number;
    siteId: string;
    siteName: string;
    available: number;
  }>(sql`
    select r.place, site.id as "siteId", site.name as "siteName", stock.available::float8 as available
    from ${rowsOf(asked, 'place integer, "productId" uuid, "siteId" uuid, "batchKey" text')}, lateral (
      select site_id, on_hand - on_hold as available from stock_levels
      where r."batchKey" is null and product_id = r."productId"
      union all
      select l.site_id, l.quantity from batches b join batch_levels l on l.batch_id = b.id
      where b.product_id = r."productId" and b.batch_key = r."batchKey" and not b.on_hold
    ) stock join app.site_names site on site.id = stock.site_id
    where stock.site_id <> r."siteId" and stock.available > 0
    order by stock.available desc`);
  return shortages.map(({ field: _field, ...shortage }, index) => ({
    ...shortage,
    elsewhere: rows.filter(({ place }) => place === index).map(({ place: _place, ...site }) => site),
  }));
}
