import { ACCESS_TOKEN_SECONDS } from '@factory-ops/domain/auth/rules';
import type { Tokens } from '@factory-ops/domain/auth/schemas';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { eq, sql } from 'drizzle-orm';

import { sessions, users } from './tables';
import type { Services } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import { found } from '../../platform/database/records';

function tokensFor({ signer, clock }: Services, sessionId: string, generation: number): Tokens {
  return {
    accessToken: signer.sign({
      use: 'access',
      sessionId,
      until: clock().getTime() + ACCESS_TOKEN_SECONDS * 1000,
    }),
    refreshToken: signer.sign({ use: 'refresh', sessionId, generation }),
  };
}

/** Signs in someone who has proved their contact: makes the account if it is new, and accepts their invites. */
export async function openSession(tx: Transaction, services: Services, contact: string): Promise<Tokens> {
  const user = found(
    await tx
      .insert(users)
      .values({ contact })
      .onConflictDoUpdate({ target: users.contact, set: { contact } })
      .returning(),
  );
  const session = found(await tx.insert(sessions).values({ userId: user.id }).returning());
  await tx.execute(sql`select set_config('app.user', ${user.id}, true)`);
  await tx.execute(sql`select from app.my_memberships()`);
  return tokensFor(services, session.id, session.generation);
}

/**
 * Rotates the refresh token. A phone that lost the reply still holds the previous one, which gives the same
 * successor again. Anything older was copied, so it ends the sign-in.
 */
export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const claims = services.signer.verify(refreshToken, 'refresh');
  if (claims?.generation === undefined) throw new Refusal('signed_out');
  const successor = claims.generation + 1;
  const thisSession = eq(sessions.id, claims.sessionId);
  const stands = await services.database.transaction(async (tx) => {
    const [session] = await tx.select().from(sessions).where(thisSession).for('update');
    if (!session || session.generation > successor) {
      await tx.delete(sessions).where(thisSession);
      return false;
    }
    await tx
      .update(sessions)
      .set({ generation: successor, refreshedAt: services.clock().toISOString() })
      .where(thisSession);
    return true;
  });
  if (!stands) throw new Refusal('signed_out');
  return tokensFor(services, claims.sessionId, successor);
}

export async function endSession({ database }: Services, sessionId: string): Promise<void> {
  await database.transaction((tx) => tx.delete(sessions).where(eq(sessions.id, sessionId)));
}
