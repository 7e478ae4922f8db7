import { payments, receivables } from './tables';
import {
  atOwnSite,
  CALLER,
  may,
  ownerFunction,
  readAndManage,
  tableAccess,
} from '../../platform/database/policies';

const ADMIN = may('receivables.manage');
const names = (side: 'from' | 'to'): string =>
  `${side}_person_id = ${CALLER.member} or (${side}_site_id is not null and ${atOwnSite(`${side}_site_id`)})`;

/**
 * A subordinate may not edit a receivable, so a payment that the policies let in adds itself. Payments made
 * together take turns on the row, and the table's check refuses the one that is too much.
 */
const applyPayment = ownerFunction(
  'apply_payment()',
  `returns trigger language plpgsql as $$ begin
    update receivables set received_paise = received_paise + new.amount_paise, version = version + 1
      where company_id = new.company_id and id = new.receivable_id;
    return null;
  end $$`,
);

export const receivableAccess = [
  tableAccess(receivables, {
    ...readAndManage('receivables.manage', 'receivables.manage'),
    select: `${ADMIN} or (${may('receivables.own')} and (${names('from')} or ${names('to')}))`,
  }),
  tableAccess(payments, {
    select: 'exists (select from receivables r where r.id = receivable_id)',
    insert: `by_id = ${CALLER.member} and exists (
      select from receivables r where r.id = receivable_id and (${ADMIN} or r.to_person_id = ${CALLER.member}))`,
  }),
  applyPayment,
  'create trigger applied after insert on payments for each row execute function app.apply_payment()',
];
