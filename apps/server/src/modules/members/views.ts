import { MEMBER_STATUSES } from '@factory-ops/domain/company/schemas';
import { text, uuid } from 'drizzle-orm/pg-core';

import { appSchema } from '../../platform/database/policies';

/** Members as every role may see them. Join this rather than the table. */
export const memberNames = appSchema
  .view('member_names', {
    id: uuid().notNull(),
    name: text().notNull(),
    status: text({ enum: MEMBER_STATUSES }).notNull(),
  })
  .existing();
