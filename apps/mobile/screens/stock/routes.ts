import type { MovementType } from '@factory-ops/domain/stock/levels';

import type { ScreenEntry, ScreenTable } from '@/navigation/types';
import type { StockFilters } from '@/services/stock';

declare module '@/navigation/types' {
  interface ScreenParams {
    Stock: StockFilters | undefined;
    StockLevel: { id: string };
    MovementForm:
      | {
          type?: MovementType;
          productId?: string;
          siteId?: string;
          orderId?: string;
          batchNo?: string;
          partnerId?: string;
          quantity?: number | string;
        }
      | undefined;
  }
}

const load: ScreenEntry['load'] = () => import('./stock-screen');

export const stockScreens: ScreenTable = {
  Stock: { path: 'stock', needs: 'stock.read', load },
  StockLevel: { path: 'stock/:id', needs: 'stock.read', load },
  MovementForm: { path: 'stock/movement', needs: 'stock.post', load: () => import('./movement-form-screen') },
};
