import type { Module } from '../../platform/module';
import { productionAccess } from './access';
import { productionRoutes } from './routes';

export const productionModule: Module = {
  routes: productionRoutes,
  access: productionAccess,
};
