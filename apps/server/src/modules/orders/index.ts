import { orderAccess } from './access';
import { orderRoutes } from './routes';
import type { Module } from '../../platform/module';

export const orderModule: Module = {
  routes: orderRoutes,
  access: orderAccess,
  constraints: { orders_number: { code: 'order_number_taken', field: 'number' } },
};
