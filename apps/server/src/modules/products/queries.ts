import type { Page } from '@factory-ops/domain/common/schemas';
import type { Product, ProductQuery, Recipe } from '@factory-ops/domain/products/schemas';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import { products } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';

const { nameKey, codeKey, recipePer: _recipePer, ...columns } = getTableColumns(products);
const recipe = sql<Recipe | null>`case when products.recipe_per is not null then (
  select json_build_object('per', products.recipe_per, 'materials', json_agg(json_build_object(
    'productId', material.id, 'productName', material.name, 'unit', material.unit, 'quantity', part.quantity
  ) order by part.position))
  from recipe_materials part join products material on material.id = part.material_id
  where part.product_id = products.id) end`;
const fields = { ...columns, recipe };
const byName = keyset('asc', nameKey, products.id);

export function listProducts({ tx }: MemberContext, query: ProductQuery): Promise<Page<Product>> {
  return listPage(tx.select({ ...fields, cursor: byName.cursor }).from(products), byName, query, [
    eq(products.archived, query.archived ?? false),
    matching(products.type, query.type),
    matching(products.category, query.category),
    searching(query.q, nameKey, codeKey),
  ]);
}

/** With `field`, a missing product is reported at that field of the request. */
export async function getProduct({ tx }: MemberContext, id: string, field?: string): Promise<Product> {
  return found(await tx.select(fields).from(products).where(eq(products.id, id)), field);
}
