import { dayOf } from '@factory-ops/domain/common/days';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { Page } from '@factory-ops/domain/common/schemas';
import {
  amountsOf,
  type ColumnKey,
  COLUMNS,
  type ReportName,
  REPORTS,
  reportsFor,
} from '@factory-ops/domain/reports/definitions';
import type { ReportQuery, ReportRow, ReportSummary, UnitSummary } from '@factory-ops/domain/reports/schemas';
import { and, type SQL, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import { type ReportSource, SOURCES } from './sources';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage } from '../../platform/database/lists';

const RANKED_BARS = 6;

function sourceFor(context: MemberContext, name: ReportName, query: ReportQuery): ReportSource {
  if (!reportsFor(context).includes(name)) throw new Refusal('forbidden');
  return SOURCES[name](query, dayOf(context.now));
}

function columnOf(source: ReportSource, key: ColumnKey): SQL {
  return source.computed?.[key] ?? sql`${sql.identifier(toSnakeCase(key))}`;
}

export function reportRows(
  context: MemberContext,
  name: ReportName,
  query: ReportQuery,
): Promise<Page<ReportRow>> {
  const source = sourceFor(context, name, query);
  const order = keyset('asc', ...source.order.map((column) => sql.identifier(column)));
  const cells = REPORTS[name].columns.map((key) => {
    const { kind } = COLUMNS[key];
    return [
      key,
      sql`(${columnOf(source, key)})::${sql.raw(kind === 'amount' || kind === 'number' ? 'float8' : 'text')}`.as(
        `cell_${key}`,
      ),
    ];
  });
  const fields: { id: SQL<string>; cursor: SQL<string> } = {
    id: sql`id`,
    ...Object.fromEntries(cells),
    cursor: order.cursor,
  };
  return listPage(context.tx.select(fields).from(source.from), order, query, source.filters);
}

/** The row count, and each unit's totals and chart, from one pass over the whole filter. */
export async function reportSummary(
  context: MemberContext,
  name: ReportName,
  query: ReportQuery,
): Promise<ReportSummary> {
  const source = sourceFor(context, name, query);
  const { chart } = REPORTS[name];
  const amounts = amountsOf(REPORTS[name]).map((key) => ({ key, column: columnOf(source, key) }));
  const list = (parts: SQL[]): SQL => sql.join(parts, sql`, `);
  const value = columnOf(source, chart.of);
  const bar = sql`json_build_object('label', label, 'value', ${value})`;
  const bars =
    COLUMNS[chart.by].kind === 'day'
      ? sql`array_agg(${bar} order by label)`
      : sql`(array_agg(${bar} order by ${value} desc, label) filter (where ${value} > 0))[:${RANKED_BARS}]`;
  const { rows: units } = await context.tx.execute<UnitSummary>(sql`
    select unit, sum(row_count)::integer as "rowCount", coalesce(to_json(${bars}), '[]') as chart,
      json_build_object(${list(amounts.map(({ key, column }) => sql`${key}::text, sum(${column})`))}) as totals
    from (
      select unit, ${columnOf(source, chart.by)} as label, count(*) as row_count,
        ${list(amounts.map(({ column }) => sql`sum(${column}) as ${column}`))}
      from ${source.from} where ${and(...source.filters) ?? sql`true`}
      group by 1, 2
    ) bars
    group by unit order by 2 desc, unit`);
  return { rowCount: units.reduce((count, unit) => count + unit.rowCount, 0), units };
}
