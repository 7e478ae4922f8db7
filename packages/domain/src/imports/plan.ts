import { type Identity, matchRows } from './matching';
import type { Table, TableRow } from './table';
import type { Problem } from '../common/problems';

export const ROW_ACTIONS = ['create', 'update', 'keep'] as const;
export type RowAction = (typeof ROW_ACTIONS)[number];

export type FieldProblems<Field extends string> = Partial<Record<Field, Problem>>;

export interface PlannedRow<Values> {
  row: number;
  action: RowAction;
  values: Values;
}

export interface RowProblem extends Problem {
  row: number;
  field: string | null;
}

export interface Plan<Values> {
  rows: PlannedRow<Values>[];
  problems: RowProblem[];
}

/** Gives a row's values laid over the record that it matched, or else what is wrong with it. */
export type RowReader<Field extends string, Stored, Values> = (
  cells: TableRow<Field>['cells'],
  stored: Stored | undefined,
) => { values?: Values; problems: FieldProblems<Field> };

/** What an import would do to each row, and every reason why it cannot. */
export function planRows<Field extends string, Stored extends Identity, Values extends object>(
  table: Table<Field | 'name'>,
  keyField: Field,
  records: readonly Stored[],
  readRow: RowReader<Field | 'name', Stored, Values>,
): Plan<Values> {
  const named = table.rows.flatMap(({ row, cells }) =>
    cells.name === undefined ? [] : [{ row, name: cells.name, key: cells[keyField] }],
  );
  const matches = new Map(matchRows(named, records).map((match, index) => [named[index]?.row, match]));
  const plan: Plan<Values> = { rows: [], problems: [] };
  for (const { row, cells, overflows } of table.rows) {
    if (overflows) {
      plan.problems.push({ row, field: null, code: 'import_extra_cells' });
      continue;
    }
    const { stored, conflict } = matches.get(row) ?? {};
    const { values, problems } = readRow(cells, stored);
    if (conflict) problems[conflict.at === 'key' ? keyField : 'name'] = conflict.problem;
    const found = Object.entries(problems) as [string, Problem][];
    plan.problems.push(...found.map(([field, problem]) => ({ row, field, ...problem })));
    if (values && found.length === 0) plan.rows.push({ row, action: actionFor(values, stored), values });
  }
  return plan;
}

function actionFor(values: object, stored: object | undefined): RowAction {
  if (!stored) return 'create';
  const before = new Map(Object.entries(stored));
  const same = Object.entries(values).every(
    ([field, value]) => JSON.stringify(value) === JSON.stringify(before.get(field)),
  );
  return same ? 'keep' : 'update';
}
