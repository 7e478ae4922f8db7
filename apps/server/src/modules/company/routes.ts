import { idParams } from '@factory-ops/domain/common/schemas';
import { company, newCompany } from '@factory-ops/domain/company/schemas';

import { createCompany, getCompany } from './service';
import { read, write } from '../../platform/http/routes';

export const companyRoutes = [
  write({
    method: 'POST',
    path: '/companies',
    summary: 'Create a company with its first site; the caller becomes its admin',
    needs: 'signedIn',
    body: newCompany,
    apply: (context, { body }) => createCompany(context, body),
    answer: company,
    readBack: (context, { body }) => getCompany(context, body.id),
  }),
  read({
    path: '/companies/:id',
    summary: 'One of the caller’s companies',
    needs: 'signedIn',
    params: idParams,
    answer: company,
    handle: (context, { params }) => getCompany(context, params.id),
  }),
];
