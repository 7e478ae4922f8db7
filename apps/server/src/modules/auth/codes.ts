import { randomInt } from 'node:crypto';

import { CODE_DIGITS, CODE_GUESSES, CODE_LIFE_SECONDS, RESEND_SECONDS } from '@factory-ops/domain/auth/rules';
import type { CodeEntry, CodeSent, Tokens } from '@factory-ops/domain/auth/schemas';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { eq, sql } from 'drizzle-orm';

import { countAttempt, countSms, HOUR, uncount } from './limits';
import { openSession } from './sessions';
import { rateCounters, signInCodes } from './tables';
import type { Services } from '../../platform/context';
import { carrierFor } from '../../platform/delivery/delivery';
import { Outage } from '../../platform/outage';

const CODES_PER_CONTACT_HOUR = 10;
const GUESSES_PER_SIGN_IN = 2;

export async function sendCode(services: Services, contact: string, address: string): Promise<CodeSent> {
  const { database, signer, settings } = services;
  const carrier = carrierFor(services.delivery, contact);
  const now = services.clock();
  const contactHash = signer.keyedHash(contact);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const stored = {
    codeHash: signer.keyedHash(`${contact}:${code}`),
    guesses: 0,
    expiresAt: new Date(now.getTime() + CODE_LIFE_SECONDS * 1000).toISOString(),
  };
  const [resend, hourly] = [`resend:${contactHash}`, `codes:${contactHash}`];
  await database.transaction(async (tx) => {
    await countAttempt(tx, now, {
      key: `codes-from:${signer.keyedHash(address)}`,
      most: settings.SIGN_INS_PER_HOUR,
      seconds: HOUR,
    });
    await countAttempt(tx, now, { key: resend, most: 1, seconds: RESEND_SECONDS });
    await countAttempt(tx, now, { key: hourly, most: CODES_PER_CONTACT_HOUR, seconds: HOUR });
    if (carrier.name === 'sms') await countSms(tx, services, contact);
    await tx
      .insert(signInCodes)
      .values({ contactHash, ...stored })
      .onConflictDoUpdate({ target: signInCodes.contactHash, set: stored });
  });
  await carrier.sendCode(contact, code).catch(async (error: unknown) => {
    // The person got nothing, so they may ask again at once.
    await database.transaction(async (tx) => {
      for (const key of [resend, hourly]) await uncount(tx, key);
    });
    throw new Outage('delivery_failed', error);
  });
  return { deliveredBy: carrier.name, resendAfterSeconds: RESEND_SECONDS };
}

export async function redeemCode(
  services: Services,
  { contact, code }: CodeEntry,
  address: string,
): Promise<Tokens> {
  const { database, signer, settings } = services;
  const now = services.clock();
  const contactHash = signer.keyedHash(contact);
  const guesses = `guesses:${contactHash}`;
  // A wrong guess is returned rather than thrown, so that its count is committed.
  const outcome = await database.transaction(async (tx) => {
    await countAttempt(tx, now, {
      key: `guesses-from:${signer.keyedHash(address)}`,
      most: settings.SIGN_INS_PER_HOUR * GUESSES_PER_SIGN_IN,
      seconds: HOUR,
    });
    await countAttempt(tx, now, { key: guesses, most: CODE_GUESSES, seconds: CODE_LIFE_SECONDS });
    const forContact = eq(signInCodes.contactHash, contactHash);
    // The contact's count may lapse while a code lives, so each code keeps its own too.
    const [stored] = await tx
      .update(signInCodes)
      .set({ guesses: sql`${signInCodes.guesses} + 1` })
      .where(forContact)
      .returning();
    if (!stored || stored.guesses > CODE_GUESSES || Date.parse(stored.expiresAt) <= now.getTime())
      return new Refusal('expired_code', { field: 'code' });
    if (stored.codeHash !== signer.keyedHash(`${contact}:${code}`))
      return new Refusal('wrong_code', { field: 'code' });
    await tx.delete(signInCodes).where(forContact);
    await tx.delete(rateCounters).where(eq(rateCounters.key, guesses));
    return openSession(tx, services, contact);
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
