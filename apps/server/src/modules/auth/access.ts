import { rateCounters, sessions, signInCodes, users } from './tables';
import { NO_COMPANY } from '../../platform/context';
import { CALLER, closedTable, ownerFunction, tableAccess } from '../../platform/database/policies';

/** Opens a request: finds the sign-in and the membership, and tells the policies who is asking. */
const enter = ownerFunction(
  'enter(session uuid, company uuid)',
  `returns table ("userId" uuid, "companyId" uuid, "memberId" uuid, role text, "siteIds" uuid[], "customerId" uuid)
  language plpgsql as $$
  begin
    select s.user_id, m.company_id, m.id, m.role, m.site_ids, m.customer_id
      into "userId", "companyId", "memberId", role, "siteIds", "customerId"
      from sessions s
      left join members m on m.user_id = s.user_id and m.status = 'active' and (company is null or m.company_id = company)
      where s.id = session order by m.joined_at, m.company_id limit 1;
    if not found then return; end if;
    perform set_config('app.user', "userId"::text, true),
      set_config('app.company', coalesce("companyId", '${NO_COMPANY}')::text, true),
      set_config('app.member', coalesce("memberId"::text, ''), true),
      set_config('app.role', coalesce(role, ''), true),
      set_config('app.sites', case when role = 'subordinate' and "siteIds" <> '{}' then "siteIds"::text else '' end, true),
      set_config('app.customer', case when role = 'viewer' then coalesce("customerId"::text, '') else '' end, true);
    return next;
  end $$`,
);

/** Accepts the user's invites, which lie in companies that they cannot see yet, and lists their companies. */
const myMemberships = ownerFunction(
  'my_memberships()',
  `returns table ("companyId" uuid, "companyName" text, "memberId" uuid, role text, "siteIds" uuid[], "customerId" uuid)
  language sql as $$
    with joined as (
      update members m set user_id = u.id, status = 'active', joined_at = now(), version = m.version + 1
      from users u where u.id = ${CALLER.user} and m.contact = u.contact and m.status = 'invited'
      returning m.name)
    update users set name = (select min(name) from joined)
      where id = ${CALLER.user} and name = '' and exists (select from joined);
    select m.company_id, c.name, m.id, m.role, m.site_ids, m.customer_id
      from members m join companies c on c.id = m.company_id
      where m.user_id = ${CALLER.user} and m.status = 'active' order by m.joined_at, m.company_id;
  $$`,
);

export const authAccess = [
  tableAccess(users, { select: 'true', update: 'true' }, `id = ${CALLER.user}`),
  closedTable(sessions),
  closedTable(signInCodes),
  closedTable(rateCounters),
  enter,
  myMemberships,
];
