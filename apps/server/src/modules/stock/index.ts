import { atOwnSite, may, tableAccess } from '../../platform/database/policies';
import type { Module } from '../../platform/module';
import { stockLevels, stockMovements } from './tables';

export const stockModule: Module = {
  routes: [],
  access: [
    tableAccess(stockLevels, {
      select: may('stock.read'),
      insert: may('stock.post'),
      update: may('stock.post'),
    }),
    tableAccess(stockMovements, {
      select: may('stock.read'),
      insert: `${may('stock.post')} and ${atOwnSite('site_id')}`,
    }),
  ],
};
