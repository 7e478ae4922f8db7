import { ORDER_STEPS } from '@factory-ops/domain/orders/status';

import type { Factory } from './people';

/** A new order, stepped forward to `status`. */
export async function addOrder(factory: Factory, lines: object[], status = 'in_production', fields = {}) {
  const { admin } = factory;
  const customerId = fields.customerId ?? (await factory.addPartner()).id;
  let order = await admin.post('/orders', { customerId, dueDate: '2099-01-01', lines, ...fields });
  for (const to of ORDER_STEPS.slice(1, ORDER_STEPS.indexOf(status) + 1)) {
    order = await admin.post(`/orders/${order.id}/status`, { from: order.status, to });
  }
  return order;
}
