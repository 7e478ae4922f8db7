import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { ListQuery, Page } from '@factory-ops/domain/common/schemas';
import {
  and,
  asc,
  type Column,
  desc,
  eq,
  gte,
  like,
  lte,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { z } from 'zod';

/** A list's order. Its columns are not null and end in a unique one, and an index should match them. */
export interface Keyset {
  /** Select this as `cursor`. */
  cursor: SQL<string>;
  order: SQL[];
  after(cursor: string): SQL;
}

export function keyset(direction: 'asc' | 'desc', ...columns: SQLWrapper[]): Keyset {
  const row = sql.join(columns, sql`, `);
  const position = z.array(z.union([z.string(), z.number()])).length(columns.length);
  return {
    cursor: sql<string>`json_build_array(${row})::text`,
    order: columns.map(direction === 'asc' ? asc : desc),
    after(cursor: string): SQL {
      try {
        const values = position.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
        return sql`(${row}) ${sql.raw(direction === 'asc' ? '>' : '<')} ${values}`;
      } catch {
        throw new Refusal('invalid', { field: 'cursor' });
      }
    },
  };
}

interface Selection<Row> {
  where(condition: SQL | undefined): {
    orderBy(...order: SQL[]): { limit(count: number): PromiseLike<Row[]> };
  };
}

/** The one list path: a page costs the same at any depth, and rows added meanwhile shift nothing. */
export async function listPage<Row extends { cursor: string }>(
  selection: Selection<Row>,
  order: Keyset,
  { cursor, limit }: Pick<ListQuery, 'cursor' | 'limit'>,
  filters: (SQL | undefined)[] = [],
): Promise<Page<Omit<Row, 'cursor'>>> {
  const rows = await selection
    .where(and(...filters, cursor ? order.after(cursor) : undefined))
    .orderBy(...order.order)
    .limit(limit + 1);
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(({ cursor: _position, ...item }) => item),
    nextCursor: last ? Buffer.from(last.cursor).toString('base64url') : null,
  };
}

/** An equality filter that applies only when it was asked for. */
export function matching<Target extends Column>(
  column: Target,
  value: Target['_']['data'] | undefined,
): SQL | undefined {
  return value === undefined ? undefined : eq(column, value);
}

/** Both ends are included, and either may be left out. */
export function within(column: Column, from: string | undefined, to: string | undefined): SQL | undefined {
  return and(from ? gte(column, from) : undefined, to ? lte(column, to) : undefined);
}

/** Every word of `q` must occur in one of `keys`, which hold `nameKey` text. */
export function searching(q: string | undefined, ...keys: (Column | SQL)[]): SQL | undefined {
  const words = nameKey(q ?? '')
    .split(' ')
    .filter(Boolean);
  return and(
    ...words.map((word) => or(...keys.map((key) => like(key, `%${word.replace(/[\\%_]/g, '\\$&')}%`)))),
  );
}
