import { OPEN_STATUSES } from '@factory-ops/domain/orders/status';
import { type SQL, sql } from 'drizzle-orm';

/** The statuses are literals, so that a prepared statement can use the partial index. */
export function openCondition(table: string = 'orders'): string {
  return `${table}.status in (${OPEN_STATUSES.map((status) => `'${status}'`).join(', ')})`;
}

/** The one definition of an open order, for the table or alias given. */
export function isOpenOrder(table?: string): SQL {
  return sql.raw(openCondition(table));
}
