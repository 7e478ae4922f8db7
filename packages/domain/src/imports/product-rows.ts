import type { ProductField } from './columns';
import { type FieldProblems, type Plan, planRows } from './plan';
import type { Table, TableRow } from './table';
import { isSameUnit, productTypeOf, readQuantity, unitOf } from './words';
import { check } from '../common/issues';
import type { ProductType } from '../products/rules';
import { productFields } from '../products/schemas';

export interface ProductValues {
  /** Null for a new product. */
  id: string | null;
  name: string;
  code: string | null;
  type: ProductType;
  category: string;
  description: string;
  unit: string;
  min: number;
  max: number | null;
  /** What the import will post: 0 where the level already has a movement. */
  opening: number;
}

/** A product with its level at the import's site. */
export type StoredProduct = Omit<ProductValues, 'opening'> & { hasMoved: boolean };

const QUANTITY_FIELDS = ['opening', 'min', 'max'] as const;
const describedProduct = productFields.pick({
  name: true,
  code: true,
  type: true,
  category: true,
  description: true,
  unit: true,
});

function readProduct(
  cells: TableRow<ProductField>['cells'],
  stored: StoredProduct | undefined,
  defaultType: ProductType | undefined,
): { values?: ProductValues; problems: FieldProblems<ProductField> } {
  const quantities = QUANTITY_FIELDS.flatMap((field) => {
    const cell = cells[field];
    return cell === undefined ? [] : [{ field, ...readQuantity(cell) }];
  });
  const unit = stored?.unit ?? (cells.unit ? unitOf(cells.unit) : quantities.find((one) => one.unit)?.unit);
  const type = cells.type ? productTypeOf(cells.type) : (stored?.type ?? defaultType);
  const checked = check(describedProduct, { ...stored, ...cells, type, unit });

  const problems: FieldProblems<ProductField> = { ...checked.problems };
  if (cells.type && !type)
    problems.type = { code: 'import_unknown_product_type', params: { typed: cells.type } };
  const amounts: Partial<Record<ProductField, number>> = {};
  for (const { field, value, problem } of quantities) {
    if (problem || value < 0) problems[field] = problem ?? { code: 'at_least', params: { min: 0 } };
    else amounts[field] = value;
  }
  for (const { field, unit: typed } of [{ field: 'unit' as const, unit: cells.unit }, ...quantities]) {
    if (unit && typed && !isSameUnit(typed, unit))
      problems[field] ??= { code: 'import_other_unit', params: { typed, unit } };
  }
  const { opening = 0, min = stored?.min ?? 0, max = stored?.max ?? null } = amounts;
  if (max !== null && min > max) problems.min ??= { code: 'min_above_max' };
  if (!checked.value) return { problems };

  const { code = null, category = '', description = '', ...described } = checked.value;
  const level = { min, max, opening: stored?.hasMoved ? 0 : opening };
  return {
    values: { id: stored?.id ?? null, ...described, code, category, description, ...level },
    problems,
  };
}

/** A blank cell leaves a stored value as it is. `defaultType` is for new products whose row names none. */
export function planProducts(
  table: Table<ProductField>,
  products: readonly StoredProduct[],
  defaultType?: ProductType,
): Plan<ProductValues> {
  const records = products.map((product) => ({ ...product, key: product.code, opening: 0 }));
  return planRows(table, 'code', records, (cells, stored) => readProduct(cells, stored, defaultType));
}
