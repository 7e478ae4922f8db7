import { Refusal } from '@factory-ops/domain/common/refusal';
import { and, eq, isNull } from 'drizzle-orm';

import { keepReason, lockOrder, updateOrder } from './records';
import type { MemberContext } from '../../platform/context';
import { dispatches } from '../dispatches/tables';
import { productionEntries } from '../production/tables';
import { reverseMovements } from '../stock/ledger';

const TABLES = { dispatch: dispatches, production: productionEntries };

/** Marks an entry void, once, and posts the opposite of its movements. */
export async function voidEntry(
  context: MemberContext,
  kind: keyof typeof TABLES,
  { id, orderId }: { id: string; orderId: string | null },
  reason: string,
): Promise<void> {
  const table = TABLES[kind];
  if (orderId) await lockOrder(context, orderId);
  const { rowCount } = await context.tx
    .update(table)
    .set({ voidedAt: context.now.toISOString(), voidedBy: context.memberId })
    .where(and(eq(table.id, id), isNull(table.voidedAt)));
  if (!rowCount) throw new Refusal('entry_already_voided');
  await keepReason(context, id, 'void', reason);
  await reverseMovements(context, { kind, id }, reason);
  if (orderId) await updateOrder(context, orderId);
}
