import type { BatchTrace, TraceLine } from '@factory-ops/domain/stock/schemas';
import { type SQL, sql } from 'drizzle-orm';

import { getBatch } from './batches';
import type { MemberContext } from '../../platform/context';

const MAX_GENERATIONS = 6;
const MAX_BATCHES = 300;

type Line = Omit<TraceLine, 'depth'>;
type Goods = Pick<Line, 'batchId' | 'batchNo' | 'productName' | 'unit' | 'quantity'>;
/** What happened to a batch for one order and partner, with the goods on the other side of it. */
type Step = Line & { batchId: string; goods: Goods[] };

const stands = (movement: string): string => `${movement}.reverses_id is null
  and not exists (select from stock_movements later where later.reverses_id = ${movement}.id)`;
const issuedByHand = (movement: string): string =>
  `${movement}.type = 'out' and ${movement}.source_id is null and ${movement}.disposal is null`;
const madeForItsOrder = (
  movement: string,
): string => `${movement}.type = 'in' and ${movement}.disposal is null
  and exists (select from order_lines l where l.order_id = ${movement}.order_id and l.product_id = ${movement}.product_id)`;

/**
 * Goods lead to other goods in two ways: through a production entry, and through an order that materials were
 * issued to by hand. `near` and `far` say which movements stand on each side of such an order.
 */
interface Direction {
  sign: 1 | -1;
  near: (movement: string) => string;
  far: (movement: string) => string;
}
const BACKWARD: Direction = { sign: 1, near: madeForItsOrder, far: issuedByHand };
const FORWARD: Direction = { sign: -1, near: issuedByHand, far: madeForItsOrder };

function stepsQuery(batchIds: string[], { sign, near, far }: Direction): SQL {
  return sql`
    with steps as (
      select share.batch_id, m.order_id, m.partner_id,
        case when m.type = 'adjust' then 'adjusted'
          when m.source_kind = 'dispatch' then 'dispatched'
          when m.type = 'in' then
            case when m.source_kind = 'production' then 'made' when m.disposal is null then 'received' else 'came_back' end
          when m.source_kind = 'production' then 'used'
          else coalesce(m.disposal, 'issued') end as kind,
        sum(abs(share.change)) as quantity, max(m.at) as at,
        array_agg(m.source_id) filter (where m.source_kind = 'production') as entry_ids,
        bool_or(${sql.raw(near('m'))}) as through_order
      from movement_batches share join stock_movements m on m.id = share.movement_id
      where share.batch_id = any(${sql.param(batchIds)}) and sign(share.change) = ${sign}
        and m.source_kind is distinct from 'transfer' and ${sql.raw(stands('m'))}
      group by 1, 2, 3, 4)
    select json_build_object(
      'kind', kind, 'quantity', steps.quantity, 'at', steps.at,
      'batchId', b.id, 'batchNo', b.batch_no, 'productName', p.name, 'unit', p.unit,
      'orderId', steps.order_id, 'orderNumber', (select number from orders where id = steps.order_id),
      'partnerId', steps.partner_id, 'partnerName', (select name from partners where id = steps.partner_id),
      'goods', array(
        select json_build_object(
          'batchId', other_share.batch_id, 'batchNo', (select batch_no from batches where id = other_share.batch_id),
          'productName', other_product.name, 'unit', other_product.unit,
          'quantity', sum(abs(coalesce(other_share.change, other.change))))
        from (
          select * from stock_movements o where o.source_id = any(steps.entry_ids) and sign(o.change) <> ${sign}
          union all
          select * from stock_movements o where steps.through_order and o.order_id = steps.order_id and ${sql.raw(far('o'))}
        ) other
        join products other_product on other_product.id = other.product_id
        left join movement_batches other_share on other_share.movement_id = other.id
        where ${sql.raw(stands('other'))}
        group by other_share.batch_id, other.product_id, other_product.name, other_product.unit
        order by other_product.name, min(other.at))) as step
    from steps join batches b on b.id = steps.batch_id join products p on p.id = b.product_id
    order by steps.at`;
}

/** One query for each generation of batches. */
async function follow(
  { tx }: MemberContext,
  start: string,
  direction: Direction,
): Promise<{ lines: TraceLine[]; cutShort: boolean }> {
  const stepsByBatch = new Map<string, Step[]>();
  let next = [start];
  for (let generation = 0; generation < MAX_GENERATIONS; generation += 1) {
    if (next.length === 0 || stepsByBatch.size + next.length > MAX_BATCHES) break;
    const steps = (await tx.execute<{ step: Step }>(stepsQuery(next, direction))).rows.map((row) => row.step);
    for (const id of next)
      stepsByBatch.set(
        id,
        steps.filter((step) => step.batchId === id),
      );
    const reached = new Set(steps.flatMap((step) => step.goods.flatMap((goods) => goods.batchId ?? [])));
    next = [...reached].filter((id) => !stepsByBatch.has(id));
  }

  // A batch that is reached twice is spelled out the first time only.
  const linesOf = (batchId: string, depth: number): TraceLine[] => {
    const steps = stepsByBatch.get(batchId) ?? [];
    stepsByBatch.delete(batchId);
    return steps.flatMap(({ goods, ...step }) => {
      const line = { ...step, at: new Date(step.at).toISOString(), depth };
      return [
        line,
        ...goods.flatMap((other): TraceLine[] => [
          { ...line, ...other, kind: 'batch', depth: depth + 1 },
          ...(other.batchId ? linesOf(other.batchId, depth + 2) : []),
        ]),
      ];
    });
  };
  return { lines: linesOf(start, 0), cutShort: next.length > 0 };
}

/** Back to the suppliers and on to the customers. What was reversed or voided is left out. */
export async function traceBatch(context: MemberContext, id: string): Promise<BatchTrace> {
  await getBatch(context, id);
  const back = await follow(context, id, BACKWARD);
  const onward = await follow(context, id, FORWARD);
  return { cameFrom: back.lines, wentTo: onward.lines, cutShort: back.cutShort || onward.cutShort };
}
