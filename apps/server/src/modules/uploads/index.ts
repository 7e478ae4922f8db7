import { uploadAccess } from './access';
import { uploadRoutes } from './routes';
import { uploads } from './tables';
import type { Module } from '../../platform/module';

export const uploadModule: Module = { routes: uploadRoutes, access: uploadAccess, fileHolders: [uploads] };
