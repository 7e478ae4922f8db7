import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { mayWriteAt } from '@factory-ops/domain/company/permissions';
import type { NewSite } from '@factory-ops/domain/company/schemas';

import type { MemberContext } from '../../platform/context';
import { getSite } from './queries';
import { sites } from './tables';

export async function createSite({ tx }: MemberContext, site: NewSite): Promise<void> {
  await tx.insert(sites).values({ ...site, nameKey: nameKey(site.name) });
}

/** Refuses an entry at a site that is unknown, archived or not among the member's own. */
export async function requireWritableSite(
  context: MemberContext,
  siteId: string,
  field: string = 'siteId',
): Promise<void> {
  const site = await getSite(context, siteId, field);
  if (!mayWriteAt(context, siteId)) throw new Refusal('site_not_yours', { field });
  if (site.archived) throw new Refusal('site_archived', { field });
}
