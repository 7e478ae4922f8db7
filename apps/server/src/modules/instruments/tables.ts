import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createdAt, editableRecord, keyOf, recordKey, reference } from '../../platform/database/columns';
import { members } from '../members/tables';
import { sites } from '../sites/tables';

export const instruments = pgTable(
  'instruments',
  {
    ...editableRecord(),
    siteId: uuid().notNull(),
    name: text().notNull(),
    nameKey: text().notNull(),
    serial: text().notNull(),
    lastCalibrated: date().notNull(),
    intervalDays: integer().notNull(),
    nextDue: date()
      .notNull()
      .generatedAlwaysAs(sql`last_calibrated + interval_days`),
    certPath: uuid(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    keyOf(table),
    reference(table, table.siteId, sites),
    index('instruments_by_due').on(table.companyId, table.nextDue, table.id),
  ],
);

export const calibrations = pgTable(
  'calibrations',
  {
    ...recordKey(),
    instrumentId: uuid().notNull(),
    date: date().notNull(),
    certPath: uuid(),
    byId: uuid().notNull(),
    createdAt: createdAt(),
  },
  (table) => [
    keyOf(table),
    reference(table, table.instrumentId, instruments).onDelete('cascade'),
    reference(table, table.byId, members),
    index('calibrations_by_date').on(
      table.companyId,
      table.instrumentId,
      table.date,
      table.createdAt,
      table.id,
    ),
  ],
);
