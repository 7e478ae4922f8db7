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
