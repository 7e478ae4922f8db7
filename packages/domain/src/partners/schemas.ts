import { z } from 'zod';

import { PARTNER_TYPES } from './rules';
import { phone } from '../common/contacts';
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

export const partnerFields = z.object({
  name: text(150),
  type: z.enum(PARTNER_TYPES),
  contact: optionalText(100),
  phone: clearable(phone),
  gstin: clearable(gstin),
  address: optionalText(500),
  materials: z.array(text(150)).max(100).optional(),
});

export const newPartner = partnerFields.extend({ id });
export type NewPartner = z.output<typeof newPartner>;

export const partnerChanges = partnerFields.partial().extend({ version, archived: z.boolean().optional() });
export type PartnerChanges = z.output<typeof partnerChanges>;

export const partner = storedRecord.extend({
  name: z.string(),
  type: z.enum(PARTNER_TYPES),
  contact: z.string().nullable(),
  phone: z.string().nullable(),
  gstin: z.string().nullable(),
  address: z.string().nullable(),
  materials: z.array(z.string()),
  archived: z.boolean(),
});
export type Partner = z.output<typeof partner>;

export const partnerQuery = listQuery.extend({
  type: z.enum(PARTNER_TYPES).optional(),
  archived: flag.optional(),
});
export type PartnerQuery = z.output<typeof partnerQuery>;
