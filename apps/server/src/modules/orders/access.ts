import { entryReasons, orderEvents, orderLines, orderMaterials, orders } from './tables';
import { CALLER, may, readAndManage, tableAccess } from '../../platform/database/policies';

const STAFF = may('orders.advance');
const ADMIN = may('orders.manage');
const INTERNAL = may('orders.readInternal');
const rules = { ...readAndManage('orders.read', 'orders.manage'), update: STAFF };

/** For a table with an `order_id`: a viewer who is tied to a customer reads only the rows of their orders. */
export const OF_A_VISIBLE_ORDER = `${CALLER.customer} is null or exists (select from orders where orders.id = order_id)`;

export const orderAccess = [
  tableAccess(orders, {
    ...rules,
    select: `${CALLER.customer} is null or (customer_id = ${CALLER.customer} and status <> 'draft')`,
  }),
  tableAccess(orderLines, { ...rules, select: OF_A_VISIBLE_ORDER }),
  tableAccess(orderEvents, {
    select: OF_A_VISIBLE_ORDER,
    insert: `${ADMIN} or (${STAFF} and to_status not in ('closed', 'cancelled'))`,
  }),
  tableAccess(orderMaterials, { select: INTERNAL, insert: STAFF, delete: ADMIN }),
  tableAccess(entryReasons, { select: INTERNAL, insert: STAFF }),
  // Staff update an order to move it on, but only an admin may end it.
  `create policy only_admin_ends on orders as restrictive for update
    using (true) with check (${ADMIN} or status not in ('closed', 'cancelled'))`,
];
