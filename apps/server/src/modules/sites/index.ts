import { siteAccess } from './access';
import { siteRoutes } from './routes';
import type { Module } from '../../platform/module';

export const siteModule: Module = {
  routes: siteRoutes,
  access: siteAccess,
  constraints: { sites_name: { code: 'site_name_taken', field: 'name' } },
};
