import { type Day, dayOf, formatDay } from '@factory-ops/domain/common/days';
import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type {
  InstrumentChanges,
  NewCalibration,
  NewInstrument,
} from '@factory-ops/domain/instruments/schemas';
import { and, eq, sql } from 'drizzle-orm';

import { getInstrument } from './queries';
import { calibrations, instruments } from './tables';
import type { MemberContext } from '../../platform/context';
import { deleteUnlessUsed, lockRecord } from '../../platform/database/records';
import { holdFiles } from '../files/links';
import { requireWritableSite } from '../sites/service';

function requireNotFuture({ now }: MemberContext, date: Day, field: string): void {
  if (date > dayOf(now)) throw new Refusal('calibrated_in_future', { field });
}

/** An instrument holds the certificates of its whole history. */
async function holdCertificates(context: MemberContext, id: string): Promise<void> {
  const history = await context.tx
    .select({ certPath: calibrations.certPath })
    .from(calibrations)
    .where(eq(calibrations.instrumentId, id));
  await holdFiles(
    context,
    instruments,
    id,
    history.flatMap(({ certPath }) => certPath ?? []),
    'certPath',
  );
}

async function addToHistory(
  context: MemberContext,
  instrumentId: string,
  calibration: NewCalibration,
): Promise<void> {
  await context.tx.insert(calibrations).values({ ...calibration, instrumentId, byId: context.memberId });
  await holdCertificates(context, instrumentId);
}

export async function createInstrument(context: MemberContext, instrument: NewInstrument): Promise<void> {
  const { id, name, siteId, lastCalibrated, certPath } = instrument;
  requireNotFuture(context, lastCalibrated, 'lastCalibrated');
  await requireWritableSite(context, siteId);
  await context.tx.insert(instruments).values({ ...instrument, nameKey: nameKey(name) });
  await addToHistory(context, id, { id, date: lastCalibrated, certPath });
}

/** An edit of the date or the certificate corrects the latest calibration, and adds none. */
export async function changeInstrument(
  context: MemberContext,
  id: string,
  changes: InstrumentChanges,
): Promise<void> {
  const { tx } = context;
  const stored = await lockRecord(tx, instruments, id, changes.version);
  const {
    name = stored.name,
    siteId = stored.siteId,
    lastCalibrated = stored.lastCalibrated,
    certPath = stored.certPath,
  } = changes;
  requireNotFuture(context, lastCalibrated, 'lastCalibrated');
  if (siteId !== stored.siteId) await requireWritableSite(context, siteId);
  await tx
    .update(instruments)
    .set({ ...changes, nameKey: nameKey(name), version: stored.version + 1 })
    .where(eq(instruments.id, id));
  if (lastCalibrated === stored.lastCalibrated && certPath === stored.certPath) return;
  await tx
    .update(calibrations)
    .set({ date: lastCalibrated, certPath })
    .where(and(eq(calibrations.instrumentId, id), eq(calibrations.date, stored.lastCalibrated)));
  await holdCertificates(context, id);
}

/** An instrument that a test names is archived instead, which also ends its reminders. */
export async function removeInstrument(context: MemberContext, id: string): Promise<void> {
  const { tx } = context;
  const { version } = await lockRecord(tx, instruments, id);
  await tx.execute(sql`savepoint holding`);
  await holdFiles(context, instruments, id, [], 'certPath');
  if (await deleteUnlessUsed(tx, instruments, id)) return;
  // An archived instrument keeps its certificates.
  await tx.execute(sql`rollback to savepoint holding`);
  await changeInstrument(context, id, { version, archived: true });
}

export async function markCalibrated(
  context: MemberContext,
  id: string,
  calibration: NewCalibration,
): Promise<void> {
  const { siteId, lastCalibrated } = await getInstrument(context, id);
  await requireWritableSite(context, siteId);
  requireNotFuture(context, calibration.date, 'date');
  if (calibration.date < lastCalibrated)
    throw new Refusal('before_last_calibration', {
      field: 'date',
      params: { date: formatDay(lastCalibrated) },
    });
  await addToHistory(context, id, calibration);
}
