import type { Module } from '../../platform/module';
import { testAccess } from './access';

export const testModule: Module = { routes: [], access: testAccess };
