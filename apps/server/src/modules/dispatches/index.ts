import type { Module } from '../../platform/module';
import { dispatchAccess } from './access';
import { dispatchRoutes } from './routes';

export const dispatchModule: Module = {
  routes: dispatchRoutes,
  access: dispatchAccess,
};
