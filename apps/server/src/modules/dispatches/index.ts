import type { Module } from '../../platform/module';
import { dispatchAccess } from './access';

export const dispatchModule: Module = {
  routes: [],
  access: dispatchAccess,
};
