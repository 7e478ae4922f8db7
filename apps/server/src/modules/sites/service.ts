import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { mayWriteAt } from '@factory-ops/domain/company/permissions';
import type { NewSite, SiteChanges } from '@factory-ops/domain/company/schemas';
import { and, arrayContains, eq, ne } from 'drizzle-orm';

import { getSite } from './queries';
import { sites } from './tables';
import type { MemberContext } from '../../platform/context';
import { deleteUnlessUsed, lockRecord } from '../../platform/database/records';
import { members } from '../members/tables';

export async function createSite({ tx }: MemberContext, site: NewSite): Promise<void> {
  await tx.insert(sites).values({ ...site, nameKey: nameKey(site.name) });
}

export async function changeSite({ tx }: MemberContext, id: string, changes: SiteChanges): Promise<void> {
  const stored = await lockRecord(tx, sites, id, changes.version);
  await tx
    .update(sites)
    .set({ ...changes, nameKey: nameKey(changes.name ?? stored.name), version: stored.version + 1 })
    .where(eq(sites.id, id));
}

/** A site that a record or a member names is archived. It stays in members' lists, since an empty list means all sites. */
export async function removeSite(context: MemberContext, id: string): Promise<void> {
  const { tx } = context;
  const { version } = await lockRecord(tx, sites, id);
  const postedThere = await tx.$count(
    members,
    and(arrayContains(members.siteIds, [id]), ne(members.status, 'removed')),
  );
  if (postedThere > 0 || !(await deleteUnlessUsed(tx, sites, id)))
    await changeSite(context, id, { version, archived: true });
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
