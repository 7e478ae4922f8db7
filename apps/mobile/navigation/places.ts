import { createContext } from 'react';

import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/colors';

import type { ScreenName } from './types';

/** The screens that the tabs, the rail, Home and More lead to. */
export const PLACES = {
  Home: { icon: 'home', tone: 'info' },
  Orders: { icon: 'assignment', tone: 'info' },
  Stock: { icon: 'inventory', tone: 'good' },
  Uploads: { icon: 'photo-camera', tone: 'warning' },
  Tests: { icon: 'science', tone: 'info' },
  Products: { icon: 'category', tone: 'warning' },
  Partners: { icon: 'handshake', tone: 'good' },
  Reports: { icon: 'bar-chart', tone: 'info' },
  Tasks: { icon: 'task-alt', tone: 'good' },
  Expenses: { icon: 'currency-rupee', tone: 'warning' },
  Receivables: { icon: 'account-balance-wallet', tone: 'good' },
  Instruments: { icon: 'speed', tone: 'bad' },
  Documents: { icon: 'folder', tone: 'warning' },
  Members: { icon: 'group', tone: 'info' },
  Settings: { icon: 'settings', tone: 'neutral' },
  More: { icon: 'apps', tone: 'neutral' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

export type Place = keyof typeof PLACES & ScreenName;

/** The member's places that are not tabs. Screens get them from here, since the screen table imports the screens. */
export const ShortcutsContext = createContext<Place[]>([]);
