import { QUANTITY_PLACES } from '@factory-ops/domain/common/decimal';
import { type SQL, sql } from 'drizzle-orm';

import { jsonList, jsonObject, PRODUCT_FIELDS } from './json';
import { isOpenOrder, openCondition } from './open';

const SCALE = 10 ** QUANTITY_PLACES;

/** The domain's `needFor`, in SQL. */
const needFor = (units: string): string => `ceil(${units} * part.quantity * ${SCALE} / part.per) / ${SCALE}`;

/**
 * One row for each material of the enclosing query's order. `wanted` is what must still come out of stock:
 * the need of what is yet to be made, less what was issued by hand and is not used up.
 */
const MATERIAL_TOTALS = `(
  select material_id, min(position) as position, sum(need) as need, sum(by_hand + taken) as issued,
    greatest(sum(by_hand - from_issued), 0) as unused,
    greatest(sum(rest) - greatest(sum(by_hand - from_issued), 0), 0) as wanted
  from (
    select part.material_id, array[line.position, part.position] as position, ${needFor('line.quantity')} as need,
      ${needFor('greatest(line.quantity - greatest(line.made, line.dispatched), 0)')} as rest,
      0 as by_hand, 0 as taken, 0 as from_issued
    from order_materials part join order_lines line on line.id = part.line_id
    where part.order_id = orders.id and line.order_id = orders.id
    union all
    select issue.product_id, null, 0, 0, -issue.change, 0, 0
    from stock_movements issue
    where issue.order_id = orders.id and issue.type = 'out'
      and issue.source_id is null and issue.disposal is null and issue.reverses_id is null
      and not exists (select from stock_movements later where later.reverses_id = issue.id)
    union all
    select used.material_id, null, 0, 0, 0, used.quantity, used.from_issued
    from production_entries entry join production_materials used on used.entry_id = entry.id
    where entry.order_id = orders.id and entry.voided_at is null
  ) facts group by material_id)`;

const availableOf = (productId: string): string =>
  `lateral (select coalesce(sum(on_hand - on_hold), 0) as available from stock_levels where product_id = ${productId}) stock`;

export const MATERIALS_JSON = jsonList(
  jsonObject({
    ...PRODUCT_FIELDS,
    need: 'totals.need',
    issued: 'totals.issued',
    unused: 'totals.unused',
    available: 'stock.available',
    shortage: `case when ${openCondition()} then greatest(totals.wanted - stock.available, 0) else 0 end`,
    uses: jsonList(
      jsonObject({ lineId: 'line_id', quantity: 'quantity', per: 'per' }),
      'line_id',
      'order_materials where order_id = orders.id and material_id = totals.material_id',
    ),
  }),
  'totals.position, product.name_key',
  `${MATERIAL_TOTALS} totals join app.product_names product on product.id = totals.material_id, ${availableOf('product.id')}`,
);

/** A subquery with a row for each material that open orders still need: `product_id, needed, available, shortage, orders`. */
export const openOrderNeeds: SQL = sql`(
  select product_id, needed, available, greatest(needed - available, 0) as shortage, orders
  from (
    select material_id as product_id, sum(wanted) as needed, count(*) as orders
    from orders, lateral ${sql.raw(MATERIAL_TOTALS)} totals
    where ${isOpenOrder()} and wanted > 0 group by material_id
  ) needs, ${sql.raw(availableOf('needs.product_id'))})`;
