import { z } from 'zod';

import { ROLES } from './permissions';
import { personName } from '../auth/schemas';
import { email, phone } from '../common/contacts';
import { because } from '../common/issues';
import {
  clearable,
  flag,
  gstin,
  id,
  listQuery,
  optionalText,
  storedRecord,
  text,
  version,
} from '../common/schemas';

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

export const siteFields = z.object({ name: text(100), address: optionalText(500) });

export const newSite = siteFields.extend({ id });
export type NewSite = z.output<typeof newSite>;

export const siteChanges = siteFields.partial().extend({ version, archived: z.boolean().optional() });
export type SiteChanges = z.output<typeof siteChanges>;

export const site = storedRecord.extend({
  name: z.string(),
  address: z.string().nullable(),
  archived: z.boolean(),
});
export type Site = z.output<typeof site>;

export const siteQuery = listQuery.extend({ archived: flag.optional() });
export type SiteQuery = z.output<typeof siteQuery>;

export const newCompany = z.object({
  id,
  name: text(150),
  gstin: clearable(gstin),
  site: newSite,
  /** The creator's own name, where they have not given one yet. */
  ownerName: clearable(personName),
});
export type NewCompany = z.output<typeof newCompany>;

export const company = z.object({
  id: z.guid(),
  name: z.string(),
  gstin: z.string().nullable(),
  ownerId: z.guid(),
  createdAt: z.string(),
  version: z.int(),
});
export type Company = z.output<typeof company>;

export const memberFields = z.object({
  name: personName,
  role: z.enum(ROLES),
  siteIds: z.array(id).max(200).optional(),
  /** Ties a viewer to one customer. */
  customerId: clearable(id),
});

export const newMember = memberFields
  .extend({ id, email: clearable(email), phone: clearable(phone) })
  .refine((body) => !body.email !== !body.phone, { ...because('email_or_phone'), path: ['email'] });
export type NewMember = z.output<typeof newMember>;

export const memberChanges = memberFields.partial().extend({ version });
export type MemberChanges = z.output<typeof memberChanges>;

/** How an invite was told: `none` where the server has no way to reach that contact. */
export const invitation = z.enum(['email', 'sms', 'none', 'failed']);
export type Invitation = z.output<typeof invitation>;
export const invitationSent = z.object({ invitation });

export const exportQuery = z.object({ files: flag.default(true) });

export const member = storedRecord.extend({
  /** Only in the first answer to an invite. */
  invitation: invitation.optional(),
  userId: z.guid().nullable(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  siteIds: z.array(z.guid()),
  sites: z.array(site.pick({ id: true, name: true })),
  customerId: z.guid().nullable(),
  customerName: z.string().nullable(),
  status: z.enum(MEMBER_STATUSES),
});
export type Member = z.output<typeof member>;

/** All that a subordinate or a viewer learns of a member. */
export const memberName = member.pick({ id: true, name: true });
export type MemberName = z.output<typeof memberName>;

export const memberQuery = listQuery.extend({
  role: z.enum(ROLES).optional(),
  status: z.enum(MEMBER_STATUSES).optional(),
});
export type MemberQuery = z.output<typeof memberQuery>;
