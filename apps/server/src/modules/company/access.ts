import { companies } from './tables';
import { CALLER, may, ownerFunction, tableAccess } from '../../platform/database/policies';

/** Nobody is a member of a company that does not exist yet, so no policy could let these rows in. */
const foundCompany = ownerFunction(
  'found_company(company uuid, company_name text, gstin text, site uuid, site_name text, site_key text, site_address text)',
  `returns void language sql as $$
    insert into companies (id, name, gstin, owner_id) values (company, company_name, gstin, ${CALLER.user});
    insert into sites (company_id, id, name, name_key, address) values (company, site, site_name, site_key, site_address);
    insert into members (company_id, id, user_id, name, contact, role, status, joined_at)
      select company, gen_random_uuid(), id, name, contact, 'admin', 'active', now() from users where id = ${CALLER.user};
  $$`,
);

export const companyAccess = [
  tableAccess(
    companies,
    { select: may('company.read'), update: may('company.manage') },
    `id = ${CALLER.company}`,
  ),
  foundCompany,
];
