import { authAccess } from './access';
import { authRoutes } from './routes';
import type { Module } from '../../platform/module';

export const authModule: Module = {
  routes: authRoutes,
  access: authAccess,
};
