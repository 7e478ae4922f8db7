import type { Module } from '../../platform/module';
import { companyAccess } from './access';
import { companyRoutes } from './routes';

export const companyModule: Module = {
  routes: companyRoutes,
  access: companyAccess,
};
