import type { Module } from '../../platform/module';
import { importRoutes } from './routes';

export const importModule: Module = { routes: importRoutes, access: [] };
