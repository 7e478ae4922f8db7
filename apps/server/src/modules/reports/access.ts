import { PgDialect } from 'drizzle-orm/pg-core';

import { APP_ROLE, CALLER, may, ownerFunction } from '../../platform/database/policies';
import { isOpenOrder } from '../orders/open';

// A viewer may read no stock table, so admins and viewers both read these, which run as the owner and
// check company, role and customer themselves. That is also why their figures cannot differ.
const FOR_THE_CALLER = `
  o.company_id = ${CALLER.company} and ${may('reports.read')}
  and (${CALLER.customer} is null or o.customer_id = ${CALLER.customer})`;

function orderView(name: string, columns: string, from: string, condition: string): string {
  return `
    create view app.${name} as
      select ${columns}, l.position, o.number as order_number, o.number_key,
        o.customer_id, c.name as customer_name, c.name_key as customer_key,
        l.product_id, p.name as product_name, p.name_key as product_key, p.code as product_code, p.code_key, p.unit
      from ${from}
      join partners c on (c.company_id, c.id) = (o.company_id, o.customer_id)
      join products p on (p.company_id, p.id) = (l.company_id, l.product_id)
      where ${FOR_THE_CALLER} and ${condition};
    grant select on app.${name} to ${APP_ROLE};`;
}

const dispatchedRows = orderView(
  'report_dispatched',
  `d.id || '_' || l.id as id, d.date, d.serial, d.number as dispatch_number, d.vehicle, sent.quantity, d.site_id,
   (select name from sites where (company_id, id) = (d.company_id, d.site_id)) as site_name,
   (select string_agg(batch ->> 'batchNo', ', ') from jsonb_array_elements(sent.batches) batch) as batches`,
  `dispatches d
   join dispatch_lines sent on (sent.company_id, sent.dispatch_id) = (d.company_id, d.id)
   join order_lines l on (l.company_id, l.id) = (sent.company_id, sent.line_id)
   join orders o on (o.company_id, o.id) = (d.company_id, d.order_id)`,
  'd.voided_at is null',
);

const pendingRows = orderView(
  'report_pending',
  'l.id::text, o.due_date, o.status, l.quantity as ordered, l.dispatched, l.quantity - l.dispatched as pending',
  'orders o join order_lines l on (l.company_id, l.order_id) = (o.company_id, o.id)',
  `${new PgDialect().sqlToQuery(isOpenOrder('o')).sql} and o.status <> 'draft' and l.dispatched < l.quantity`,
);

// It works back from today's level, so its cost follows the period and not the years before it.
// A reversal counts against the column of the movement that it undoes.
const stockFigures = ownerFunction(
  'report_stock(since timestamptz, until timestamptz)',
  `returns table (
    id text, product_id uuid, product_name text, product_key text, product_code text, code_key text,
    type text, unit text, site_id uuid, site_name text, site_key text,
    on_hand numeric, on_hold numeric, available numeric, min numeric, max numeric,
    opening numeric, "in" numeric, "out" numeric, adjusted numeric, closing numeric
  ) language sql stable as $$
    with figures as (
      select product_id, site_id, sum(on_hand) as on_hand, sum(on_hold) as on_hold, max(min) as min, max(max) as max,
        sum(on_hand - change) as opening,
        coalesce(sum(change) filter (where at < until and type <> 'adjust' and (type = 'in') <> reverses), 0) as came,
        coalesce(sum(-change) filter (where at < until and type <> 'adjust' and (type = 'out') <> reverses), 0) as went,
        coalesce(sum(change) filter (where at < until and type = 'adjust'), 0) as adjusted
      from (
        select product_id, site_id, on_hand, on_hold, min, max,
          0 as change, null as type, null::timestamptz as at, false as reverses
        from stock_levels where company_id = ${CALLER.company}
        union all
        select product_id, site_id, 0, 0, null, null, change, type, at, reverses_id is not null
        from stock_movements where company_id = ${CALLER.company} and at >= since
      ) parts
      group by product_id, site_id)
    select p.id || '_' || s.id, p.id, p.name, p.name_key, p.code, p.code_key, p.type, p.unit, s.id, s.name, s.name_key,
      on_hand, on_hold, on_hand - on_hold, min, max, opening, came, went, adjusted, opening + came - went + adjusted
    from figures,
      lateral (select * from products where company_id = ${CALLER.company} and id = product_id limit 1) p,
      lateral (select * from sites where company_id = ${CALLER.company} and id = site_id limit 1) s
    where ${may('reports.read')} and ${CALLER.customer} is null
      and not ((p.archived or s.archived) and (on_hand, opening, came, went, adjusted) = (0, 0, 0, 0, 0))
  $$`,
);

export const reportAccess = [dispatchedRows, pendingRows, stockFigures];
