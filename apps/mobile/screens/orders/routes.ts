import type { ScreenEntry, ScreenTable } from '@/navigation/types';
import type { OrderFilters } from '@/services/orders';

declare module '@/navigation/types' {
  interface ScreenParams {
    Orders: OrderFilters | undefined;
    Order: { id: string };
    OrderForm: { id?: string } | undefined;
  }
}

const load: ScreenEntry['load'] = () => import('./orders-screen');

export const orderScreens: ScreenTable = {
  Orders: { path: 'orders', needs: 'orders.read', load },
  Order: { path: 'orders/:id', needs: 'orders.read', load },
  OrderForm: { path: 'orders/form', needs: 'orders.manage', load: () => import('./order-form-screen') },
};
