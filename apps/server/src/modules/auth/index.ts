import type { Module } from '../../platform/module';
import { authAccess } from './access';
import { authRoutes } from './routes';

export const authModule: Module = {
  routes: authRoutes,
  access: authAccess,
};
