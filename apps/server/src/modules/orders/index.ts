import { CALLER, may, readAndManage, tableAccess } from '../../platform/database/policies';
import type { Module } from '../../platform/module';
import { orderLines, orders } from './tables';

const rules = { ...readAndManage('orders.read', 'orders.manage'), update: may('orders.advance') };

export const orderModule: Module = {
  routes: [],
  access: [
    tableAccess(orders, {
      ...rules,
      select: `${CALLER.customer} is null or (customer_id = ${CALLER.customer} and status <> 'draft')`,
    }),
    tableAccess(orderLines, {
      ...rules,
      select: `${CALLER.customer} is null or exists (select from orders where orders.id = order_id)`,
    }),
  ],
};
