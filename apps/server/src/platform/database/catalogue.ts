import pg from 'pg';

import type { Transaction } from './database';

/** Opens a transaction that sees every table as of one moment. */
export const SNAPSHOT = `set transaction isolation level repeatable read, read only; set local timezone = 'UTC'; set local datestyle = iso;`;

const ROWS_AT_ONCE = 2000;

export type TableShape = {
  name: string;
  columns: { name: string; type: string }[];
};

/** Each value in PostgreSQL's own text, which either engine reads back exactly. */
export type TextRow = (string | null)[];

/** The tables that the current role may read, with the columns that hold data. */
export const TABLE_SHAPES = `
  select relname as name,
    json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod)) order by attnum) as columns
  from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = ''
  where relkind = 'r' and relnamespace = 'public'::regnamespace and has_table_privilege(c.oid, 'select')
  group by relname order by relname`;

export async function tablesOf(tx: Transaction): Promise<TableShape[]> {
  return (await tx.execute<TableShape>(TABLE_SHAPES)).rows;
}

/** Reads a table of any size a page at a time. Each row is the JSON of a `TextRow`. */
export async function* pagesOf(tx: Transaction, { name, columns }: TableShape): AsyncGenerator<string[]> {
  const values = columns.map((column) => `${pg.escapeIdentifier(column.name)}::text`);
  await tx.execute(
    `declare pages no scroll cursor for select array_to_json(array[${values}])::text as line from ${pg.escapeIdentifier(name)}`,
  );
  for (;;) {
    const { rows } = await tx.execute<{ line: string }>(`fetch ${ROWS_AT_ONCE} from pages`);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => line);
  }
  await tx.execute('close pages');
}

/** Inserts rows as `pagesOf` gave them. */
export async function insertPage(
  client: pg.PoolClient,
  { name, columns }: TableShape,
  page: string[],
): Promise<void> {
  await client.query(
    `insert into ${pg.escapeIdentifier(name)} (${columns.map((column) => pg.escapeIdentifier(column.name))})
     overriding system value
     select ${columns.map(({ type }, index) => `(line ->> ${index})::${type}`)} from jsonb_array_elements($1) line`,
    [`[${page}]`],
  );
}
