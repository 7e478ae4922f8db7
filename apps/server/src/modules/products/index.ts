import { productAccess } from './access';
import { productRoutes } from './routes';
import type { Module } from '../../platform/module';

export const productModule: Module = {
  routes: productRoutes,
  access: productAccess,
  constraints: { products_code: { code: 'product_code_taken', field: 'code' } },
};
