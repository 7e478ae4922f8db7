import { memberAccess } from './access';
import { memberRoutes } from './routes';
import type { Module } from '../../platform/module';

export const memberModule: Module = {
  routes: memberRoutes,
  access: memberAccess,
  constraints: { members_contact: { code: 'already_member', field: 'email' } },
};
