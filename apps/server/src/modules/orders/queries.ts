import { dayOf } from '@factory-ops/domain/common/days';
import type { Page } from '@factory-ops/domain/common/schemas';
import type { Order, OrderCounts, OrderQuery, OrderSummary } from '@factory-ops/domain/orders/schemas';
import { ORDER_STATUSES } from '@factory-ops/domain/orders/status';
import { and, eq, not, or, type SQL, sql } from 'drizzle-orm';

import { isoTime, jsonList, jsonObject, nameOf, PRODUCT_FIELDS, reasonOf } from './json';
import { MATERIALS_JSON } from './materials';
import { isOpenOrder } from './open';
import { orders } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { DISPATCH_JSON } from '../dispatches/queries';
import { partnerNames } from '../partners/views';
import { PRODUCTION_JSON } from '../production/queries';

const LINES_JSON = jsonList(
  jsonObject({
    id: 'line.id',
    ...PRODUCT_FIELDS,
    quantity: 'line.quantity',
    specs: 'line.specs',
    made: 'line.made',
    rejected: 'line.rejected',
    dispatched: 'line.dispatched',
    pending: 'greatest(line.quantity - line.dispatched, 0)',
  }),
  'line.position',
  'order_lines line join app.product_names product on product.id = line.product_id where line.order_id = orders.id',
);

const SUMMARY_FIELDS = {
  id: 'orders.id',
  companyId: 'orders.company_id',
  version: 'orders.version',
  number: 'orders.number',
  customerId: 'orders.customer_id',
  customerName: nameOf('partner', 'orders.customer_id'),
  dueDate: 'orders.due_date',
  status: 'orders.status',
  note: 'orders.note',
  lines: LINES_JSON,
  createdBy: 'orders.created_by',
  createdAt: isoTime('orders.created_at'),
  updatedAt: isoTime('orders.updated_at'),
};

const EVENTS_JSON = jsonList(
  jsonObject({
    id: 'step.id',
    from: 'step.from_status',
    to: 'step.to_status',
    short: 'step.short',
    reason: reasonOf('step', 'step.id'),
    byName: nameOf('member', 'step.by_id'),
    at: isoTime('step.at'),
  }),
  `array_position(array['${ORDER_STATUSES.join("', '")}'], step.to_status)`,
  'order_events step where step.order_id = orders.id',
);

const FAILED_PRODUCTS_JSON = jsonList(
  'product_id',
  'product_id',
  `(select distinct on (product_id) product_id, overall_pass from test_results
    where order_id = orders.id and kind = 'dispatch' and voided_at is null
    order by product_id, tested_at desc, arrived_at desc, id desc) latest where not overall_pass`,
);

const summaryJson = sql<OrderSummary>`${sql.raw(jsonObject(SUMMARY_FIELDS))}`;

const orderJson = sql<Order>`${sql.raw(
  jsonObject({
    ...SUMMARY_FIELDS,
    createdByName: nameOf('member', 'orders.created_by'),
    events: EVENTS_JSON,
    materials: MATERIALS_JSON,
    production: jsonList(PRODUCTION_JSON, 'at, arrived_at', 'production_entries where order_id = orders.id'),
    dispatches: jsonList(DISPATCH_JSON, 'year, serial', 'dispatches where order_id = orders.id'),
    failedProductIds: FAILED_PRODUCTS_JSON,
  }),
)}`;

const newestFirst = keyset('desc', orders.createdAt, orders.id);

export function isOverdueOrder({ now }: Pick<MemberContext, 'now'>): SQL {
  return sql`(${isOpenOrder()} and orders.due_date < ${dayOf(now)})`;
}

function whether(wanted: boolean | undefined, condition: SQL): SQL | undefined {
  if (wanted === undefined) return undefined;
  return wanted ? condition : not(condition);
}

function byNumberOrCustomer(q: string): SQL | undefined {
  const customers = sql`select id from ${partnerNames} where ${searching(q, partnerNames.nameKey) ?? sql`true`}`;
  return or(searching(q, orders.numberKey), sql`orders.customer_id in (${customers})`);
}

export async function listOrders(context: MemberContext, query: OrderQuery): Promise<Page<OrderSummary>> {
  const selection = context.tx.select({ json: summaryJson, cursor: newestFirst.cursor }).from(orders);
  const page = await listPage(selection, newestFirst, query, [
    matching(orders.status, query.status),
    matching(orders.customerId, query.customerId),
    whether(query.open, isOpenOrder()),
    whether(query.overdue, isOverdueOrder(context)),
    query.productId
      ? sql`orders.id in (select order_id from order_lines where product_id = ${query.productId})`
      : undefined,
    query.q ? byNumberOrCustomer(query.q) : undefined,
  ]);
  return { ...page, items: page.items.map(({ json }) => json) };
}

export async function getOrder({ tx }: MemberContext, id: string): Promise<Order> {
  return found(await tx.select({ json: orderJson }).from(orders).where(eq(orders.id, id))).json;
}

/** Only open orders are counted, so the cost does not grow with the years. */
export async function countOrders(context: MemberContext, customerId?: string): Promise<OrderCounts> {
  const countOf = (condition: SQL): SQL<number> => sql<number>`count(*) filter (where ${condition})::int`;
  return found(
    await context.tx
      .select({
        open: sql<number>`count(*)::int`,
        overdue: countOf(isOverdueOrder(context)),
        inProduction: countOf(eq(orders.status, 'in_production')),
        qualityCheck: countOf(eq(orders.status, 'quality_check')),
      })
      .from(orders)
      .where(and(isOpenOrder(), matching(orders.customerId, customerId))),
  );
}
