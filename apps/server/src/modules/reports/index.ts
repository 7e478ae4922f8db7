import type { Module } from '../../platform/module';
import { reportAccess } from './access';
import { reportRoutes } from './routes';

export const reportModule: Module = { routes: reportRoutes, access: reportAccess };
