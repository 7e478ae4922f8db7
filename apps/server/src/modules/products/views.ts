import { text, uuid } from 'drizzle-orm/pg-core';

import { appSchema } from '../../platform/database/policies';

/** Products as every role may see them. Join this wherever a viewer reads. */
export const productNames = appSchema
  .view('product_names', {
    id: uuid().notNull(),
    name: text().notNull(),
    nameKey: text().notNull(),
    code: text(),
    unit: text().notNull(),
  })
  .existing();
