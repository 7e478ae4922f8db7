import { dispatches, dispatchLines } from './tables';
import { atOwnSite, may, tableAccess } from '../../platform/database/policies';
import { OF_A_VISIBLE_ORDER } from '../orders/access';

export const dispatchAccess = [
  tableAccess(dispatches, {
    select: OF_A_VISIBLE_ORDER,
    insert: `${may('orders.advance')} and ${atOwnSite('site_id')}`,
    update: may('orders.manage'),
  }),
  tableAccess(dispatchLines, { select: OF_A_VISIBLE_ORDER, insert: may('orders.advance') }),
];
