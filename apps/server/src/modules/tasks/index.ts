import { taskAccess } from './access';
import { taskRoutes } from './routes';
import type { Module } from '../../platform/module';

export const taskModule: Module = {
  routes: taskRoutes,
  access: taskAccess,
};
