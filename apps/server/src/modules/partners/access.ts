import { partners } from './tables';
import { CALLER, may, narrowView, readAndManage, tableAccess } from '../../platform/database/policies';

/** A viewer learns the names of the customers whose orders they can read, and no supplier's. */
const ON_A_VISIBLE_ORDER = `
  id = coalesce(${CALLER.customer}, id)
  and exists (select from orders o where o.company_id = partners.company_id and o.customer_id = partners.id)`;

export const partnerAccess = [
  tableAccess(partners, readAndManage('partners.read', 'partners.manage')),
  narrowView(
    'partner_names',
    'id, name, name_key',
    partners,
    `${may('partners.read')} or (${ON_A_VISIBLE_ORDER})`,
  ),
];
