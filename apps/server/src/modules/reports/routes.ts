import { REPORT_NAMES, REPORTS } from '@factory-ops/domain/reports/definitions';
import { type ReportPage, reportPage, reportQuery } from '@factory-ops/domain/reports/schemas';

import { reportFile } from './exports';
import { reportRows, reportSummary } from './queries';
import { custom, inScope } from '../../platform/http/routes';
import { sendSheet } from '../../platform/spreadsheets/write';

export const reportRoutes = REPORT_NAMES.map((name) =>
  custom({
    method: 'GET',
    path: `/reports/${name}`,
    summary: `${REPORTS[name].title}: a page with totals, or with \`format\` the whole file`,
    needs: 'reports.read',
    query: reportQuery,
    answers: { 200: reportPage(REPORTS[name]) },
    handle: async (request, reply) => {
      const { query } = request;
      if (query.format === 'csv' || query.format === 'xlsx') {
        const file = await reportFile((work) => inScope(request, 'reports.read', work), name, query);
        return sendSheet(reply, query.format, file);
      }
      return inScope(request, 'reports.read', async (context): Promise<ReportPage> => ({
        ...(await reportRows(context, name, query)),
        summary: query.cursor ? null : await reportSummary(context, name, query),
      }));
    },
  }),
);
