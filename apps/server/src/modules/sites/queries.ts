import type { Page } from '@factory-ops/domain/common/schemas';
import type { Site, SiteQuery } from '@factory-ops/domain/company/schemas';
import { eq } from 'drizzle-orm';

import { siteNames } from './views';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';

const { companyId, id, version, name, nameKey, address, archived } = siteNames;
const fields = { companyId, id, version, name, address, archived };
const byName = keyset('asc', nameKey, id);

export function listSites({ tx }: MemberContext, query: SiteQuery): Promise<Page<Site>> {
  return listPage(tx.select({ ...fields, cursor: byName.cursor }).from(siteNames), byName, query, [
    eq(archived, query.archived ?? false),
    searching(query.q, nameKey),
  ]);
}

/** With `field`, a missing site is reported at that field of the request. */
export async function getSite({ tx }: MemberContext, siteId: string, field?: string): Promise<Site> {
  return found(await tx.select(fields).from(siteNames).where(eq(id, siteId)), field);
}
