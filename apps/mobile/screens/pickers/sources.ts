import type { MemberName, Site } from '@factory-ops/domain/company/schemas';
import type { PartnerType } from '@factory-ops/domain/partners/rules';
import type { Partner } from '@factory-ops/domain/partners/schemas';
import type { Product } from '@factory-ops/domain/products/schemas';
import { t } from 'i18next';

import type { PickerSource } from './record-picker';

const named = ({ name }: { name: string }): { title: string } => ({ title: name });

export const siteSource: PickerSource<Site> = { path: '/sites', describe: named };

export const memberSource: PickerSource<MemberName> = { path: '/members', describe: named };

export const productSource: PickerSource<Product> = {
  path: '/products',
  describe: ({ name, code, type, unit }) => ({
    title: name,
    subtitle: [code, t(`pickers.productTypes.${type}`), unit].filter(Boolean).join(' · '),
  }),
};

export function partnerSource(type?: PartnerType): PickerSource<Partner> {
  return {
    path: '/partners',
    query: { type },
    describe: ({ name, contact }) => ({ title: name, subtitle: contact }),
  };
}

export interface OrderChoice {
  id: string;
  number: string;
  customerId: string;
  customerName: string;
}

export const orderSource: PickerSource<OrderChoice> = {
  path: '/orders',
  describe: ({ number, customerName }) => ({ title: number, subtitle: customerName }),
};
