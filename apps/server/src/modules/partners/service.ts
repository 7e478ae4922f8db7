import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { NewPartner, PartnerChanges } from '@factory-ops/domain/partners/schemas';
import { eq } from 'drizzle-orm';

import { getPartner } from './queries';
import { partners } from './tables';
import type { MemberContext } from '../../platform/context';
import { deleteUnlessUsed, lockRecord } from '../../platform/database/records';

export async function createPartner({ tx }: MemberContext, partner: NewPartner): Promise<void> {
  await tx.insert(partners).values({ ...partner, nameKey: nameKey(partner.name) });
}

export async function changePartner(
  { tx }: MemberContext,
  id: string,
  changes: PartnerChanges,
): Promise<void> {
  const stored = await lockRecord(tx, partners, id, changes.version);
  await tx
    .update(partners)
    .set({ ...changes, nameKey: nameKey(changes.name ?? stored.name), version: stored.version + 1 })
    .where(eq(partners.id, id));
}

/** A partner that any record names is archived instead. */
export async function removePartner(context: MemberContext, id: string): Promise<void> {
  const { version } = await lockRecord(context.tx, partners, id);
  if (!(await deleteUnlessUsed(context.tx, partners, id)))
    await changePartner(context, id, { version, archived: true });
}

export async function requireCustomer(context: MemberContext, id: string): Promise<void> {
  const { type } = await getPartner(context, id, 'customerId');
  if (type === 'supplier') throw new Refusal('not_a_customer', { field: 'customerId' });
}
