import { formatRupees } from '../common/money';
import type { Problem } from '../common/problems';
import { can, type Role } from '../company/permissions';

export const RECEIVABLE_STATUSES = ['pending', 'partial', 'received'] as const;
export type ReceivableStatus = (typeof RECEIVABLE_STATUSES)[number];

interface Balance {
  amountPaise: number;
  receivedPaise: number;
}

export function owedPaise({ amountPaise, receivedPaise }: Balance): number {
  return amountPaise - receivedPaise;
}

export function receivableStatus(balance: Balance): ReceivableStatus {
  if (balance.receivedPaise === 0) return 'pending';
  return owedPaise(balance) > 0 ? 'partial' : 'received';
}

export function paymentProblem(balance: Balance, paymentPaise: number): Problem | undefined {
  const owed = owedPaise(balance);
  if (paymentPaise <= owed) return undefined;
  return owed === 0 ? { code: 'already_received' } : { code: 'overpayment', params: { owed: formatRupees(owed) } };
}

/** Whoever owes cannot say that they have paid. */
export function mayRecordPayment(member: { role: Role; memberId: string }, receivable: { toPersonId: string | null }): boolean {
  return can(member.role, 'receivables.manage') || receivable.toPersonId === member.memberId;
}
