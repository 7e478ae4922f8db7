import { text, uuid } from 'drizzle-orm/pg-core';

import { appSchema } from '../../platform/database/policies';

/** Partners as every role may see them. Join this wherever a viewer reads. */
export const partnerNames = appSchema
  .view('partner_names', { id: uuid().notNull(), name: text().notNull(), nameKey: text().notNull() })
  .existing();
