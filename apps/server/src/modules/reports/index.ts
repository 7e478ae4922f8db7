import { reportAccess } from './access';
import { reportRoutes } from './routes';
import type { Module } from '../../platform/module';

export const reportModule: Module = { routes: reportRoutes, access: reportAccess };
