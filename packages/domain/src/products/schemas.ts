import { z } from 'zod';

import { PARAM_KINDS, PRODUCT_TYPES } from './rules';
import { because } from '../common/issues';
import {
  flag,
  freeText,
  id,
  listQuery,
  noRepeatsOf,
  optionalText,
  quantity,
  reading,
  storedRecord,
  text,
  version,
} from '../common/schemas';

const testParam = z.object({
  name: z.string(),
  unit: z.string(),
  min: z.number().nullable(),
  max: z.number().nullable(),
  kind: z.enum(PARAM_KINDS),
  optional: z.boolean(),
});
export type TestParam = z.output<typeof testParam>;

const newTestParam = z
  .object({
    name: text(100),
    unit: freeText(20).default(''),
    min: reading.nullable().default(null),
    max: reading.nullable().default(null),
    kind: z.enum(PARAM_KINDS).default('number'),
    optional: z.boolean().default(false),
  })
  .transform((param): TestParam =>
    param.kind === 'check' ? { ...param, unit: '', min: 1, max: null } : param,
  )
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    ...because('min_above_max'),
    path: ['min'],
  });

const specParam = z.object({ name: text(100), value: freeText(200) });
export type SpecParam = z.output<typeof specParam>;

export const newRecipe = z.object({
  per: quantity,
  materials: z
    .array(z.object({ productId: id, quantity }))
    .min(1)
    .max(100)
    .superRefine(noRepeatsOf('productId')),
});
export type NewRecipe = z.output<typeof newRecipe>;

export const recipe = z.object({
  per: z.number(),
  materials: z.array(
    z.object({ productId: z.guid(), productName: z.string(), unit: z.string(), quantity: z.number() }),
  ),
});
export type Recipe = z.output<typeof recipe>;

export const productFields = z.object({
  name: text(150),
  code: optionalText(50),
  description: freeText(1000).optional(),
  type: z.enum(PRODUCT_TYPES),
  category: freeText(100).optional(),
  unit: text(20),
  testParams: z.array(newTestParam).max(50).superRefine(noRepeatsOf('name')).optional(),
  specParams: z.array(specParam).max(50).superRefine(noRepeatsOf('name')).optional(),
  recipe: newRecipe.nullish(),
});

export const newProduct = productFields.extend({ id });
export type NewProduct = z.output<typeof newProduct>;

export const productChanges = productFields.partial().extend({ version, archived: z.boolean().optional() });
export type ProductChanges = z.output<typeof productChanges>;

export const product = storedRecord.extend({
  name: z.string(),
  code: z.string().nullable(),
  description: z.string(),
  type: z.enum(PRODUCT_TYPES),
  category: z.string(),
  unit: z.string(),
  testParams: z.array(testParam),
  specParams: z.array(specParam),
  recipe: recipe.nullable(),
  archived: z.boolean(),
});
export type Product = z.output<typeof product>;

export const productQuery = listQuery.extend({
  type: z.enum(PRODUCT_TYPES).optional(),
  category: text(100).optional(),
  archived: flag.optional(),
});
export type ProductQuery = z.output<typeof productQuery>;
