import { newPartner, partner, partnerChanges, partnerQuery } from '@factory-ops/domain/partners/schemas';

import { getPartner, listPartners } from './queries';
import { changePartner, createPartner, removePartner } from './service';
import { resource } from '../../platform/http/resource';

export const partnerRoutes = resource({
  path: '/partners',
  noun: 'partner',
  record: partner,
  list: { needs: 'partners.read', query: partnerQuery, run: listPartners },
  get: { needs: 'partners.read', run: getPartner },
  create: { needs: 'partners.manage', body: newPartner, run: createPartner },
  change: { needs: 'partners.manage', body: partnerChanges, run: changePartner },
  remove: { needs: 'partners.manage', run: removePartner },
});
