import type { Module } from '../../platform/module';
import { taskAccess } from './access';
import { taskRoutes } from './routes';


export const taskModule: Module = {
  routes: taskRoutes,
  access: taskAccess,
  
};
