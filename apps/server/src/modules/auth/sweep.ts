import { subDays } from 'date-fns';
import { lt } from 'drizzle-orm';

import { rateCounters, sessions, signInCodes } from './tables';
import type { Services } from '../../platform/context';

const UNUSED_SIGN_IN_DAYS = 180;

export async function sweepSignIns({ database, clock }: Services): Promise<void> {
  const now = clock();
  // A transaction each, so that no lock is held against a sign-in that takes them in another order.
  for (const table of [signInCodes, rateCounters]) {
    await database.transaction((tx) => tx.delete(table).where(lt(table.expiresAt, now.toISOString())));
  }
  const unused = lt(sessions.refreshedAt, subDays(now, UNUSED_SIGN_IN_DAYS).toISOString());
  await database.transaction((tx) => tx.delete(sessions).where(unused));
}
