import { dispatchAccess } from './access';
import { dispatchRoutes } from './routes';
import type { Module } from '../../platform/module';

export const dispatchModule: Module = {
  routes: dispatchRoutes,
  access: dispatchAccess,
};
