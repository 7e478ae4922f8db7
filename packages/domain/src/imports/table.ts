import { type Headings, wordKey } from './columns';
import { Refusal } from '../common/refusal';

/** A sheet's cells as text, with no row left out, so that an index gives the row's number. */
export type Grid = readonly (readonly string[])[];

export interface TableRow<Field extends string> {
  /** As the spreadsheet numbers it. */
  row: number;
  /** Blank cells are left out. */
  cells: Partial<Record<Field, string>>;
  overflows: boolean;
}

export interface Table<Field extends string> {
  /** The file's own heading for each field that it has. */
  headings: Partial<Record<Field, string>>;
  ignoredHeadings: string[];
  rows: TableRow<Field>[];
}

export const HEADER_SEARCH_ROWS = 30;
const TOTAL_LABEL = /^((grand|sub|page)?totals?|कुल(योग)?|योग)$/u;
const NOTHING = /^([-–—]+|n\/a|n\.a\.?|na|nil|null|none)$/i;
const INVISIBLE = /[\u200B\u2060\uFEFF\u00AD\u200E\u200F]/g;

function tidy(cell: string): string {
  return (
    cell
      .replace(INVISIBLE, '')
      .replace(/\s+/g, ' ')
      .trim()
      .normalize('NFC')
      // Two ways in which spreadsheets keep a cell as text: ="00042" and '+91…
      .replace(/^="(.*)"$/, '$1')
      .replace(/^'(?=[=+@\d-])/, '')
  );
}

const headingKey = (heading: string): string => wordKey(heading.replace(/\([^()]*\)/g, ''));

/** The column of each field in a row. */
function columnsIn<Field extends string>(
  row: readonly string[],
  known: Headings<Field>,
): Map<Field | 'name', number> {
  const keys = row.map(headingKey);
  const columns = new Map<Field | 'name', number>();
  for (const field of Object.keys(known) as Field[]) {
    const column = known[field].map((heading) => keys.indexOf(wordKey(heading))).find((index) => index >= 0);
    if (column !== undefined) columns.set(field, column);
  }
  return columns;
}

/** The row near the top that has a name column and the most known headings. Those above it are titles. */
export function findHeader<Field extends string>(
  grid: Grid,
  known: Headings<Field>,
): { index: number; columns: Map<Field | 'name', number> } | undefined {
  return grid
    .slice(0, HEADER_SEARCH_ROWS)
    .map((row, index) => ({ index, columns: columnsIn(row, known) }))
    .filter(({ columns }) => columns.has('name'))
    .sort((first, second) => second.columns.size - first.columns.size)[0];
}

/** The records under the header, without empty rows, totals and the header that a printout repeats. */
export function readTable<Field extends string>(grid: Grid, known: Headings<Field>): Table<Field | 'name'> {
  const found = findHeader(grid, known);
  if (!found) throw new Refusal('import_no_header', { field: 'file' });
  const header = (grid[found.index] ?? []).map(tidy);
  const columns = [...found.columns];
  const used = new Set(found.columns.values());
  for (const column of used) {
    const first = header[column] ?? '';
    const second = header.slice(column + 1).find((other) => headingKey(other) === headingKey(first));
    if (second) throw new Refusal('import_column_twice', { field: 'file', params: { first, second } });
  }

  const pick = (line: readonly string[]): Partial<Record<string, string>> =>
    Object.fromEntries(
      columns
        .map(([field, column]) => [field, line[column] ?? ''] as const)
        .filter(([, cell]) => cell !== '' && !NOTHING.test(cell)),
    );
  const isRecord = (line: readonly string[], cells: Partial<Record<string, string>>): boolean => {
    // "Total" is also a make of oil, so a row that has a type or a code is a record whatever its name.
    const label = cells.name ?? line.find(Boolean) ?? '';
    const described = cells.name && (cells.type ?? cells.code ?? cells.gstin ?? cells.phone);
    if (!described && TOTAL_LABEL.test(wordKey(label))) return false;
    return Object.keys(cells).length > 0 && columns.some(([, column]) => line[column] !== header[column]);
  };

  const rows = grid.slice(found.index + 1).flatMap((typed, offset) => {
    const line = typed.map(tidy);
    const cells = pick(line);
    const overflows = line.slice(header.length).some(Boolean);
    return isRecord(line, cells) ? [{ row: found.index + offset + 2, cells, overflows }] : [];
  });
  if (rows.length === 0) throw new Refusal('import_no_rows', { field: 'file' });
  return {
    headings: pick(header),
    ignoredHeadings: header.filter((heading, column) => heading !== '' && !used.has(column)),
    rows,
  };
}
