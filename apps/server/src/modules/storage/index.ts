import type { Module } from '../../platform/module';
import { storageAccess } from './access';

export const storageModule: Module = { routes: [], access: storageAccess };
