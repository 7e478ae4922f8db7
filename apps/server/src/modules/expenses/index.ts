import type { Module } from '../../platform/module';
import { expenseAccess } from './access';
import { expenseRoutes } from './routes';
import { expenses } from './tables';

export const expenseModule: Module = {
  routes: expenseRoutes,
  access: expenseAccess,
  fileHolders: [expenses],
};
