import { z } from 'zod';

import { personName } from '../auth/schemas';
import { email, phone } from '../common/contacts';
import { because } from '../common/issues';
import { clearable, flag, gstin, id, listQuery, optionalText, storedRecord, text } from '../common/schemas';
import { ROLES } from './permissions';

export const MEMBER_STATUSES = ['invited', 'active', 'removed'] as const;

export const newSite = z.object({ id, name: text(100), address: optionalText(500) });
export type NewSite = z.output<typeof newSite>;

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

export const newMember = z
  .object({
    id,
    name: personName,
    email: clearable(email),
    phone: clearable(phone),
    role: z.enum(ROLES),
    siteIds: z.array(id).max(200).optional(),
    /** Ties a viewer to one customer. */
    customerId: clearable(id),
  })
  .refine((body) => !body.email !== !body.phone, { ...because('email_or_phone'), path: ['email'] });
export type NewMember = z.output<typeof newMember>;

export const member = storedRecord.extend({
  userId: z.guid().nullable(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  siteIds: z.array(z.guid()),
  customerId: z.guid().nullable(),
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
