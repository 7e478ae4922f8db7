import { addDays, type Day, instantOn } from '@factory-ops/domain/common/days';
import type { ColumnKey, ReportName } from '@factory-ops/domain/reports/definitions';
import { firstOfMonth, type Period } from '@factory-ops/domain/reports/periods';
import type { ReportQuery } from '@factory-ops/domain/reports/schemas';
import { type SQL, sql } from 'drizzle-orm';

import { searching } from '../../platform/database/lists';

/** Where a report's rows come from. Its columns are the definition's keys, in snake case. */
export interface ReportSource {
  from: SQL;
  filters: (SQL | undefined)[];
  /** Ends in a unique column. */
  order: string[];
  /** Columns that the relation does not have. */
  computed?: Partial<Record<ColumnKey, SQL>>;
}

function equal(column: string, value: string | undefined): SQL | undefined {
  return value === undefined ? undefined : sql`${sql.identifier(column)} = ${value}`;
}

function orderFilters(dayColumn: SQL, query: ReportQuery): ReportSource['filters'] {
  return [
    query.from ? sql`${dayColumn} >= ${query.from}` : undefined,
    query.to ? sql`${dayColumn} <= ${query.to}` : undefined,
    equal('customer_id', query.customerId),
    equal('product_id', query.productId),
    searching(query.q, sql`product_key`, sql`code_key`, sql`customer_key`, sql`number_key`),
  ];
}

function stockSource({ from, to }: Period, query: ReportQuery): ReportSource {
  const since = from ? instantOn(from).toISOString() : '-infinity';
  const until = to ? instantOn(addDays(to, 1)).toISOString() : 'infinity';
  return {
    from: sql`app.report_stock(${since}, ${until})`,
    filters: [
      equal('site_id', query.siteId),
      equal('product_id', query.productId),
      equal('type', query.type),
      searching(query.q, sql`product_key`, sql`code_key`),
    ],
    order: ['product_key', 'site_key', 'id'],
  };
}

export const SOURCES: Record<ReportName, (query: ReportQuery, today: Day) => ReportSource> = {
  dispatched: (query) => ({
    from: sql`app.report_dispatched`,
    filters: [...orderFilters(sql`date`, query), equal('site_id', query.siteId)],
    order: ['date', 'serial', 'position'],
  }),
  // The levels are today's. The period is that of the In and Out columns.
  'raw-materials': (query, today) => ({
    ...stockSource(
      { from: query.from ?? firstOfMonth(query.to ?? today), to: query.to },
      { ...query, type: 'raw' },
    ),
    computed: {
      alertState: sql`case when on_hand < min then 'low' when on_hand > max then 'over' else 'normal' end`,
    },
  }),
  'stock-register': (query) => stockSource(query, query),
  'pending-orders': (query, today) => ({
    from: sql`app.report_pending`,
    filters: orderFilters(sql`due_date`, query),
    order: ['due_date', 'number_key', 'position'],
    computed: { daysLate: sql`nullif(greatest(${today}::date - due_date, 0), 0)` },
  }),
};
