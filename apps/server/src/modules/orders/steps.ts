import { Refusal } from '@factory-ops/domain/common/refusal';
import { mayWriteAt } from '@factory-ops/domain/company/permissions';
import { shortEndingProblem } from '@factory-ops/domain/orders/dispatching';
import { endingOf } from '@factory-ops/domain/orders/quantities';
import type { NewDispatch, Order, OrderStep } from '@factory-ops/domain/orders/schemas';
import { hasEnded, isStep, mayStepTo } from '@factory-ops/domain/orders/status';
import { eq } from 'drizzle-orm';

import { copyRecipes } from './lines';
import { getOrder } from './queries';
import { keepReason, lockOrder, updateOrder } from './records';
import { orderEvents } from './tables';
import type { MemberContext } from '../../platform/context';
import { sendGoods } from '../dispatches/service';
import { siteNames } from '../sites/views';

async function recordStep(
  context: MemberContext,
  order: Order,
  { id, to, reason }: Pick<OrderStep, 'id' | 'to' | 'reason'>,
): Promise<void> {
  const ending = to === 'dispatched';
  const problem = ending && shortEndingProblem(order.lines, context.role, reason);
  if (problem) throw new Refusal(problem.code, problem);
  await updateOrder(context, order.id, { status: to });
  await context.tx.insert(orderEvents).values({
    id,
    orderId: order.id,
    fromStatus: order.status,
    toStatus: to,
    short: ending && endingOf(order.lines) !== 'complete',
    byId: context.memberId,
    at: context.now.toISOString(),
  });
  await keepReason(context, id, 'step', reason);
}

async function onlySite(context: MemberContext): Promise<string> {
  const sites = await context.tx
    .select({ id: siteNames.id })
    .from(siteNames)
    .where(eq(siteNames.archived, false));
  const [site, another] = sites.filter(({ id }) => mayWriteAt(context, id));
  if (!site || another) throw new Refusal('required', { field: 'siteId' });
  return site.id;
}

async function sendAllPending(
  context: MemberContext,
  order: Order,
  { id, siteId, overrideReason }: OrderStep,
): Promise<Order> {
  const lines = order.lines
    .filter((line) => line.pending > 0)
    .map((line) => ({ lineId: line.id, quantity: line.pending }));
  if (lines.length === 0) return order;
  await sendGoods(context, order, { id, siteId: siteId ?? (await onlySite(context)), overrideReason, lines });
  return getOrder(context, order.id);
}

export async function stepOrder(context: MemberContext, orderId: string, step: OrderStep): Promise<void> {
  if (!mayStepTo(context.role, step.to)) throw new Refusal('forbidden');
  const order = await lockOrder(context, orderId);
  if (order.status !== step.from) throw new Refusal(hasEnded(order.status) ? 'order_ended' : 'order_moved');
  if (!isStep(step.from, step.to)) throw new Refusal('not_the_next_step', { field: 'to' });
  if (step.to === 'confirmed')
    await copyRecipes(
      context,
      order.lines.map((line) => line.id),
    );
  const sends = step.to === 'dispatched' && !step.short;
  await recordStep(context, sends ? await sendAllPending(context, order, step) : order, step);
}

export async function dispatchOrder(
  context: MemberContext,
  orderId: string,
  dispatch: NewDispatch,
): Promise<void> {
  const order = await lockOrder(context, orderId);
  if (dispatch.last && order.status === 'in_production') throw new Refusal('not_the_next_step');
  if (dispatch.last && order.status === 'dispatched') throw new Refusal('order_moved');
  await sendGoods(context, order, dispatch);
  if (dispatch.last)
    await recordStep(context, await getOrder(context, orderId), { ...dispatch, to: 'dispatched' });
}
