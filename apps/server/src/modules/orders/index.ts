import type { Module } from '../../platform/module';
import { orderAccess } from './access';

export const orderModule: Module = {
  routes: [],
  access: orderAccess,
};
