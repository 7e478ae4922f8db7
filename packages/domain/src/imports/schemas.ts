import { z } from 'zod';

import { ROW_ACTIONS } from './plan';
import { clearable, flag, id } from '../common/schemas';
import { PARTNER_TYPES } from '../partners/rules';
import { PRODUCT_TYPES } from '../products/rules';
import { EXPORT_FORMATS } from '../reports/formats';

export const importQuery = z.object({ dryRun: flag.optional() });
export const templateQuery = z.object({ format: z.enum(EXPORT_FORMATS).default('xlsx') });

/** The multipart fields beside `file`. `type` is for rows that name none. */
export const productImportFields = z.object({
  siteId: clearable(id),
  type: z.enum(PRODUCT_TYPES).optional(),
});
export type ProductImportFields = z.output<typeof productImportFields>;
export const partnerImportFields = z.object({ type: z.enum(PARTNER_TYPES).optional() });
export type PartnerImportFields = z.output<typeof partnerImportFields>;

const importProblem = z.object({
  row: z.int(),
  field: z.string().nullable(),
  /** The file's heading, or the template's where the file lacks the column. */
  column: z.string().nullable(),
  code: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  message: z.string(),
});
export type ImportProblem = z.output<typeof importProblem>;

export const importOutcome = z.object({
  /** False for a preview. */
  applied: z.boolean(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** How many products get opening stock. */
  openingStocks: z.int(),
  ignoredColumns: z.array(z.string()),
  problemCount: z.int(),
  /** The first problems and the first good rows. */
  problems: z.array(importProblem),
  rows: z.array(
    z.object({
      row: z.int(),
      action: z.enum(ROW_ACTIONS),
      values: z.record(z.string(), z.union([z.string(), z.number(), z.array(z.string()), z.null()])),
    }),
  ),
});
export type ImportOutcome = z.output<typeof importOutcome>;
