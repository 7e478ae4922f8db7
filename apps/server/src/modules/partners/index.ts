import { partnerAccess } from './access';
import { partnerRoutes } from './routes';
import type { Module } from '../../platform/module';

export const partnerModule: Module = {
  routes: partnerRoutes,
  access: partnerAccess,
};
