import { expenseAccess } from './access';
import { expenseRoutes } from './routes';
import { expenses } from './tables';
import type { Module } from '../../platform/module';

export const expenseModule: Module = {
  routes: expenseRoutes,
  access: expenseAccess,
  fileHolders: [expenses],
};
