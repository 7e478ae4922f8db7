import type { Table } from 'drizzle-orm';

import { fileAccess } from './access';
import { fileRoutes } from './routes';
import type { Module } from '../../platform/module';

export function filesModule(holders: Table[]): Module {
  return { routes: fileRoutes, access: fileAccess(holders) };
}
