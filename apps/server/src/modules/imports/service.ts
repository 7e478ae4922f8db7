import { randomUUID } from 'node:crypto';

import { problemText } from '@factory-ops/domain/common/problems';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { Headings } from '@factory-ops/domain/imports/columns';
import type { Plan } from '@factory-ops/domain/imports/plan';
import type { ImportOutcome } from '@factory-ops/domain/imports/schemas';
import type { Table } from '@factory-ops/domain/imports/table';
import { sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { MemberContext } from '../../platform/context';

const SHOWN_PROBLEMS = 100;
const SHOWN_ROWS = 50;

type RowValues = ImportOutcome['rows'][number]['values'];
export type Saved<Values> = Omit<Values, 'id'> & { id: string };

export interface Importer<Field extends string, Fields, Values> {
  headings: Headings<Field>;
  fields: z.ZodType<Fields>;
  /** Holds the records that the rows may match until the transaction ends. */
  lock(context: MemberContext): Promise<unknown>;
  prepare(
    context: MemberContext,
    table: Table<Field | 'name'>,
    fields: Fields,
  ): Promise<{ plan: Plan<Values>; openingStocks: number; save(rows: Saved<Values>[]): Promise<void> }>;
}

/** Plans the import, and unless it is a preview, applies all of it or refuses all of it. */
export async function runImport<Field extends string, Fields, Values extends { id: string | null }>(
  context: MemberContext,
  importer: Importer<Field, Fields, Values>,
  { table, fields, dryRun }: { table: Table<Field | 'name'>; fields: Fields; dryRun: boolean },
): Promise<ImportOutcome> {
  if (!dryRun) {
    // One import at a time, so that the second of two finds what the first one added.
    await context.tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`import ${context.companyId}`}))`);
    await importer.lock(context);
  }
  const { plan, openingStocks, save } = await importer.prepare(context, table, fields);
  const count = (action: string): number => plan.rows.filter((row) => row.action === action).length;
  const headingOf = (field: Field): string => table.headings[field] ?? importer.headings[field][0];
  const outcome: ImportOutcome = {
    applied: false,
    created: count('create'),
    updated: count('update'),
    unchanged: count('keep'),
    openingStocks,
    ignoredColumns: table.ignoredHeadings,
    problemCount: plan.problems.length,
    problems: plan.problems.slice(0, SHOWN_PROBLEMS).map((problem) => ({
      ...problem,
      column: problem.field && headingOf(problem.field as Field),
      message: problemText(problem),
    })),
    rows: plan.rows
      .slice(0, SHOWN_ROWS)
      .map(({ values: { id: _id, ...values }, ...row }) => ({ ...row, values: values as RowValues })),
  };
  if (dryRun) return outcome;

  const [first] = plan.problems;
  if (first) {
    const params = { total: plan.problems.length, row: first.row };
    throw new Refusal('import_has_problems', { params, details: outcome });
  }
  const changed = plan.rows.filter(({ action }) => action !== 'keep');
  await save(changed.map(({ values }) => ({ ...values, id: values.id ?? randomUUID() })));
  return { ...outcome, applied: true };
}
