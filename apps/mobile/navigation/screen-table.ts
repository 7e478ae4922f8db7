import { homeScreens } from '@/screens/home/routes';
import { partnerScreens } from '@/screens/partners/routes';
import { settingsScreens } from '@/screens/settings/routes';

import type { ScreenTable } from './types';

export const SCREENS: ScreenTable = {
  ...homeScreens,
  ...settingsScreens,
  ...partnerScreens,
};
