import { companyAccess } from './access';
import { companyRoutes } from './routes';
import type { Module } from '../../platform/module';

export const companyModule: Module = {
  routes: companyRoutes,
  access: companyAccess,
};
