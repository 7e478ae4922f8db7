import { setTimeout as sleep } from 'node:timers/promises';

import { Refusal } from '@factory-ops/domain/common/refusal';
import type { FastifyBaseLogger } from 'fastify';

import { countAttempt, DAY } from '../modules/auth/limits';
import { sweepSignIns } from '../modules/auth/sweep';
import { sweepFiles } from '../modules/storage/sweep';
import type { Services } from '../platform/context';
import { tidyEmbedded } from '../platform/database/embedded';

const INTERVAL_MS = 60_000;

/** Whichever server asks first each day does the sweep. */
export async function sweepIfDue(services: Services): Promise<void> {
  try {
    await services.database.transaction((tx) =>
      countAttempt(tx, services.clock(), { key: 'sweep', most: 1, seconds: DAY }),
    );
  } catch (error) {
    if (error instanceof Refusal) return;
    throw error;
  }
  await sweepSignIns(services);
  await sweepFiles(services);
}

/** Runs until `signal` aborts. Any step may be cut short, and is then done again later. */
export async function keepUp(services: Services, log: FastifyBaseLogger, signal: AbortSignal): Promise<void> {
  while (await sleep(INTERVAL_MS, true, { signal }).catch(() => false)) {
    try {
      if (!services.settings.DATABASE_URL) await tidyEmbedded(services.database);
      await sweepIfDue(services);
    } catch (error) {
      if (!signal.aborted) log.error({ err: error }, 'upkeep failed');
    }
  }
}
