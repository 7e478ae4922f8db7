import { productionEntries, productionMaterials } from './tables';
import { atOwnSite, may, tableAccess } from '../../platform/database/policies';
import { OF_A_VISIBLE_ORDER } from '../orders/access';

export const productionAccess = [
  tableAccess(productionEntries, {
    select: `${may('orders.readInternal')} or (order_id is not null and (${OF_A_VISIBLE_ORDER}))`,
    insert: `${may('orders.advance')} and ${atOwnSite('site_id')}`,
    update: may('orders.manage'),
  }),
  tableAccess(productionMaterials, { select: may('orders.readInternal'), insert: may('orders.advance') }),
];
