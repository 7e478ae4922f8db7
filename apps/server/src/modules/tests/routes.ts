import { idParams } from '@factory-ops/domain/common/schemas';
import {
  dispatchCertificate,
  newTest,
  testQuery,
  testResult,
  testVoiding,
} from '@factory-ops/domain/tests/schemas';

import { getDispatchCertificate } from './certificates';
import { getTest, listTests } from './queries';
import { recordTest, voidTest } from './service';
import { resource } from '../../platform/http/resource';
import { read, write } from '../../platform/http/routes';

export const testRoutes = [
  ...resource({
    path: '/tests',
    noun: 'test result',
    record: testResult,
    list: { needs: 'tests.readOfOrder', query: testQuery, run: listTests },
    get: { needs: 'tests.readOfOrder', run: getTest },
    create: { needs: 'tests.record', body: newTest, run: recordTest },
  }),
  write({
    method: 'POST',
    path: '/tests/:id/void',
    summary: 'Void a test result',
    needs: 'tests.manage',
    params: idParams,
    body: testVoiding,
    apply: (context, { params, body }) => voidTest(context, params.id, body.reason),
    answer: testResult,
    readBack: (context, { params }) => getTest(context, params.id),
  }),
  read({
    path: '/dispatches/:id/certificate',
    summary: 'Read the latest test of each batch in a dispatch',
    needs: 'tests.readOfOrder',
    params: idParams,
    answer: dispatchCertificate,
    handle: (context, { params }) => getDispatchCertificate(context, params.id),
  }),
];
