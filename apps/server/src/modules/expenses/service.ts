import type { ExpenseChanges, NewExpense } from '@factory-ops/domain/expenses/schemas';
import { eq } from 'drizzle-orm';

import { expenses } from './tables';
import type { MemberContext } from '../../platform/context';
import { lockRecord } from '../../platform/database/records';
import { holdFiles } from '../files/links';
import { requireWritableSite } from '../sites/service';

function holdReceipt(context: MemberContext, id: string, path: string | null): Promise<void> {
  return holdFiles(context, expenses, id, path ? [path] : [], 'receiptPath');
}

export async function createExpense(context: MemberContext, expense: NewExpense): Promise<void> {
  await requireWritableSite(context, expense.siteId);
  await context.tx
    .insert(expenses)
    .values({ ...expense, personId: context.memberId, createdAt: context.now.toISOString() });
  if (expense.receiptPath) await holdReceipt(context, expense.id, expense.receiptPath);
}

export async function changeExpense(
  context: MemberContext,
  id: string,
  changes: ExpenseChanges,
): Promise<void> {
  const stored = await lockRecord(context.tx, expenses, id, changes.version);
  if (changes.siteId && changes.siteId !== stored.siteId) await requireWritableSite(context, changes.siteId);
  await context.tx
    .update(expenses)
    .set({ ...changes, version: stored.version + 1 })
    .where(eq(expenses.id, id));
  if (changes.receiptPath !== undefined) await holdReceipt(context, id, changes.receiptPath);
}

export async function removeExpense(context: MemberContext, id: string): Promise<void> {
  await lockRecord(context.tx, expenses, id);
  await holdReceipt(context, id, null);
  await context.tx.delete(expenses).where(eq(expenses.id, id));
}
