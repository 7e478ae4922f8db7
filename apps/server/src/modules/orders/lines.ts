import { randomUUID } from 'node:crypto';

import { formatQuantity } from '@factory-ops/domain/common/decimal';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { NewOrderLine, Order, OrderLine } from '@factory-ops/domain/orders/schemas';
import { inArray, sql } from 'drizzle-orm';

import { orderLines } from './tables';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/database/records';
import { products } from '../products/tables';

type StoredOrder = Pick<Order, 'id' | 'lines' | 'production' | 'dispatches'>;

/** Pairs each line with the stored one that it replaces: by id, or without an id by product. */
function pairUp(lines: readonly NewOrderLine[], stored: readonly OrderLine[]): (OrderLine | undefined)[] {
  const namedIds = new Set(lines.map((line) => line.id));
  const free = new Set(stored);
  return lines.map(({ id, productId }) => {
    const match = [...free].find(
      (old) => old.productId === productId && (id ? old.id === id : !namedIds.has(old.id)),
    );
    if (match) free.delete(match);
    return match;
  });
}

async function removeLines({ tx }: MemberContext, order: StoredOrder, lines: OrderLine[]): Promise<void> {
  if (lines.length === 0) return;
  const entries = [...order.production, ...order.dispatches.flatMap((dispatch) => dispatch.lines)];
  const used = lines.find((line) => entries.some((entry) => entry.lineId === line.id));
  if (used) throw new Refusal('line_in_use', { field: 'lines', params: { product: used.productName } });
  await tx.delete(orderLines).where(
    inArray(
      orderLines.id,
      lines.map((line) => line.id),
    ),
  );
}

/** Makes the order's lines those given, and answers with the ids of the ones that are new. */
export async function saveLines(
  context: MemberContext,
  order: StoredOrder,
  lines: readonly NewOrderLine[],
): Promise<string[]> {
  const { tx } = context;
  const replaced = pairUp(lines, order.lines);
  await removeLines(
    context,
    order,
    order.lines.filter((line) => !replaced.includes(line)),
  );
  const known = await tx
    .select({ id: products.id, specParams: products.specParams })
    .from(products)
    .where(
      inArray(
        products.id,
        lines.map((line) => line.productId),
      ),
    );

  const rows = lines.map(({ id, productId, quantity, specs }, position) => {
    const old = replaced[position];
    const product = found(
      known.filter((each) => each.id === productId),
      `lines.${position}.productId`,
    );
    // A line that went out a little over keeps its quantity through other edits.
    if (old && quantity !== old.quantity && quantity < old.dispatched) {
      throw new Refusal('below_dispatched', {
        field: `lines.${position}.quantity`,
        params: { dispatched: formatQuantity(old.dispatched, old.unit) },
      });
    }
    if (id && lines.findIndex((line) => line.id === id) !== position) {
      throw new Refusal('repeated', { field: `lines.${position}.id` });
    }
    return {
      id: old?.id ?? id ?? randomUUID(),
      orderId: order.id,
      position,
      productId,
      quantity,
      specs: specs ?? old?.specs ?? product.specParams.map(({ name, value }) => ({ key: name, value })),
    };
  });
  const { rowCount } = await tx
    .insert(orderLines)
    .values(rows)
    .onConflictDoUpdate({
      target: [orderLines.companyId, orderLines.id],
      set: { position: sql`excluded.position`, quantity: sql`excluded.quantity`, specs: sql`excluded.specs` },
      setWhere: sql`order_lines.order_id = excluded.order_id`,
    });
  if (rowCount !== rows.length) throw new Refusal('id_reused', { field: 'lines' });
  return rows.filter((_row, position) => !replaced[position]).map((row) => row.id);
}

export async function copyRecipes({ tx }: MemberContext, lineIds: string[]): Promise<void> {
  await tx.execute(sql`
    insert into order_materials (line_id, order_id, material_id, position, quantity, per)
    select line.id, line.order_id, part.material_id, part.position, part.quantity, product.recipe_per
    from order_lines line
    join products product on product.id = line.product_id
    join recipe_materials part on part.product_id = line.product_id
    where line.id = any(${sql.param(lineIds)}::uuid[])`);
}

/** Adds to the running totals of an order's lines; a void adds negative amounts. */
export async function addToLines(
  { tx }: MemberContext,
  amounts: { lineId: string; made?: number; rejected?: number; dispatched?: number }[],
): Promise<void> {
  await tx.execute(sql`
    update order_lines line set
      made = line.made + coalesce(amount.made, 0),
      rejected = line.rejected + coalesce(amount.rejected, 0),
      dispatched = line.dispatched + coalesce(amount.dispatched, 0)
    from json_to_recordset(${JSON.stringify(amounts)}) amount("lineId" uuid, made numeric, rejected numeric, dispatched numeric)
    where line.id = amount."lineId" and line.id = any(${sql.param(amounts.map(({ lineId }) => lineId))}::uuid[])`);
}
