import type { ErrorBody } from '@factory-ops/domain/common/refusal';
import { sql } from 'drizzle-orm';
import { json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { companyId, createdAt } from '../database/columns';

export const receipts = pgTable(
  'receipts',
  {
    companyId: companyId(),
    userId: uuid()
      .notNull()
      .default(sql`nullif(current_setting('app.user', true), '')::uuid`),
    id: text().notNull(),
    fingerprint: text().notNull(),
    /** Null for a write that was applied. */
    refusal: json().$type<ErrorBody>(),
    createdAt: createdAt(),
  },
  (table) => [primaryKey({ name: 'receipts_pkey', columns: [table.companyId, table.userId, table.id] })],
);
