import { CALLER, ownerFunction } from '../../platform/database/policies';

// An account spans companies, and the policies show a request only one, so these run as the owner.

const FORMER_MEMBER = 'Former member';
const MY_COMPANIES = `select company_id from members where user_id = ${CALLER.user} and status = 'active'`;

const renameMe = ownerFunction(
  'rename_me(new_name text)',
  `returns void language sql as $$
    update users set name = new_name where id = ${CALLER.user};
    update members set name = new_name, version = version + 1 where user_id = ${CALLER.user} and status = 'active';
  $$`,
);

/** Who would be left in each of the user's companies. The locks keep that true until the transaction ends. */
const myStanding = ownerFunction(
  'my_standing()',
  `returns table (id uuid, name text, "otherMembers" integer, "otherAdmins" integer) language sql as $$
    select from companies where id in (${MY_COMPANIES}) order by id for no key update;
    select from members where company_id in (${MY_COMPANIES}) and status = 'invited' for no key update;
    select c.id, c.name, count(m.id)::integer, (count(m.id) filter (where m.role = 'admin'))::integer
      from companies c
      left join members m on m.company_id = c.id and m.status = 'active' and m.user_id <> ${CALLER.user}
      where c.id in (${MY_COMPANIES}) group by c.id order by c.name;
  $$`,
);

/**
 * Erases the user, and each company of which they are the only member.
 * The tables are emptied in one statement, at whose end the foreign keys are checked, so their order does not matter.
 */
const eraseMe = ownerFunction(
  'erase_me()',
  `returns void language plpgsql as $$
  declare
    me uuid := ${CALLER.user};
    abandoned uuid[] := array(select id from app.my_standing() where "otherMembers" = 0);
  begin
    execute (
      select 'with ' || string_agg(format('%I as (delete from public.%I where company_id = any($1))', 'emptied_' || relname, relname), ', ')
        || ' delete from companies where id = any($1)'
      from pg_class join pg_attribute on attrelid = pg_class.oid
      where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = 'company_id'
    ) using abandoned;
    update members set name = '${FORMER_MEMBER}', contact = null, user_id = null, status = 'removed', version = version + 1
      where user_id = me or contact = (select contact from users where id = me);
    delete from receipts where user_id = me;
    delete from users where id = me;
  end $$`,
);

export const accountAccess = [renameMe, myStanding, eraseMe];
