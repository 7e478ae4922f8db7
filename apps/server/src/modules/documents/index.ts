import { documentAccess } from './access';
import { documentRoutes } from './routes';
import { documents } from './tables';
import type { Module } from '../../platform/module';

export const documentModule: Module = {
  routes: documentRoutes,
  access: documentAccess,
  fileHolders: [documents],
};
