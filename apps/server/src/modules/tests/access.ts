import { testResults } from './tables';
import { APP_ROLE, CALLER, may, tableAccess } from '../../platform/database/policies';

// The orders' own policy decides which orders a viewer sees. A void result holds an admin's reason, so it stays hidden.
const OF_A_VISIBLE_ORDER = `kind = 'dispatch' and voided_at is null
  and exists (select from orders where orders.id = order_id)`;

export const testAccess = [
  tableAccess(testResults, {
    select: `${may('tests.read')} or (${may('tests.readOfOrder')} and ${OF_A_VISIBLE_ORDER})`,
    insert: `${may('tests.record')} and tested_by = ${CALLER.member} and voided_at is null`,
    update: may('tests.manage'),
  }),
  // A result is never edited, only voided.
  `revoke update on test_results from ${APP_ROLE};
   grant update (voided_at, voided_by, void_reason) on test_results to ${APP_ROLE};`,
];
