import type { Page } from '@factory-ops/domain/common/schemas';
import { can } from '@factory-ops/domain/company/permissions';
import type { Member, MemberName, MemberQuery } from '@factory-ops/domain/company/schemas';
import { eq, getTableColumns, ne, sql } from 'drizzle-orm';

import { members } from './tables';
import { memberNames } from './views';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { contactFields } from '../auth/queries';

const { joinedAt: _joinedAt, ...columns } = getTableColumns(members);
const fields = {
  ...columns,
  sites: sql<Member['sites']>`(
    select coalesce(json_agg(json_build_object('id', s.id, 'name', s.name) order by s.name_key), '[]')
    from sites s where s.id = any(members.site_ids))`,
  customerName: sql<string | null>`(select p.name from partners p where p.id = members.customer_id)`,
};
const byName = keyset('asc', members.name, members.id);
const namesByName = keyset('asc', memberNames.name, memberNames.id);

function toMember({
  contact,
  ...member
}: Omit<Member, 'email' | 'phone'> & { contact: string | null }): Member {
  return { ...member, ...contactFields(contact) };
}

export async function listMembers(
  { tx, role }: MemberContext,
  query: MemberQuery,
): Promise<Page<Member | MemberName>> {
  if (!can(role, 'company.manage')) {
    const names = tx
      .select({ id: memberNames.id, name: memberNames.name, cursor: namesByName.cursor })
      .from(memberNames);
    return listPage(names, namesByName, query, [
      ne(memberNames.status, 'removed'),
      searching(query.q, sql`lower(${memberNames.name})`),
    ]);
  }
  const page = await listPage(tx.select({ ...fields, cursor: byName.cursor }).from(members), byName, query, [
    matching(members.status, query.status) ?? ne(members.status, 'removed'),
    matching(members.role, query.role),
    searching(query.q, sql`lower(${members.name})`, members.contact),
  ]);
  return { ...page, items: page.items.map(toMember) };
}

export async function getMember({ tx }: MemberContext, id: string): Promise<Member> {
  return toMember(found(await tx.select(fields).from(members).where(eq(members.id, id))));
}
