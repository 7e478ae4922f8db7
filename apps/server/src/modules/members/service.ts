import type { NewMember } from '@factory-ops/domain/company/schemas';

import type { MemberContext } from '../../platform/context';
import { requireCustomer } from '../partners/service';
import { getSite } from '../sites/queries';
import { members } from './tables';

export async function inviteMember(context: MemberContext, invite: NewMember): Promise<void> {
  const { id, name, email, phone, role } = invite;
  const siteIds = [...new Set(invite.siteIds)];
  const customerId = role === 'viewer' ? invite.customerId : null;
  for (const siteId of siteIds) await getSite(context, siteId, 'siteIds');
  if (customerId) await requireCustomer(context, customerId);
  await context.tx.insert(members).values({ id, name, contact: email ?? phone, role, siteIds, customerId });
}
