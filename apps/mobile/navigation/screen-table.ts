import { homeScreens } from '@/screens/home/routes';
import { orderScreens } from '@/screens/orders/routes';
import { partnerScreens } from '@/screens/partners/routes';
import { productScreens } from '@/screens/products/routes';
import { settingsScreens } from '@/screens/settings/routes';
import { stockScreens } from '@/screens/stock/routes';
import { testScreens } from '@/screens/tests/routes';

import type { ScreenTable } from './types';

export const SCREENS: ScreenTable = {
  ...homeScreens,
  ...settingsScreens,
  ...orderScreens,
  ...partnerScreens,
  ...stockScreens,
  ...productScreens,
  ...testScreens,
};
