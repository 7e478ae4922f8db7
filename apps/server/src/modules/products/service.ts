import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { NewProduct, NewRecipe, ProductChanges } from '@factory-ops/domain/products/schemas';
import { eq, inArray, sql } from 'drizzle-orm';

import { products, recipeMaterials } from './tables';
import type { MemberContext } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { deleteUnlessUsed, lockRecord } from '../../platform/database/records';

export function productKeys({ name, code }: { name: string; code?: string | null }): {
  nameKey: string;
  codeKey: string | null;
} {
  return { nameKey: nameKey(name), codeKey: code ? nameKey(code) : null };
}

async function replaceRecipe(tx: Transaction, productId: string, recipe: NewRecipe | null): Promise<void> {
  await tx
    .update(products)
    .set({ recipePer: recipe?.per ?? null })
    .where(eq(products.id, productId));
  await tx.delete(recipeMaterials).where(eq(recipeMaterials.productId, productId));
  if (!recipe) return;
  const own = recipe.materials.findIndex((material) => material.productId === productId);
  if (own >= 0) throw new Refusal('recipe_uses_itself', { field: `recipe.materials.${own}.productId` });
  const materialIds = recipe.materials.map((material) => material.productId);
  const known = await tx.select({ id: products.id }).from(products).where(inArray(products.id, materialIds));
  const missing = materialIds.findIndex((materialId) => !known.some(({ id }) => id === materialId));
  if (missing >= 0)
    throw new Refusal('unknown_reference', { field: `recipe.materials.${missing}.productId` });
  await tx.insert(recipeMaterials).values(
    recipe.materials.map((material, position) => ({
      productId,
      materialId: material.productId,
      position,
      quantity: material.quantity,
    })),
  );
}

async function requireUnitUnused(tx: Transaction, id: string): Promise<void> {
  // The full lock waits for a first movement or order line that is being written, whose foreign key holds the row.
  await tx.select({ id: products.id }).from(products).where(eq(products.id, id)).for('update');
  const { rowCount } = await tx.execute(sql`
    select from stock_movements where product_id = ${id}
    union all select from order_lines where product_id = ${id}
    union all select from recipe_materials where material_id = ${id}
    union all select from recipe_materials where product_id = ${id}
    limit 1`);
  if (rowCount) throw new Refusal('unit_in_use', { field: 'unit' });
}

export async function createProduct(
  { tx }: MemberContext,
  { recipe, ...product }: NewProduct,
): Promise<void> {
  await tx.insert(products).values({ ...product, ...productKeys(product) });
  if (recipe) await replaceRecipe(tx, product.id, recipe);
}

export async function changeProduct(
  { tx }: MemberContext,
  id: string,
  { recipe, ...changes }: ProductChanges,
): Promise<void> {
  const stored = await lockRecord(tx, products, id, changes.version);
  if (changes.unit !== undefined && changes.unit !== stored.unit) await requireUnitUnused(tx, id);
  await tx
    .update(products)
    .set({ ...changes, ...productKeys({ ...stored, ...changes }), version: stored.version + 1 })
    .where(eq(products.id, id));
  if (recipe !== undefined) await replaceRecipe(tx, id, recipe);
}

export async function removeProduct({ tx }: MemberContext, id: string): Promise<void> {
  await lockRecord(tx, products, id);
  if (!(await deleteUnlessUsed(tx, products, id))) throw new Refusal('product_in_use');
}
