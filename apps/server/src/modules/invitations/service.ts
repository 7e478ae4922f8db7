import { contactKind } from '@factory-ops/domain/auth/rules';
import { Refusal } from '@factory-ops/domain/common/refusal';
import type { Invitation } from '@factory-ops/domain/company/schemas';
import { and, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { found } from '../../platform/database/records';
import { inScope } from '../../platform/http/routes';
import { Outage } from '../../platform/outage';
import { countAttempt, countSms, DAY, uncount } from '../auth/limits';
import { companies } from '../company/tables';
import { members } from '../members/tables';

// Anyone can make a company, so these keep invites from becoming a way to send spam.
const INVITES_PER_USER_DAY = 200;
const INVITES_PER_CONTACT_DAY = 5;
/** The other half of the day's SMS is kept for sign-in codes. */
const SMS_SHARE = 0.5;

/** Tells an invited member, if this server can reach them. No transaction is open while the message travels. */
export async function sendInvitation(request: FastifyRequest, memberId: string): Promise<Invitation> {
  const { services } = request.server;
  const { contact, userId, ...invite } = await inScope(request, 'company.manage', async (context) => {
    const { tx } = context;
    const invited = and(eq(members.id, memberId), eq(members.status, 'invited'));
    return {
      userId: context.userId,
      contact: found(await tx.select().from(members).where(invited)).contact,
      inviterName: found(await tx.select().from(members).where(eq(members.id, context.memberId))).name,
      companyName: found(await tx.select().from(companies)).name,
    };
  });
  if (!contact) throw new Refusal('not_found');
  const carrier = services.delivery[contactKind(contact)];
  if (!carrier?.sendInvite || carrier.name === 'console') return 'none';

  const toContact = `invites:${services.signer.keyedHash(contact)}`;
  await services.database.transaction(async (tx) => {
    const now = services.clock();
    await countAttempt(tx, now, { key: `invites-by:${userId}`, most: INVITES_PER_USER_DAY, seconds: DAY });
    await countAttempt(tx, now, { key: toContact, most: INVITES_PER_CONTACT_DAY, seconds: DAY });
    if (carrier.name === 'sms') await countSms(tx, services, contact, SMS_SHARE);
  });
  await carrier.sendInvite(contact, invite).catch(async (error: unknown) => {
    await services.database.transaction((tx) => uncount(tx, toContact));
    throw new Outage('delivery_failed', error);
  });
  return carrier.name;
}

/** The member is saved whatever becomes of the message, so a failure is told in the answer. */
export async function withInvitation<Member extends { id: string }>(
  request: FastifyRequest,
  member: Member,
): Promise<Member & { invitation: Invitation }> {
  const invitation = await sendInvitation(request, member.id).catch((error: unknown) => {
    request.log.error({ req: request, err: error }, 'invitation not sent');
    return 'failed' as const;
  });
  return { ...member, invitation };
}
