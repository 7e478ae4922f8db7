import type { Table } from 'drizzle-orm';

import type { Module } from '../../platform/module';
import { fileAccess } from './access';
import { fileRoutes } from './routes';

export function filesModule(holders: Table[]): Module {
  return { routes: fileRoutes, access: fileAccess(holders) };
}
