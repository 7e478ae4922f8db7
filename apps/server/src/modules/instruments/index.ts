import { instrumentAccess } from './access';
import { instrumentRoutes } from './routes';
import { instruments } from './tables';
import type { Module } from '../../platform/module';

export const instrumentModule: Module = {
  routes: instrumentRoutes,
  access: instrumentAccess,
  fileHolders: [instruments],
};
