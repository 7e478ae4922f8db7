import { idParams } from '@factory-ops/domain/common/schemas';
import {
  newPayment,
  newReceivable,
  receivable,
  receivableChanges,
  receivableQuery,
} from '@factory-ops/domain/receivables/schemas';

import { getReceivable, listReceivables } from './queries';
import { changeReceivable, createReceivable, recordPayment, removeReceivable } from './service';
import { resource } from '../../platform/http/resource';
import { write } from '../../platform/http/routes';

export const receivableRoutes = [
  ...resource({
    path: '/receivables',
    noun: 'receivable',
    record: receivable,
    list: { needs: 'receivables.own', query: receivableQuery, run: listReceivables },
    get: { needs: 'receivables.own', run: getReceivable },
    create: { needs: 'receivables.manage', body: newReceivable, run: createReceivable },
    change: { needs: 'receivables.manage', body: receivableChanges, run: changeReceivable },
    remove: { needs: 'receivables.manage', run: removeReceivable },
  }),
  write({
    method: 'POST',
    path: '/receivables/:id/payments',
    summary: 'Record a payment; answers with the receivable',
    needs: 'receivables.own',
    params: idParams,
    body: newPayment,
    apply: (context, { params, body }) => recordPayment(context, params.id, body),
    answer: receivable,
    readBack: (context, { params }) => getReceivable(context, params.id),
  }),
];
