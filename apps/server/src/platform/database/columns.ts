import { QUANTITY_PLACES } from '@factory-ops/domain/common/decimal';
import { getTableName, sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  customType,
  foreignKey,
  type ForeignKeyBuilder,
  integer,
  numeric,
  primaryKey,
  type PrimaryKeyBuilder,
  uuid,
} from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from these builders. */

/** A point in time, as the ISO 8601 text that the API speaks. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (stored) => new Date(stored).toISOString(),
});

export const createdAt = () =>
  instant()
    .notNull()
    .default(sql`now()`);

export const quantity = () =>
  numeric({ precision: 9 + QUANTITY_PLACES, scale: QUANTITY_PLACES, mode: 'number' });

export const companyId = () =>
  uuid()
    .notNull()
    .default(sql`nullif(current_setting('app.company', true), '')::uuid`);

export const recordKey = () => ({ companyId: companyId(), id: uuid().notNull() });

export const editableRecord = () => ({ ...recordKey(), version: integer().notNull().default(1) });

/* eslint-enable @typescript-eslint/explicit-module-boundary-types */

interface Keyed {
  companyId: AnyPgColumn;
  id: AnyPgColumn;
}

/** The company is in every key, so an id neither reveals nor reaches another company's row. */
export function keyOf(table: Keyed): PrimaryKeyBuilder {
  return primaryKey({ name: `${getTableName(table.id.table)}_pkey`, columns: [table.companyId, table.id] });
}

/** A foreign key within the company. Its name ends in the field, so that a violation can point at it. */
export function reference(
  table: { companyId: AnyPgColumn },
  column: AnyPgColumn,
  target: Keyed,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${getTableName(column.table)}__${column.name}`,
    columns: [table.companyId, column],
    foreignColumns: [target.companyId, target.id],
  });
}
