import { storageAccess } from './access';
import type { Module } from '../../platform/module';

export const storageModule: Module = { routes: [], access: storageAccess };
