import { stockAccess } from './access';
import { stockRoutes } from './routes';
import type { Module } from '../../platform/module';

export const stockModule: Module = {
  routes: stockRoutes,
  access: stockAccess,
  constraints: { stock_movements_reversed_once: { code: 'already_reversed' } },
};
