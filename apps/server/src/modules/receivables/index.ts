import { receivableAccess } from './access';
import { receivableRoutes } from './routes';
import type { Module } from '../../platform/module';

export const receivableModule: Module = {
  routes: receivableRoutes,
  access: receivableAccess,
  constraints: { receivables_not_overpaid: { code: 'overpaid_meanwhile', field: 'amountPaise' } },
};
