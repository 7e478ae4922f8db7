export const PARTNER_TYPES = ['supplier', 'customer', 'both'] as const;
export type PartnerType = (typeof PARTNER_TYPES)[number];

/** The types that a filter stands for: a partner who is both is a supplier and a customer. */
export function typesActingAs(type: PartnerType): PartnerType[] {
  return type === 'both' ? ['both'] : [type, 'both'];
}
