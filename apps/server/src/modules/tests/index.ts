import type { Module } from '../../platform/module';
import { testAccess } from './access';
import { testRoutes } from './routes';

export const testModule: Module = { routes: testRoutes, access: testAccess };
