import type { Module } from '../../platform/module';
import { orderAccess } from './access';
import { orderRoutes } from './routes';

export const orderModule: Module = {
  routes: orderRoutes,
  access: orderAccess,
  constraints: { orders_number: { code: 'order_number_taken', field: 'number' } },
};
