import { createHash } from 'node:crypto';

import { type ErrorBody, Refusal } from '@factory-ops/domain/common/refusal';
import { eq } from 'drizzle-orm';

import type { UserContext } from '../context';
import { receipts } from './tables';
import { CALLER, tableAccess } from '../database/policies';
import { found } from '../database/records';

const OWN = `user_id = ${CALLER.user}`;
export const receiptAccess = tableAccess(receipts, { select: OWN, insert: OWN });

export interface Write<Context, Answer> {
  /** The client's id for this write. */
  id: string;
  /** Everything that the request says, to tell a retry from a reused id. */
  request: unknown;
  transaction<Result>(work: (context: Context) => Promise<Result>): Promise<Result>;
  /** Checks today's permissions, on a replay too. */
  authorize(context: Context): void;
  apply(context: Context): Promise<unknown>;
  answer(context: Context): Promise<Answer>;
  /** The error as a lasting outcome, or undefined if trying again could end otherwise. */
  outcomeOf(error: unknown): Refusal | undefined;
}

/**
 * One id, one outcome. The receipt is inserted first, so a duplicate in flight waits on its key, and it
 * commits with the effect. A refusal rolls both back, and is then recorded alone.
 */
export async function writeOnce<Context extends UserContext, Answer>(
  write: Write<Context, Answer>,
): Promise<Answer> {
  const { id } = write;
  const fingerprint = createHash('sha256').update(JSON.stringify(write.request)).digest('base64url');

  const claim = async ({ tx }: Context, refusal: ErrorBody | null): Promise<boolean> =>
    (await tx.insert(receipts).values({ id, fingerprint, refusal }).onConflictDoNothing()).rowCount === 1;

  const replay = async (context: Context): Promise<Answer> => {
    const receipt = found(await context.tx.select().from(receipts).where(eq(receipts.id, id)));
    if (receipt.fingerprint !== fingerprint) throw new Refusal('id_reused');
    write.authorize(context);
    if (receipt.refusal) throw new Refusal(receipt.refusal.code, receipt.refusal);
    return write.answer(context);
  };

  let claimed = false;
  try {
    return await write.transaction(async (context) => {
      claimed = await claim(context, null);
      if (!claimed) return replay(context);
      write.authorize(context);
      await write.apply(context);
      return write.answer(context);
    });
  } catch (error) {
    const refusal = claimed ? write.outcomeOf(error) : undefined;
    if (!refusal) throw error;
    // Between the rollback and here, a duplicate may have reached an outcome of its own, which then stands.
    const duplicate = await write.transaction(async (context) =>
      (await claim(context, refusal.body)) ? undefined : { answer: await replay(context) },
    );
    if (duplicate) return duplicate.answer;
    throw refusal;
  }
}
