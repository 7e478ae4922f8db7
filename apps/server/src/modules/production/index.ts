import { productionAccess } from './access';
import { productionRoutes } from './routes';
import type { Module } from '../../platform/module';

export const productionModule: Module = {
  routes: productionRoutes,
  access: productionAccess,
};
