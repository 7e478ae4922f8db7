import type { ReactElement } from 'react';

import { ListAndDetail } from '@/navigation/list-and-detail';

import { OrderDetail } from './order-detail';
import { OrderList } from './order-list';

export default function OrdersScreen(): ReactElement {
  return <ListAndDetail detailScreen="Order" List={OrderList} Detail={OrderDetail} />;
}
