import { sites } from './tables';
import { may, narrowView, readAndManage, tableAccess } from '../../platform/database/policies';

export const siteAccess = [
  tableAccess(sites, readAndManage('company.manage', 'company.manage')),
  // Whoever dispatches prints the site's address on the delivery note.
  narrowView(
    'site_names',
    `company_id, id, version, name, name_key, archived, case when ${may('orders.advance')} then address end as address`,
    sites,
    may('company.read'),
  ),
];
