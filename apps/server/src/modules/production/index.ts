import type { Module } from '../../platform/module';
import { productionAccess } from './access';

export const productionModule: Module = {
  routes: [],
  access: productionAccess,
};
