import { newProduct, product, productChanges, productQuery } from '@factory-ops/domain/products/schemas';

import { getProduct, listProducts } from './queries';
import { changeProduct, createProduct, removeProduct } from './service';
import { resource } from '../../platform/http/resource';

export const productRoutes = resource({
  path: '/products',
  noun: 'product',
  record: product,
  list: { needs: 'products.read', query: productQuery, run: listProducts },
  get: { needs: 'products.read', run: getProduct },
  create: { needs: 'products.manage', body: newProduct, run: createProduct },
  change: { needs: 'products.manage', body: productChanges, run: changeProduct },
  remove: { needs: 'products.manage', run: removeProduct },
});
