import { Refusal } from '@factory-ops/domain/common/refusal';
import type { MemberChanges, NewMember } from '@factory-ops/domain/company/schemas';
import { and, eq, inArray, ne } from 'drizzle-orm';

import { members } from './tables';
import type { MemberContext } from '../../platform/context';
import { lockRecord } from '../../platform/database/records';
import { companies } from '../company/tables';
import { requireCustomer } from '../partners/service';
import { sites } from '../sites/tables';

type MemberRow = typeof members.$inferSelect;
type Rights = Pick<MemberRow, 'role' | 'siteIds' | 'customerId'>;

/** Checks what `wanted` adds to the rights that a member has already. */
async function checkedRights(context: MemberContext, wanted: Partial<Rights>, held: Rights): Promise<Rights> {
  const { role = held.role, siteIds: listed = held.siteIds, customerId: tiedTo = held.customerId } = wanted;
  const siteIds = [...new Set(listed)];
  const added = siteIds.filter((id) => !held.siteIds.includes(id));
  if ((await context.tx.$count(sites, inArray(sites.id, added))) < added.length)
    throw new Refusal('unknown_reference', { field: 'siteIds' });
  const customerId = role === 'viewer' ? tiedTo : null;
  if (customerId && customerId !== held.customerId) await requireCustomer(context, customerId);
  return { role, siteIds, customerId };
}

export async function inviteMember(context: MemberContext, invite: NewMember): Promise<void> {
  const { id, name, email, phone, role } = invite;
  const rights = await checkedRights(context, invite, { role, siteIds: [], customerId: null });
  await context.tx.insert(members).values({ id, name, contact: email ?? phone, ...rights });
}

async function updateMember(
  context: MemberContext,
  id: string,
  seenVersion: number | undefined,
  changesTo: (stored: MemberRow) => Promise<Partial<MemberRow>>,
): Promise<void> {
  const { tx, companyId } = context;
  // Changes of members take turns, or two admins who step down together would each count on the other.
  await lockRecord(tx, companies, companyId);
  const stored = await lockRecord(tx, members, id, seenVersion);
  if (stored.status === 'removed') throw new Refusal('not_found');
  await tx
    .update(members)
    .set({ ...(await changesTo(stored)), version: stored.version + 1 })
    .where(eq(members.id, id));
  const admins = await tx.$count(members, and(eq(members.role, 'admin'), eq(members.status, 'active')));
  if (admins === 0) throw new Refusal('last_admin', { field: 'role' });
}

export function changeMember(context: MemberContext, id: string, changes: MemberChanges): Promise<void> {
  return updateMember(context, id, changes.version, async (stored) => ({
    name: changes.name,
    ...(await checkedRights(context, changes, stored)),
  }));
}

/** The row stays, so that the member's entries keep their name. */
export function removeMember(context: MemberContext, id: string): Promise<void> {
  return updateMember(context, id, undefined, async () => ({ status: 'removed' }));
}

/** For an admin's request: refuses a viewer, a removed member or a stranger among `ids`. */
export async function requireStaff({ tx }: MemberContext, ids: string[], field: string): Promise<void> {
  const staff = await tx.$count(
    members,
    and(inArray(members.id, ids), ne(members.role, 'viewer'), ne(members.status, 'removed')),
  );
  if (staff < new Set(ids).size) throw new Refusal('not_staff', { field });
}
