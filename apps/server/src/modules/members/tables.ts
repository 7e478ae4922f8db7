import { ROLES } from '@factory-ops/domain/company/permissions';
import { MEMBER_STATUSES } from '@factory-ops/domain/company/schemas';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { editableRecord, instant, keyOf, reference } from '../../platform/database/columns';
import { users } from '../auth/tables';
import { partners } from '../partners/tables';

export const members = pgTable(
  'members',
  {
    ...editableRecord(),
    /** Null until the invite is accepted. */
    userId: uuid().references(() => users.id),
    name: text().notNull(),
    contact: text(),
    role: text({ enum: ROLES }).notNull(),
    siteIds: uuid()
      .array()
      .notNull()
      .default(sql`'{}'`),
    customerId: uuid(),
    status: text({ enum: MEMBER_STATUSES }).notNull().default('invited'),
    joinedAt: instant(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.customerId, partners),
    uniqueIndex('members_contact')
      .on(table.contact, table.companyId)
      .where(sql`status <> 'removed'`),
    index().on(table.userId),
  ],
);
