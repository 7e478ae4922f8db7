import { idParams } from '@factory-ops/domain/common/schemas';
import {
  newOrderProduction,
  newStockProduction,
  productionEntry,
  voiding,
} from '@factory-ops/domain/orders/schemas';

import { getProductionEntry } from './queries';
import { produceForOrder, produceForStock, voidProduction } from './service';
import { read, write } from '../../platform/http/routes';

export const productionRoutes = [
  write({
    method: 'POST',
    path: '/orders/:id/production',
    summary: 'Record production on an order',
    needs: 'orders.advance',
    params: idParams,
    body: newOrderProduction,
    apply: (context, { params, body }) => produceForOrder(context, params.id, body),
    answer: productionEntry,
    readBack: (context, { body }) => getProductionEntry(context, body.id),
  }),
  write({
    method: 'POST',
    path: '/stock/production',
    summary: 'Record production for stock',
    needs: 'stock.post',
    body: newStockProduction,
    apply: (context, { body }) => produceForStock(context, body),
    answer: productionEntry,
    readBack: (context, { body }) => getProductionEntry(context, body.id),
  }),
  read({
    path: '/production/:id',
    summary: 'Read one production entry',
    needs: 'orders.read',
    params: idParams,
    answer: productionEntry,
    handle: (context, { params }) => getProductionEntry(context, params.id),
  }),
  write({
    method: 'POST',
    path: '/production/:id/void',
    summary: 'Void a production entry, and put its materials back',
    needs: 'orders.manage',
    params: idParams,
    body: voiding,
    apply: (context, { params, body }) => voidProduction(context, params.id, body.reason),
    answer: productionEntry,
    readBack: (context, { params }) => getProductionEntry(context, params.id),
  }),
];
