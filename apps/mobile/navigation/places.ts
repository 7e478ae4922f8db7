import { can, type Role } from '@factory-ops/domain/company/permissions';

import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/colors';

import { SCREENS } from './screen-table';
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

function openTo(role: Role, names: string[]): Place[] {
  return (names as Place[]).filter((name) => {
    const screen = SCREENS[name];
    return screen && can(role, screen.needs);
  });
}

const VIEWER_PLACES = ['Orders', 'Uploads', 'Reports', 'Settings'];

export function tabsFor(role: Role): Place[] {
  return openTo(role, role === 'viewer' ? VIEWER_PLACES : ['Home', 'Orders', 'Stock', 'Uploads', 'More']);
}

export function railFor(role: Role): Place[] {
  return openTo(
    role,
    role === 'viewer'
      ? VIEWER_PLACES
      : ['Home', 'Orders', 'Stock', 'Tests', 'Uploads', 'Products', 'Partners', 'Reports', 'More'],
  );
}

/** Every place that is not a tab. */
export function shortcutsFor(role: Role): Place[] {
  const tabs = tabsFor(role);
  return openTo(role, Object.keys(PLACES)).filter((place) => !tabs.includes(place));
}
