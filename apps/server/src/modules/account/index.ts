import { accountAccess } from './access';
import { accountRoutes } from './routes';
import type { Module } from '../../platform/module';

export const accountModule: Module = {
  routes: accountRoutes,
  access: accountAccess,
};
