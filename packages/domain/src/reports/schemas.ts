import { z } from 'zod';

import { type ColumnKey, type ColumnKind, COLUMNS, MAX_PDF_ROWS, type ReportDefinition } from './definitions';
import { EXPORT_FORMATS } from './formats';
import { because } from '../common/issues';
import { day, id, listQuery, PAGE_SIZE } from '../common/schemas';
import { PRODUCT_TYPES } from '../products/rules';

export const reportQuery = listQuery
  .extend({
    // The app prints a PDF from one page of rows.
    limit: z.coerce.number<number>().int().min(1).max(MAX_PDF_ROWS).default(PAGE_SIZE),
    from: day.optional(),
    to: day.optional(),
    siteId: id.optional(),
    customerId: id.optional(),
    productId: id.optional(),
    type: z.enum(PRODUCT_TYPES).optional(),
    format: z.enum(['json', ...EXPORT_FORMATS]).optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, { ...because('period_reversed'), path: ['to'] });
export type ReportQuery = z.output<typeof reportQuery>;

export type ReportRow = { id: string } & Partial<Record<ColumnKey, string | number | null>>;

const unitSummary = z.object({
  unit: z.string(),
  rowCount: z.int(),
  /** By column. */
  totals: z.record(z.string(), z.number()),
  /** By day, or else the largest few. */
  chart: z.array(z.object({ label: z.string(), value: z.number() })),
});
export type UnitSummary = z.output<typeof unitSummary>;

const reportSummary = z.object({ rowCount: z.int(), units: z.array(unitSummary) });
export type ReportSummary = z.output<typeof reportSummary>;

export interface ReportPage {
  items: ReportRow[];
  nextCursor: string | null;
  /** Covers the whole filter, and comes with the first page only. */
  summary: ReportSummary | null;
}

const CELLS: Record<ColumnKind, z.ZodType> = {
  text: z.string().nullable(),
  day: z.iso.date(),
  state: z.string(),
  amount: z.number(),
  number: z.number().nullable(),
};

export function reportPage({ columns }: ReportDefinition): z.ZodType {
  const cells = Object.fromEntries(columns.map((key) => [key, CELLS[COLUMNS[key].kind]]));
  return z.object({
    items: z.array(z.object({ id: z.string(), ...cells })),
    nextCursor: z.string().nullable(),
    summary: reportSummary.nullable(),
  });
}
