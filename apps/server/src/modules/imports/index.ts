import { importRoutes } from './routes';
import type { Module } from '../../platform/module';

export const importModule: Module = { routes: importRoutes, access: [] };
