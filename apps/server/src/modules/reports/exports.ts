import { setImmediate as nextTurn } from 'node:timers/promises';

import { Refusal } from '@factory-ops/domain/common/refusal';
import type { Page } from '@factory-ops/domain/common/schemas';
import {
  COLUMNS,
  MAX_XLSX_ROWS,
  type ReportName,
  REPORTS,
  type ReportState,
  STATE_TEXTS,
} from '@factory-ops/domain/reports/definitions';
import { reportFileName } from '@factory-ops/domain/reports/formats';
import type { ReportQuery, ReportRow } from '@factory-ops/domain/reports/schemas';

import { reportRows, reportSummary } from './queries';
import type { MemberContext } from '../../platform/context';
import type { SheetFile, SheetRow } from '../../platform/spreadsheets/write';

const EXPORT_PAGE_ROWS = 2000;

type Transact = <Result>(work: (context: MemberContext) => Promise<Result>) => Promise<Result>;

function sheetRow(name: ReportName, row: ReportRow): SheetRow {
  return REPORTS[name].columns.map((key) =>
    COLUMNS[key].kind === 'state' ? STATE_TEXTS[row[key] as ReportState] : (row[key] ?? null),
  );
}

/**
 * Every row of a report. Each page has a transaction of its own, so a slow download holds no connection,
 * and the first is read before any byte is sent, so that a refusal still gets its status.
 */
export async function reportFile(
  transact: Transact,
  name: ReportName,
  query: ReportQuery,
): Promise<SheetFile> {
  const readPage = (changes: Partial<ReportQuery>): Promise<Page<ReportRow>> =>
    transact((context) => reportRows(context, name, { ...query, limit: EXPORT_PAGE_ROWS, ...changes }));

  const first = await readPage({ cursor: undefined });
  if (query.format === 'xlsx' && first.nextCursor) {
    const { rowCount } = await transact((context) => reportSummary(context, name, query));
    if (rowCount > MAX_XLSX_ROWS) throw new Refusal('report_too_long', { params: { max: MAX_XLSX_ROWS } });
  }

  async function* pages(page: Page<ReportRow>): AsyncGenerator<SheetRow[]> {
    for (;;) {
      yield page.items.map((row) => sheetRow(name, row));
      if (!page.nextCursor) return;
      // The embedded database answers without leaving the event loop, which would starve other requests.
      await nextTurn();
      // The dispatches' cursor spans two tables, so only the date can take an index past the rows already sent.
      const reached = page.items.at(-1)?.date as string | undefined;
      page = await readPage({ cursor: page.nextCursor, from: reached ?? query.from });
    }
  }

  return {
    fileName: reportFileName(name, query),
    title: REPORTS[name].title,
    columns: REPORTS[name].columns.map((key) => ({ ...COLUMNS[key], isDay: COLUMNS[key].kind === 'day' })),
    pages: pages(first),
  };
}
