import { dayOf } from '@factory-ops/domain/common/days';
import type { ListQuery, Page } from '@factory-ops/domain/common/schemas';
import { dueSoonUntil } from '@factory-ops/domain/instruments/rules';
import type { Calibration, Instrument, InstrumentQuery } from '@factory-ops/domain/instruments/schemas';
import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import { calibrations, instruments } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { memberNames } from '../members/views';
import { siteNames } from '../sites/views';

const { nameKey, ...columns } = getTableColumns(instruments);
const fields = { ...columns, siteName: siteNames.name };
const itsSite = eq(siteNames.id, instruments.siteId);
const soonestFirst = keyset('asc', instruments.nextDue, instruments.id);
const latestFirst = keyset('desc', calibrations.date, calibrations.createdAt, calibrations.id);

/** A condition on `instruments`: in use, and due within two days or overdue. */
export function instrumentIsDue({ now }: MemberContext): SQL {
  return sql`(not ${instruments.archived} and ${instruments.nextDue} <= ${dueSoonUntil(dayOf(now))})`;
}

export function listInstruments(context: MemberContext, query: InstrumentQuery): Promise<Page<Instrument>> {
  const selection = context.tx
    .select({ ...fields, cursor: soonestFirst.cursor })
    .from(instruments)
    .innerJoin(siteNames, itsSite);
  return listPage(selection, soonestFirst, query, [
    eq(instruments.archived, query.archived ?? false),
    matching(instruments.siteId, query.siteId),
    query.due ? instrumentIsDue(context) : undefined,
    searching(query.q, nameKey, sql`lower(${instruments.serial})`),
  ]);
}

/** With `field`, a missing instrument is reported at that field of the request. */
export async function getInstrument({ tx }: MemberContext, id: string, field?: string): Promise<Instrument> {
  return found(
    await tx.select(fields).from(instruments).innerJoin(siteNames, itsSite).where(eq(instruments.id, id)),
    field,
  );
}

export async function listCalibrations(
  context: MemberContext,
  instrumentId: string,
  query: ListQuery,
): Promise<Page<Calibration>> {
  await getInstrument(context, instrumentId);
  const { id, date, certPath } = calibrations;
  const selection = context.tx
    .select({ id, date, certPath, byName: memberNames.name, cursor: latestFirst.cursor })
    .from(calibrations)
    .innerJoin(memberNames, eq(memberNames.id, calibrations.byId));
  return listPage(selection, latestFirst, query, [eq(calibrations.instrumentId, instrumentId)]);
}
