import { PRODUCT_TYPES } from '@factory-ops/domain/products/rules';
import type { SpecParam, TestParam } from '@factory-ops/domain/products/schemas';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { companyId, editableRecord, keyOf, quantity, reference } from '../../platform/database/columns';

export const products = pgTable(
  'products',
  {
    ...editableRecord(),
    name: text().notNull(),
    nameKey: text().notNull(),
    code: text(),
    codeKey: text(),
    description: text().notNull().default(''),
    type: text({ enum: PRODUCT_TYPES }).notNull(),
    category: text().notNull().default(''),
    unit: text().notNull(),
    testParams: jsonb().$type<TestParam[]>().notNull().default([]),
    specParams: jsonb().$type<SpecParam[]>().notNull().default([]),
    /** How many units the recipe's materials make; null without a recipe. */
    recipePer: quantity(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    keyOf(table),
    index('products_by_name').on(table.companyId, table.nameKey, table.id),
    uniqueIndex('products_code').on(table.companyId, table.codeKey),
  ],
);

export const recipeMaterials = pgTable(
  'recipe_materials',
  {
    companyId: companyId(),
    productId: uuid().notNull(),
    materialId: uuid().notNull(),
    position: integer().notNull(),
    quantity: quantity().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'recipe_materials_pkey',
      columns: [table.companyId, table.productId, table.materialId],
    }),
    reference(table, table.productId, products).onDelete('cascade'),
    reference(table, table.materialId, products),
    index().on(table.companyId, table.materialId),
  ],
);
