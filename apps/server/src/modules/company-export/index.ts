import { dayOf } from '@factory-ops/domain/common/days';
import { exportQuery } from '@factory-ops/domain/company/schemas';

import { exportCompany } from './service';
import { custom, inScope } from '../../platform/http/routes';
import type { Module } from '../../platform/module';
import { countAttempt, HOUR } from '../auth/limits';

const EXPORTS_PER_HOUR = 10;

export const companyExportModule: Module = {
  access: [],
  routes: [
    custom({
      method: 'GET',
      path: '/company/export',
      summary: 'All of the company’s data as a zip: a CSV for each table, and the files',
      needs: 'company.manage',
      query: exportQuery,
      handle: async (request, reply, services) => {
        const { companyId, now } = await inScope(request, 'company.manage', async (context) => context);
        await services.database.transaction((tx) =>
          countAttempt(tx, now, { key: `exports:${companyId}`, most: EXPORTS_PER_HOUR, seconds: HOUR }),
        );
        return reply
          .type('application/zip')
          .header('content-disposition', `attachment; filename="factory-ops-${dayOf(now)}.zip"`)
          .send(exportCompany(services, { ...request.caller, companyId }, request.query.files));
      },
    }),
  ],
};
