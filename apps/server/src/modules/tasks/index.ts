import type { Module } from '../../platform/module';
import { taskAccess } from './access';

export const taskModule: Module = { routes: [], access: taskAccess };
