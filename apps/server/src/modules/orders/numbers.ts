import { type Day, financialYearOf } from '@factory-ops/domain/common/days';
import { documentNumber, type Series } from '@factory-ops/domain/orders/numbers';
import { eq, max, sql } from 'drizzle-orm';

import { orders } from './tables';
import type { MemberContext } from '../../platform/context';
import { dispatches } from '../dispatches/tables';

const TABLES = { WO: orders, DN: dispatches };

export interface SeriesNumber {
  number: string;
  year: number;
  serial: number;
}

export async function nextNumber({ tx }: MemberContext, series: Series, day: Day): Promise<SeriesNumber> {
  const table = TABLES[series];
  const year = financialYearOf(day);
  const [last] = await tx
    .select({ serial: max(table.serial) })
    .from(table)
    .where(eq(table.year, year));
  const serial = (last?.serial ?? 0) + 1;
  return { number: documentNumber(series, year, serial), year, serial };
}

/** Holds the series until the transaction ends, so that its numbers have neither gaps nor repeats. */
export async function claimNumber(context: MemberContext, series: Series, day: Day): Promise<SeriesNumber> {
  await context.tx.execute(
    sql`select pg_advisory_xact_lock(hashtext(${context.companyId}), hashtext(${series}))`,
  );
  return nextNumber(context, series, day);
}
