import { boolean, integer, text, uuid } from 'drizzle-orm/pg-core';

import { appSchema } from '../../platform/database/policies';

/** Sites as every role may see them: the address is null for a viewer. Join this rather than the table. */
export const siteNames = appSchema
  .view('site_names', {
    companyId: uuid().notNull(),
    id: uuid().notNull(),
    version: integer().notNull(),
    name: text().notNull(),
    nameKey: text().notNull(),
    address: text(),
    archived: boolean().notNull(),
  })
  .existing();
