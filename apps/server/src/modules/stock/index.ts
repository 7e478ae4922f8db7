import type { Module } from '../../platform/module';
import { stockAccess } from './access';

export const stockModule: Module = {
  routes: [],
  access: stockAccess,
  constraints: { stock_movements_reversed_once: { code: 'already_reversed' } },
};
