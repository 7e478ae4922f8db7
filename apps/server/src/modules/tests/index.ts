import { testAccess } from './access';
import { testRoutes } from './routes';
import type { Module } from '../../platform/module';

export const testModule: Module = { routes: testRoutes, access: testAccess };
