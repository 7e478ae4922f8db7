import type { Page } from '@factory-ops/domain/common/schemas';
import { typesActingAs } from '@factory-ops/domain/partners/rules';
import type { Partner, PartnerQuery } from '@factory-ops/domain/partners/schemas';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { partners } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';

const { nameKey, ...fields } = getTableColumns(partners);
const byName = keyset('asc', nameKey, partners.id);

export function listPartners({ tx }: MemberContext, query: PartnerQuery): Promise<Page<Partner>> {
  return listPage(tx.select({ ...fields, cursor: byName.cursor }).from(partners), byName, query, [
    eq(partners.archived, query.archived ?? false),
    query.type && inArray(partners.type, typesActingAs(query.type)),
    searching(
      query.q,
      nameKey,
      partners.phone,
      sql`lower(${partners.gstin})`,
      sql`lower(${partners.contact})`,
    ),
  ]);
}

/** With `field`, a missing partner is reported at that field of the request. */
export async function getPartner({ tx }: MemberContext, id: string, field?: string): Promise<Partner> {
  return found(await tx.select(fields).from(partners).where(eq(partners.id, id)), field);
}
