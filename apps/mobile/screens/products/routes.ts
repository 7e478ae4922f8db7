import type { ScreenTable } from '@/navigation/types';
import type { ProductFilters } from '@/services/products';

declare module '@/navigation/types' {
  interface ScreenParams {
    Products: ProductFilters | undefined;
    Product: { id: string };
    ProductForm: { id?: string } | undefined;
  }
}

const load: NonNullable<ScreenTable['Products']>['load'] = () => import('./products-screen');

export const productScreens: ScreenTable = {
  Products: { path: 'products', needs: 'products.read', load },
  Product: { path: 'products/:id', needs: 'products.read', load },
  ProductForm: {
    path: 'products/form',
    needs: 'products.manage',
    load: () => import('./product-form-screen'),
  },
};
