import { dayOf } from '@factory-ops/domain/common/days';
import { idParams, pageOf } from '@factory-ops/domain/common/schemas';
import {
  newOrder,
  nextOrderNumber,
  order,
  orderChanges,
  orderCounts,
  orderCountsQuery,
  orderQuery,
  orderStep,
  orderSummary,
} from '@factory-ops/domain/orders/schemas';

import { nextNumber } from './numbers';
import { countOrders, getOrder, listOrders } from './queries';
import { changeOrder, createOrder, removeOrder } from './service';
import { stepOrder } from './steps';
import { resource } from '../../platform/http/resource';
import { read, write } from '../../platform/http/routes';

export const orderRoutes = [
  ...resource({
    path: '/orders',
    noun: 'order',
    record: order,
    get: { needs: 'orders.read', run: getOrder },
    create: { needs: 'orders.manage', body: newOrder, run: createOrder },
    change: { needs: 'orders.manage', body: orderChanges, run: changeOrder },
    remove: { needs: 'orders.manage', run: removeOrder },
  }),
  read({
    path: '/orders',
    summary: 'List orders, newest first',
    needs: 'orders.read',
    query: orderQuery,
    answer: pageOf(orderSummary),
    handle: (context, { query }) => listOrders(context, query),
  }),
  read({
    path: '/orders/counts',
    summary: 'Count the open orders',
    needs: 'orders.read',
    query: orderCountsQuery,
    answer: orderCounts,
    handle: (context, { query }) => countOrders(context, query.customerId),
  }),
  read({
    path: '/orders/next-number',
    summary: 'Suggest a number for a new order',
    needs: 'orders.manage',
    answer: nextOrderNumber,
    handle: async (context) => ({ number: (await nextNumber(context, 'WO', dayOf(context.now))).number }),
  }),
  write({
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Move an order one step, or cancel it',
    needs: 'orders.advance',
    params: idParams,
    body: orderStep,
    apply: (context, { params, body }) => stepOrder(context, params.id, body),
    answer: order,
    readBack: (context, { params }) => getOrder(context, params.id),
  }),
];
