import { idParams } from '@factory-ops/domain/common/schemas';
import { dispatch, newDispatch, voiding } from '@factory-ops/domain/orders/schemas';

import { getDispatch } from './queries';
import { voidDispatch } from './service';
import { read, write } from '../../platform/http/routes';
import { dispatchOrder } from '../orders/steps';

export const dispatchRoutes = [
  write({
    method: 'POST',
    path: '/orders/:id/dispatches',
    summary: 'Dispatch goods on an order',
    needs: 'orders.advance',
    params: idParams,
    body: newDispatch,
    apply: (context, { params, body }) => dispatchOrder(context, params.id, body),
    answer: dispatch,
    readBack: (context, { body }) => getDispatch(context, body.id),
  }),
  read({
    path: '/dispatches/:id',
    summary: 'Read one dispatch',
    needs: 'orders.read',
    params: idParams,
    answer: dispatch,
    handle: (context, { params }) => getDispatch(context, params.id),
  }),
  write({
    method: 'POST',
    path: '/dispatches/:id/void',
    summary: 'Void a dispatch, and put its goods back',
    needs: 'orders.manage',
    params: idParams,
    body: voiding,
    apply: (context, { params, body }) => voidDispatch(context, params.id, body.reason),
    answer: dispatch,
    readBack: (context, { params }) => getDispatch(context, params.id),
  }),
];
