import { Refusal } from '@factory-ops/domain/common/refusal';
import { sql } from 'drizzle-orm';

import type { Transaction } from '../../platform/database/database';
import { found } from '../../platform/database/records';
import { rateCounters } from './tables';

export interface Limit {
  key: string;
  most: number;
  seconds: number;
}

/** Counts one attempt, and refuses past the limit. The counter stays locked, so attempts made together take turns. */
export async function countAttempt(tx: Transaction, now: Date, { key, most, seconds }: Limit): Promise<void> {
  const expiresAt = new Date(now.getTime() + seconds * 1000).toISOString();
  const lapsed = sql`${rateCounters.expiresAt} <= ${now.toISOString()}`;
  const counter = found(
    await tx
      .insert(rateCounters)
      .values({ key, count: 1, expiresAt })
      .onConflictDoUpdate({
        target: rateCounters.key,
        set: {
          count: sql`case when ${lapsed} then 1 else ${rateCounters.count} + 1 end`,
          expiresAt: sql`case when ${lapsed} then ${expiresAt} else ${rateCounters.expiresAt} end`,
        },
      })
      .returning(),
  );
  if (counter.count <= most) return;
  const wait = Math.ceil((Date.parse(counter.expiresAt) - now.getTime()) / 1000);
  throw new Refusal('too_many_requests', { params: { seconds: wait } });
}
