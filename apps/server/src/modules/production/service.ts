import { add } from '@factory-ops/domain/common/decimal';
import { Refusal } from '@factory-ops/domain/common/refusal';
import {
  materialUse,
  type RecipePart,
  recipeOfLine,
  recipeOfProduct,
} from '@factory-ops/domain/orders/materials';
import type {
  NewOrderProduction,
  NewStockProduction,
  ProductionFields,
} from '@factory-ops/domain/orders/schemas';
import { hasEnded, takesProduction } from '@factory-ops/domain/orders/status';
import { entryTime } from '@factory-ops/domain/stock/movements';

import { getProductionEntry } from './queries';
import { productionEntries, productionMaterials } from './tables';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/database/records';
import { addToLines } from '../orders/lines';
import { lockOrder, updateOrder } from '../orders/records';
import { voidEntry } from '../orders/voids';
import { getProduct } from '../products/queries';
import { requireWritableSite } from '../sites/service';
import { type Entry, postMovements } from '../stock/ledger';

interface Target {
  productId: string;
  orderId?: string;
  lineId?: string;
}

/** Issues the materials and takes the good quantity in. */
async function produce(
  context: MemberContext,
  entry: ProductionFields,
  target: Target,
  recipe: RecipePart[],
): Promise<void> {
  const { tx } = context;
  const { id, siteId, quantity, rejected = 0, batchNo } = entry;
  await requireWritableSite(context, siteId);
  const at = entryTime(entry, context.now);
  const uses = materialUse(add(quantity, rejected), recipe, entry.materials);

  const common = { siteId, reason: '', orderId: target.orderId };
  const movements: Entry[] = [
    ...uses.map((use): Entry => ({
      ...common,
      type: 'out',
      productId: use.productId,
      quantity: use.quantity,
    })),
    { ...common, type: 'in', productId: target.productId, quantity, batchNo },
  ];
  await postMovements(
    context,
    movements.filter((movement) => movement.quantity > 0),
    { at, source: { kind: 'production', id } },
  );

  await tx
    .insert(productionEntries)
    .values({ ...target, id, siteId, quantity, rejected, batchNo, at, byId: context.memberId });
  if (uses.length === 0) return;
  await tx
    .insert(productionMaterials)
    .values(uses.map(({ productId, ...use }) => ({ ...use, entryId: id, materialId: productId })));
}

export async function produceForOrder(
  context: MemberContext,
  orderId: string,
  entry: NewOrderProduction,
): Promise<void> {
  const { lineId } = entry;
  const order = await lockOrder(context, orderId);
  if (!takesProduction(order.status))
    throw new Refusal(hasEnded(order.status) ? 'order_ended' : 'not_in_production');
  const { productId } = found(
    order.lines.filter((line) => line.id === lineId),
    'lineId',
  );
  await produce(context, entry, { productId, orderId, lineId }, recipeOfLine(order.materials, lineId));
  await addToLines(context, [{ lineId, made: entry.quantity, rejected: entry.rejected }]);
  await updateOrder(context, orderId);
}

export async function produceForStock(context: MemberContext, entry: NewStockProduction): Promise<void> {
  const { recipe } = await getProduct(context, entry.productId, 'productId');
  await produce(context, entry, { productId: entry.productId }, recipeOfProduct(recipe));
}

export async function voidProduction(context: MemberContext, id: string, reason: string): Promise<void> {
  const entry = await getProductionEntry(context, id);
  await voidEntry(context, 'production', entry, reason);
  if (entry.lineId)
    await addToLines(context, [{ lineId: entry.lineId, made: -entry.quantity, rejected: -entry.rejected }]);
}
