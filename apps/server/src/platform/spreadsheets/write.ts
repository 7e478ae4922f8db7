import { Readable } from 'node:stream';

import { EXPORT_MIME_TYPES, type ExportFormat } from '@factory-ops/domain/reports/formats';
import type { FastifyReply } from 'fastify';
import Papa from 'papaparse';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

export interface SheetColumn {
  heading: string;
  /** In characters. */
  width: number;
  /** Its cells are `YYYY-MM-DD`, and become dates in xlsx. */
  isDay?: boolean;
}

export type SheetRow = (string | number | null)[];

export interface SheetFile {
  /** Plain ASCII, without the extension. */
  fileName: string;
  title: string;
  columns: SheetColumn[];
  pages: AsyncIterable<SheetRow[]> | Iterable<SheetRow[]>;
}

// Without it, Excel reads UTF-8 as a Western code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's own pattern misses a formula that has a line break in it.
const FORMULA_START = /^[=+\-@\t\r]/;

const csvOf = (rows: SheetRow[]): string => `${Papa.unparse(rows, { escapeFormulae: FORMULA_START })}\r\n`;

export async function* csvChunks({
  columns,
  pages,
}: {
  columns: Pick<SheetColumn, 'heading'>[];
  pages: SheetFile['pages'];
}): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + csvOf([columns.map(({ heading }) => heading)]);
  for await (const rows of pages) if (rows.length > 0) yield csvOf(rows);
}

async function workbookOf({ title, columns, pages }: SheetFile): Promise<Buffer> {
  const cellOf = (value: SheetRow[number], index: number): Cell => {
    if (typeof value !== 'string') return value;
    return columns[index]?.isDay
      ? { value: new Date(value), format: 'dd mmm yyyy' }
      : { value, type: String, format: '@' };
  };
  const data: Cell[][] = [columns.map(({ heading }) => ({ value: heading, fontWeight: 'bold' }))];
  for await (const rows of pages) data.push(...rows.map((row) => row.map(cellOf)));
  return writeExcelFile(data, {
    sheet: title,
    stickyRowsCount: 1,
    columns: columns.map(({ width }) => ({ width: width + 2 })),
  }).toBuffer();
}

/** A CSV takes its next page only when the client has taken the last. An xlsx is built whole. */
export async function sendSheet(
  reply: FastifyReply,
  format: ExportFormat,
  file: SheetFile,
): Promise<FastifyReply> {
  const body =
    format === 'csv' ? Readable.from(csvChunks(file), { objectMode: false }) : await workbookOf(file);
  return reply
    .type(format === 'csv' ? `${EXPORT_MIME_TYPES.csv}; charset=utf-8` : EXPORT_MIME_TYPES.xlsx)
    .header('content-disposition', `attachment; filename="${file.fileName}.${format}"`)
    .header('cache-control', 'no-store')
    .send(body);
}
