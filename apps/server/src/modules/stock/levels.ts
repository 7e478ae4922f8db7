import { addDays, BUSINESS_ZONE, dayOf, instantOn } from '@factory-ops/domain/common/days';
import { subtract } from '@factory-ops/domain/common/decimal';
import type { Page } from '@factory-ops/domain/common/schemas';
import { type AlertState, alertStateOf, levelId, type LevelKey } from '@factory-ops/domain/stock/levels';
import type {
  LevelHistory,
  LevelQuery,
  Limits,
  StockLevel,
  StockSummary,
} from '@factory-ops/domain/stock/schemas';
import { and, desc, eq, gt, gte, lt, type SQL, sql } from 'drizzle-orm';

import { lockStock } from './ledger';
import { stockLevels, stockMovements } from './tables';
import type { MemberContext } from '../../platform/context';
import { type Keyset, keyset, listPage, matching, searching } from '../../platform/database/lists';
import { CALLER } from '../../platform/database/policies';
import { found } from '../../platform/database/records';
import { products } from '../products/tables';

const RECENT_LEVELS = 8;
const RECENT_MOVEMENTS = 200;

const isLow = lt(stockLevels.onHand, stockLevels.min);
const isOver = gt(stockLevels.onHand, stockLevels.max);
const isHeld = gt(stockLevels.onHold, 0);
const IN_STATE: Record<AlertState, SQL> = {
  low: isLow,
  over: isOver,
  normal: sql`(${isLow} or ${isOver}) is not true`,
};

// An archived product or site stays in the list for as long as it has stock.
const ofListedProduct = sql`(not ${products.archived} or ${stockLevels.onHand} > 0)`;
const atListedSite = sql`(${stockLevels.onHand} > 0 or ${stockLevels.siteId} not in (select id from app.site_names where archived))`;
export const isListedLevel = and(ofListedProduct, atListedSite);

const FIRST_SITE = sql.raw(`(
  select id from app.site_names order by archived, id = any(${CALLER.sites}::uuid[]) desc, name_key limit 1)`);

/** Where a product has no level yet, `siteId` says at which site its zero is shown. */

function levelFields(siteId: SQL<string>) {
  return {
    productId: products.id,
    productName: products.name,
    productCode: products.code,
    productType: products.type,
    unit: products.unit,
    siteId,
    siteName: sql<string>`(select name from app.site_names site where site.id = ${siteId})`,
    onHand: stockLevels.onHand,
    onHold: stockLevels.onHold,
    min: stockLevels.min,
    max: stockLevels.max,
  };
}

type LevelRow = Omit<StockLevel, 'id' | 'available' | 'alertState' | 'onHand' | 'onHold' | 'min'> &
  Record<'onHand' | 'onHold' | 'min', number | null>;

function toLevel(row: LevelRow): StockLevel {
  const level = { ...row, onHand: row.onHand ?? 0, onHold: row.onHold ?? 0, min: row.min ?? 0 };
  return {
    id: levelId(row),
    ...level,
    available: subtract(level.onHand, level.onHold),
    alertState: alertStateOf(level),
  };
}

/** The order spans two tables, so the cursor's name is repeated on its own for the products' index. */
function byProductName(siteId: SQL): Keyset {
  const order = keyset('asc', products.nameKey, products.id, siteId);
  return {
    ...order,
    after: (cursor) =>
      sql`${order.after(cursor)} and ${products.nameKey} >= (${Buffer.from(cursor, 'base64url').toString()}::json ->> 0)`,
  };
}

/** A product that has no level yet shows once at zero: at the site asked for, or else at the member's first. */
export async function listLevels({ tx }: MemberContext, query: LevelQuery): Promise<Page<StockLevel>> {
  const siteId = sql<string>`coalesce(${stockLevels.siteId}, ${query.siteId ?? FIRST_SITE})`;
  const order = byProductName(siteId);
  const page = await listPage(
    tx
      .select({ ...levelFields(siteId), cursor: order.cursor })
      .from(products)
      .leftJoin(
        stockLevels,
        and(eq(stockLevels.productId, products.id), matching(stockLevels.siteId, query.siteId), atListedSite),
      ),
    order,
    query,
    [
      ofListedProduct,
      query.siteId ? sql`exists (select from app.site_names where id = ${query.siteId})` : undefined,
      matching(products.id, query.productId),
      matching(products.type, query.productType),
      query.alertState && IN_STATE[query.alertState],
      query.onHold === undefined ? undefined : query.onHold ? isHeld : sql`${isHeld} is not true`,
      searching(query.q, products.nameKey, products.codeKey),
    ],
  );
  return { ...page, items: page.items.map(toLevel) };
}

export async function getLevel({ tx }: MemberContext, { productId, siteId }: LevelKey): Promise<StockLevel> {
  const rows = await tx
    .select(levelFields(sql<string>`${siteId}::uuid`))
    .from(products)
    .leftJoin(stockLevels, and(eq(stockLevels.productId, products.id), eq(stockLevels.siteId, siteId)))
    .where(eq(products.id, productId));
  return toLevel(found(rows.filter((row) => row.siteName !== null)));
}

/** The levels that moved last, the member's own first. */
export async function listRecentLevels({ tx, memberId }: MemberContext): Promise<Page<StockLevel>> {
  const latest = tx
    .select({
      productId: stockMovements.productId,
      siteId: stockMovements.siteId,
      byId: stockMovements.byId,
      at: stockMovements.at,
    })
    .from(stockMovements)
    .orderBy(desc(stockMovements.at))
    .limit(RECENT_MOVEMENTS)
    .as('latest');
  const rows = await tx
    .select(levelFields(sql<string>`${stockLevels.siteId}`))
    .from(latest)
    .innerJoin(
      stockLevels,
      and(eq(stockLevels.productId, latest.productId), eq(stockLevels.siteId, latest.siteId)),
    )
    .innerJoin(products, eq(products.id, latest.productId))
    .where(isListedLevel)
    .groupBy(
      products.companyId,
      products.id,
      stockLevels.companyId,
      stockLevels.productId,
      stockLevels.siteId,
    )
    .orderBy(
      sql`max(${latest.at}) filter (where ${latest.byId} = ${memberId}) desc nulls last, max(${latest.at}) desc`,
    )
    .limit(RECENT_LEVELS);
  return { items: rows.map(toLevel), nextCursor: null };
}

/** How many rows the list has under each of its alert filters. */
export async function summarizeStock({ tx }: MemberContext, siteId?: string): Promise<StockSummary> {
  const countOf = (condition: SQL): SQL<number> => sql`count(*) filter (where ${condition})`.mapWith(Number);
  return found(
    await tx
      .select({ low: countOf(isLow), over: countOf(isOver), onHold: countOf(isHeld) })
      .from(stockLevels)
      .innerJoin(products, eq(products.id, stockLevels.productId))
      .where(
        and(sql`(${isLow} or ${isOver} or ${isHeld})`, isListedLevel, matching(stockLevels.siteId, siteId)),
      ),
  );
}

export async function setLimits(context: MemberContext, key: LevelKey, limits: Limits): Promise<void> {
  await lockStock(context, [key.productId]);
  await getLevel(context, key);
  await context.tx
    .insert(stockLevels)
    .values({ ...key, ...limits })
    .onConflictDoUpdate({
      target: [stockLevels.companyId, stockLevels.productId, stockLevels.siteId],
      set: limits,
    });
}

/** The level at the end of each of the last `days` days, worked back from today's. */
export async function getLevelHistory(
  context: MemberContext,
  key: LevelKey,
  days: number,
): Promise<LevelHistory> {
  const today = dayOf(context.now);
  let { onHand } = await getLevel(context, key);
  const rows = await context.tx
    .select({
      day: sql<string>`to_char(${stockMovements.at} at time zone ${BUSINESS_ZONE}, 'YYYY-MM-DD')`,
      change: sql`sum(${stockMovements.change})`.mapWith(Number),
    })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.productId, key.productId),
        eq(stockMovements.siteId, key.siteId),
        gte(stockMovements.at, instantOn(addDays(today, 1 - days)).toISOString()),
      ),
    )
    .groupBy(sql`1`);
  const changes = new Map(rows.map(({ day, change }) => [day, change]));
  const items: LevelHistory['items'] = [];
  for (let back = 0; back < days; back += 1) {
    const day = addDays(today, -back);
    // An Out can be dated before the In that covered it.
    items.unshift({ day, onHand: Math.max(onHand, 0) });
    onHand = subtract(onHand, changes.get(day) ?? 0);
  }
  return { items };
}
