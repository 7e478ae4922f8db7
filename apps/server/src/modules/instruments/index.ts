import type { Module } from '../../platform/module';
import { instrumentAccess } from './access';
import { instrumentRoutes } from './routes';
import { instruments } from './tables';

export const instrumentModule: Module = {
  routes: instrumentRoutes,
  access: instrumentAccess,
  fileHolders: [instruments],
};
