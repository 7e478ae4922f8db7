import type { Module } from '../../platform/module';
import { partnerAccess } from './access';
import { partnerRoutes } from './routes';

export const partnerModule: Module = {
  routes: partnerRoutes,
  access: partnerAccess,
};
