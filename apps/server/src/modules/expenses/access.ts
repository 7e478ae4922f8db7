import { expenses } from './tables';
import { atOwnSite, CALLER, may, tableAccess } from '../../platform/database/policies';

const OWN = `${may('expenses.own')} and person_id = ${CALLER.member}`;
const OWN_AT_OWN_SITE = `${OWN} and ${atOwnSite('site_id')}`;
const CHANGEABLE = `${may('expenses.manage')} or (${OWN_AT_OWN_SITE})`;

export const expenseAccess = [
  tableAccess(expenses, {
    select: `${may('expenses.manage')} or (${OWN})`,
    insert: OWN_AT_OWN_SITE,
    update: CHANGEABLE,
    delete: CHANGEABLE,
  }),
];
