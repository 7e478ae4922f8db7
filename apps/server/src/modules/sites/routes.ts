import { newSite, site, siteChanges, siteQuery } from '@factory-ops/domain/company/schemas';

import { getSite, listSites } from './queries';
import { changeSite, createSite, removeSite } from './service';
import { resource } from '../../platform/http/resource';

export const siteRoutes = resource({
  path: '/sites',
  noun: 'site',
  record: site,
  list: { needs: 'company.read', query: siteQuery, run: listSites },
  get: { needs: 'company.read', run: getSite },
  create: { needs: 'company.manage', body: newSite, run: createSite },
  change: { needs: 'company.manage', body: siteChanges, run: changeSite },
  remove: { needs: 'company.manage', run: removeSite },
});
