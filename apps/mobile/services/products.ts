import type { ProductType } from '@factory-ops/domain/products/rules';
import type { Product } from '@factory-ops/domain/products/schemas';

import type { ListReading, Reading } from '@/lib/readings';

import { useList, useRecord } from './reads';
import { patch, remove } from './writes';

export const PRODUCTS = '/products';

export type ProductFilters = { q?: string; type?: ProductType; archived?: 'true' };

export const useProducts = (filters: ProductFilters): ListReading<Product> => useList(PRODUCTS, filters);

export const useProduct = (id: string | undefined): Reading<Product> => useRecord(id && `${PRODUCTS}/${id}`);

export const setProductArchived = (
  { id, version }: Product,
  archived: boolean,
  writeId: string,
): Promise<Product> => patch(`${PRODUCTS}/${id}`, { version, archived }, writeId);

export const deleteProduct = (id: string, writeId: string): Promise<null> =>
  remove(`${PRODUCTS}/${id}`, writeId);
