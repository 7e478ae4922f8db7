import type { Module } from '../../platform/module';
import { instrumentAccess } from './access';
import { calibrations, instruments } from './tables';

export const instrumentModule: Module = {
  routes: [],
  access: instrumentAccess,
  fileHolders: [instruments, calibrations],
};
