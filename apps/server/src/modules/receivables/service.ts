import { formatRupees } from '@factory-ops/domain/common/money';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { mayRecordPayment, paymentProblem } from '@factory-ops/domain/receivables/rules';
import type { NewPayment, NewReceivable, ReceivableChanges } from '@factory-ops/domain/receivables/schemas';
import { eq } from 'drizzle-orm';

import { payments, receivables } from './tables';
import type { MemberContext } from '../../platform/context';
import { found, lockRecord } from '../../platform/database/records';

export async function createReceivable({ tx }: MemberContext, receivable: NewReceivable): Promise<void> {
  await tx.insert(receivables).values(receivable);
}

export async function changeReceivable(
  { tx }: MemberContext,
  id: string,
  changes: ReceivableChanges,
): Promise<void> {
  const { amountPaise, receivedPaise, version } = await lockRecord(tx, receivables, id, changes.version);
  if ((changes.amountPaise ?? amountPaise) < receivedPaise)
    throw new Refusal('below_received', {
      field: 'amountPaise',
      params: { received: formatRupees(receivedPaise) },
    });
  await tx
    .update(receivables)
    .set({ ...changes, version: version + 1 })
    .where(eq(receivables.id, id));
}

export async function removeReceivable({ tx }: MemberContext, id: string): Promise<void> {
  await lockRecord(tx, receivables, id);
  await tx.delete(receivables).where(eq(receivables.id, id));
}

export async function recordPayment(context: MemberContext, id: string, payment: NewPayment): Promise<void> {
  const { tx, memberId, now } = context;
  const receivable = found(await tx.select().from(receivables).where(eq(receivables.id, id)));
  if (!mayRecordPayment(context, receivable)) throw new Refusal('forbidden');
  const problem = paymentProblem(receivable, payment.amountPaise);
  if (problem) throw new Refusal(problem.code, { field: 'amountPaise', params: problem.params });
  await tx.insert(payments).values({ ...payment, receivableId: id, byId: memberId, at: now.toISOString() });
}
