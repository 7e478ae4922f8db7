import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import {
  createdAt,
  editableRecord,
  instant,
  keyOf,
  recordKey,
  reference,
} from '../../platform/database/columns';
import { members } from '../members/tables';
import { orders } from '../orders/tables';
import { sites } from '../sites/tables';

export const uploads = pgTable(
  'uploads',
  {
    ...editableRecord(),
    siteId: uuid().notNull(),
    orderId: uuid(),
    authorId: uuid().notNull(),
    date: date().notNull(),
    comment: text().notNull().default(''),
    photoPaths: uuid().array().notNull(),
    at: instant().notNull(),
    receivedAt: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.siteId, sites),
    reference(table, table.orderId, orders),
    reference(table, table.authorId, members),
    index('uploads_by_day').on(table.companyId, table.date, table.at, table.id),
    index('uploads_by_site').on(table.companyId, table.siteId, table.date, table.at, table.id),
    index('uploads_by_order').on(table.companyId, table.orderId, table.date, table.at, table.id),
    index('uploads_by_author').on(table.companyId, table.authorId, table.date, table.at, table.id),
  ],
);

export const uploadComments = pgTable(
  'upload_comments',
  {
    ...recordKey(),
    uploadId: uuid().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
    receivedAt: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.uploadId, uploads).onDelete('cascade'),
    reference(table, table.authorId, members),
    index('upload_comments_by_upload').on(table.companyId, table.uploadId, table.receivedAt, table.id),
  ],
);
