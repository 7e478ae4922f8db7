import type { Module } from '../../platform/module';
import { uploadAccess } from './access';
import { uploadRoutes } from './routes';
import { uploads } from './tables';

export const uploadModule: Module = { routes: uploadRoutes, access: uploadAccess, fileHolders: [uploads] };
