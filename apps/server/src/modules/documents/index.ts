import type { Module } from '../../platform/module';
import { documentAccess } from './access';
import { documentRoutes } from './routes';
import { documents } from './tables';

export const documentModule: Module = {
  routes: documentRoutes,
  access: documentAccess,
  fileHolders: [documents],
};
