import type { ReactElement } from 'react';

import { ListAndDetail } from '@/navigation/list-and-detail';

import { ProductDetail } from './product-detail';
import { ProductList } from './product-list';

export default function ProductsScreen(): ReactElement {
  return <ListAndDetail detailScreen="Product" List={ProductList} Detail={ProductDetail} />;
}
