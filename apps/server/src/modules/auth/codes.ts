import { randomInt } from 'node:crypto';

import { CODE_DIGITS, CODE_GUESSES, CODE_LIFE_SECONDS, RESEND_SECONDS } from '@factory-ops/domain/auth/rules';
import type { CodeEntry, CodeSent, Tokens } from '@factory-ops/domain/auth/schemas';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { eq } from 'drizzle-orm';

import type { Services } from '../../platform/context';
import { countAttempt } from './limits';
import { openSession } from './sessions';
import { rateCounters, signInCodes } from './tables';

const HOUR = 3600;
const CODES_PER_CONTACT_HOUR = 10;
// Room for 100 people behind one router, each with a few tries.
const CODES_PER_ADDRESS_HOUR = 500;
const GUESSES_PER_ADDRESS_HOUR = 1000;

export async function sendCode(services: Services, contact: string, address: string): Promise<CodeSent> {
  const { database, signer, codes } = services;
  const now = services.clock();
  const contactHash = signer.keyedHash(contact);
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const stored = {
    codeHash: signer.keyedHash(`${contact}:${code}`),
    expiresAt: new Date(now.getTime() + CODE_LIFE_SECONDS * 1000).toISOString(),
  };
  await database.transaction(async (tx) => {
    await countAttempt(tx, now, {
      key: `codes-from:${signer.keyedHash(address)}`,
      most: CODES_PER_ADDRESS_HOUR,
      seconds: HOUR,
    });
    await countAttempt(tx, now, { key: `resend:${contactHash}`, most: 1, seconds: RESEND_SECONDS });
    await countAttempt(tx, now, { key: `codes:${contactHash}`, most: CODES_PER_CONTACT_HOUR, seconds: HOUR });
    await tx
      .insert(signInCodes)
      .values({ contactHash, ...stored })
      .onConflictDoUpdate({ target: signInCodes.contactHash, set: stored });
  });
  return { deliveredBy: await codes.send(contact, code), resendAfterSeconds: RESEND_SECONDS };
}

export async function redeemCode(
  services: Services,
  { contact, code }: CodeEntry,
  address: string,
): Promise<Tokens> {
  const { database, signer } = services;
  const now = services.clock();
  const contactHash = signer.keyedHash(contact);
  const guesses = `guesses:${contactHash}`;
  // A wrong guess is returned rather than thrown, so that its count is committed.
  const outcome = await database.transaction(async (tx) => {
    await countAttempt(tx, now, {
      key: `guesses-from:${signer.keyedHash(address)}`,
      most: GUESSES_PER_ADDRESS_HOUR,
      seconds: HOUR,
    });
    await countAttempt(tx, now, { key: guesses, most: CODE_GUESSES, seconds: CODE_LIFE_SECONDS });
    const forContact = eq(signInCodes.contactHash, contactHash);
    const [stored] = await tx.select().from(signInCodes).where(forContact);
    if (!stored || Date.parse(stored.expiresAt) <= now.getTime())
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
