import type { Day } from '../common/days';
import { can, type Role } from '../company/permissions';

export const ORDER_STEPS = [
  'draft',
  'confirmed',
  'in_production',
  'quality_check',
  'dispatched',
  'closed',
] as const;
export const ORDER_STATUSES = [...ORDER_STEPS, 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** Work remains on these: nothing has ended them, and they have not yet left. */
export const OPEN_STATUSES = ['draft', 'confirmed', 'in_production', 'quality_check'] as const;

const isAmong =
  (statuses: readonly OrderStatus[]) =>
  (status: OrderStatus): boolean =>
    statuses.includes(status);

export const isOpen = isAmong(OPEN_STATUSES);
/** An ended order is read-only. */
export const hasEnded = isAmong(['closed', 'cancelled']);
export const takesProduction = isAmong(['in_production', 'quality_check']);
export const takesDispatch = isAmong(['in_production', 'quality_check', 'dispatched']);

export function nextStep(status: OrderStatus): OrderStatus | undefined {
  return hasEnded(status) ? undefined : ORDER_STATUSES[ORDER_STATUSES.indexOf(status) + 1];
}

export function isStep(from: OrderStatus, to: OrderStatus): boolean {
  return to === 'cancelled' ? !hasEnded(from) : to === nextStep(from);
}

export function mayStepTo(role: Role, to: OrderStatus): boolean {
  return can(role, hasEnded(to) ? 'orders.manage' : 'orders.advance');
}

export function isOverdue(order: { status: OrderStatus; dueDate: Day }, today: Day): boolean {
  return isOpen(order.status) && order.dueDate < today;
}
