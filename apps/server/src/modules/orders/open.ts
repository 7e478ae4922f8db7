import { OPEN_STATUSES } from '@factory-ops/domain/orders/status';
import { type SQL, sql } from 'drizzle-orm';

/**
 * The one definition of an open order, for the table or alias given. The statuses are literals, so that
 * a prepared statement can use the partial index.
 */
export function isOpenOrder(table: string = 'orders'): SQL {
  return sql.raw(`${table}.status in (${OPEN_STATUSES.map((status) => `'${status}'`).join(', ')})`);
}
