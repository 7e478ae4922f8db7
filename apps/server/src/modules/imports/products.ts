import { Refusal } from '@factory-ops/domain/common/refusal';
import { PRODUCT_HEADINGS, type ProductField } from '@factory-ops/domain/imports/columns';
import {
  planProducts,
  type ProductValues,
  type StoredProduct,
} from '@factory-ops/domain/imports/product-rows';
import { type ProductImportFields, productImportFields } from '@factory-ops/domain/imports/schemas';
import { sql } from 'drizzle-orm';

import type { Importer, Saved } from './service';
import type { MemberContext } from '../../platform/context';
import { productKeys } from '../products/service';
import { products } from '../products/tables';
import { listSites } from '../sites/queries';
import { requireWritableSite } from '../sites/service';
import { postMovements } from '../stock/ledger';

const OPENING_REASON = 'Opening stock';

/** The site that was asked for, or else the only one. */
async function siteFor(context: MemberContext, asked: string | null | undefined): Promise<string | null> {
  if (asked) return requireWritableSite(context, asked).then(() => asked);
  const { items, nextCursor } = await listSites(context, { limit: 1 });
  return nextCursor ? null : (items[0]?.id ?? null);
}

async function storedProducts({ tx }: MemberContext, siteId: string | null): Promise<StoredProduct[]> {
  const { rows } = await tx.execute<StoredProduct & Record<string, unknown>>(sql`
    select id, name, code, type, category, description, unit,
      coalesce(level.min, 0)::float8 as min, level.max::float8, coalesce(level.entries, 0) > 0 as "hasMoved"
    from products left join lateral (
      select * from stock_levels where product_id = products.id and site_id = ${siteId} limit 1) level on true`);
  return rows;
}

async function saveProducts({ tx }: MemberContext, rows: Saved<ProductValues>[]): Promise<void> {
  await tx.execute(sql`
    insert into products (id, name, name_key, code, code_key, type, category, description, unit)
    select * from json_to_recordset(${JSON.stringify(rows.map((row) => ({ ...row, ...productKeys(row) })))}) as r(
      id uuid, name text, "nameKey" text, code text, "codeKey" text, type text, category text, description text, unit text)
    on conflict on constraint products_pkey do update set
      name = excluded.name, name_key = excluded.name_key, code = excluded.code, code_key = excluded.code_key,
      type = excluded.type, category = excluded.category, description = excluded.description,
      version = products.version + 1`);
}

async function saveStock(
  context: MemberContext,
  rows: Saved<ProductValues>[],
  siteId: string,
): Promise<void> {
  const limits = rows.map(({ id, min, max }) => ({ id, min, max }));
  // A product with no limits and no level gets none, so that it stays off the stock list.
  await context.tx.execute(sql`
    insert into stock_levels (product_id, site_id, min, max)
    select id, ${siteId}::uuid, min, max from json_to_recordset(${JSON.stringify(limits)}) as r(id uuid, min numeric, max numeric)
    where min > 0 or max is not null
      or (select true from stock_levels where product_id = r.id and site_id = ${siteId}::uuid)
    on conflict on constraint stock_levels_pkey do update set min = excluded.min, max = excluded.max`);
  await postMovements(
    context,
    rows
      .filter(({ opening }) => opening > 0)
      .map(({ id, opening }) => ({
        productId: id,
        siteId,
        type: 'in',
        quantity: opening,
        reason: OPENING_REASON,
      })),
  );
}

export const productImporter: Importer<ProductField, ProductImportFields, ProductValues> = {
  headings: PRODUCT_HEADINGS,
  fields: productImportFields,
  // In the ledger's own order, since a product's row is also the lock on its stock.
  lock: ({ tx }) => tx.select({ id: products.id }).from(products).orderBy(products.id).for('no key update'),
  async prepare(context, table, fields) {
    const siteId = await siteFor(context, fields.siteId);
    const plan = planProducts(table, await storedProducts(context, siteId), fields.type);
    if (!siteId && plan.rows.some(({ values }) => values.opening || values.min || values.max !== null))
      throw new Refusal('import_needs_site', { field: 'siteId' });
    return {
      plan,
      openingStocks: plan.rows.filter(({ values }) => values.opening > 0).length,
      async save(rows) {
        await saveProducts(context, rows);
        if (siteId) await saveStock(context, rows, siteId);
      },
    };
  },
};
