import type { Table } from 'drizzle-orm';

import type { Module } from '../../platform/module';
import { fileAccess } from './access';

export function filesModule(holders: Table[]): Module {
  return { routes: [], access: fileAccess(holders) };
}
