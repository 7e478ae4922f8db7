import type { PartnerType } from '@factory-ops/domain/partners/rules';
import type { Partner } from '@factory-ops/domain/partners/schemas';

import type { ListReading, Reading } from '@/lib/readings';

import { useList, useRecord } from './reads';
import { patch, remove } from './writes';

export const PARTNERS = '/partners';

export type PartnerFilters = { q?: string; type?: PartnerType; archived?: 'true' };

export const usePartners = (filters: PartnerFilters): ListReading<Partner> => useList(PARTNERS, filters);

export const usePartner = (id: string | undefined): Reading<Partner> => useRecord(id && `${PARTNERS}/${id}`);

export const setPartnerArchived = (
  { id, version }: Partner,
  archived: boolean,
  writeId: string,
): Promise<Partner> => patch(`${PARTNERS}/${id}`, { version, archived }, writeId);

export const deletePartner = (id: string, writeId: string): Promise<null> =>
  remove(`${PARTNERS}/${id}`, writeId);
