import { Refusal } from '@factory-ops/domain/common/refusal';
import { eq, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Transaction } from './database';
import { databaseErrorOf, FOREIGN_KEY_VIOLATION } from './sql-errors';

/** The only row of a lookup. With `field`, a missing one is bad input (422) rather than a 404. */
export function found<Row>(rows: readonly Row[], field?: string): Row {
  const [row] = rows;
  if (row !== undefined) return row;
  throw field === undefined ? new Refusal('not_found') : new Refusal('unknown_reference', { field });
}

/** Locks a record for the rest of the transaction. Given the version that the caller saw, it refuses a stale one. */
export async function lockRecord<Table extends PgTable & { id: PgColumn }>(
  tx: Transaction,
  table: Table,
  id: string,
  seenVersion?: number,
): Promise<Table['$inferSelect']> {
  const lookup = () =>
    tx
      .select()
      .from(table as PgTable)
      .where(eq(table.id, id));
  const [row] = await lookup().for('no key update');
  // The update policy hides rows from a lock, so one that can still be read is someone else's to change.
  if (!row) throw new Refusal((await lookup()).length > 0 ? 'forbidden' : 'not_found');
  if (seenVersion !== undefined && row.version !== seenVersion) throw new Refusal('stale');
  return row as Table['$inferSelect'];
}

/** Deletes a record, or answers false if another names it. The foreign keys know every such use. */
export async function deleteUnlessUsed(
  tx: Transaction,
  table: PgTable & { id: PgColumn },
  id: string,
): Promise<boolean> {
  await tx.execute(sql`savepoint deleting`);
  try {
    await tx.delete(table).where(eq(table.id, id));
    return true;
  } catch (error) {
    if (databaseErrorOf(error)?.code !== FOREIGN_KEY_VIOLATION) throw error;
    await tx.execute(sql`rollback to savepoint deleting`);
    return false;
  }
}
