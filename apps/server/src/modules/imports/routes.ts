import type { ImportKind } from '@factory-ops/domain/imports/columns';
import { importOutcome, importQuery, templateQuery } from '@factory-ops/domain/imports/schemas';

import { partnerImporter } from './partners';
import { productImporter } from './products';
import { type Importer, runImport } from './service';
import { receiveUpload, tableIn } from './upload';
import { custom, inScope, type Route } from '../../platform/http/routes';
import { sendSheet } from '../../platform/spreadsheets/write';

const TEMPLATE_COLUMN_WIDTH = 18;

function routesOf<Field extends string, Fields, Values extends { id: string | null }>(
  kind: ImportKind,
  importer: Importer<Field, Fields, Values>,
): Route[] {
  const needs = `${kind}.manage` as const;
  return [
    custom({
      method: 'POST',
      path: `/imports/${kind}`,
      summary: `Import ${kind} from a multipart \`file\` (CSV or xlsx), all or nothing`,
      needs,
      query: importQuery,
      answers: { 200: importOutcome },
      handle: async (request) => {
        // The file is read between two transactions: only for an admin, and with no connection held.
        await inScope(request, needs, async () => undefined);
        const { bytes, fields } = await receiveUpload(request, importer.fields);
        const table = await tableIn(bytes, importer.headings);
        const dryRun = request.query.dryRun ?? false;
        return inScope(request, needs, (context) => runImport(context, importer, { table, fields, dryRun }));
      },
    }),
    custom({
      method: 'GET',
      path: `/imports/${kind}/template`,
      summary: `An empty sheet with the headings for ${kind}`,
      needs,
      query: templateQuery,
      handle: async (request, reply) => {
        await inScope(request, needs, async () => undefined);
        const columns = Object.values<readonly [string, ...string[]]>(importer.headings).map(([heading]) => ({
          heading,
          width: TEMPLATE_COLUMN_WIDTH,
        }));
        return sendSheet(reply, request.query.format, { fileName: kind, title: kind, columns, pages: [] });
      },
    }),
  ];
}

export const importRoutes = [
  ...routesOf('products', productImporter),
  ...routesOf('partners', partnerImporter),
];
