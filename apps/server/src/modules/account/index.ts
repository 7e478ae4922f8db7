import type { Module } from '../../platform/module';
import { accountAccess } from './access';
import { accountRoutes } from './routes';


export const accountModule: Module = {
  routes: accountRoutes,
  access: accountAccess,
  
};
