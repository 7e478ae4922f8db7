import type { Module } from '../../platform/module';
import { stockAccess } from './access';
import { stockRoutes } from './routes';

export const stockModule: Module = {
  routes: stockRoutes,
  access: stockAccess,
  constraints: { stock_movements_reversed_once: { code: 'already_reversed' } },
};
