import { dayOf } from '@factory-ops/domain/common/days';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { eq, sql } from 'drizzle-orm';

import { rateCounters } from './tables';
import type { Services } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { found } from '../../platform/database/records';
import { Outage } from '../../platform/outage';

export const HOUR = 3600;
export const DAY = 24 * HOUR;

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

export async function uncount(tx: Transaction, key: string): Promise<void> {
  await tx
    .update(rateCounters)
    .set({ count: sql`${rateCounters.count} - 1` })
    .where(eq(rateCounters.key, key));
}

/** Each SMS costs the operator money. `share` is the part of the day's cap up to which this one may go. */
export async function countSms(
  tx: Transaction,
  { settings, clock }: Services,
  phone: string,
  share: number = 1,
): Promise<void> {
  if (!settings.SMS_PREFIXES.some((prefix) => phone.startsWith(prefix))) {
    throw new Refusal('no_sms_to_country', { field: 'phone' });
  }
  const now = clock();
  const limit = { key: `sms:${dayOf(now)}`, most: settings.SMS_DAILY_CAP * share, seconds: DAY };
  await countAttempt(tx, now, limit).catch((error: unknown) => {
    throw error instanceof Refusal ? new Outage('sms_cap') : error;
  });
}
