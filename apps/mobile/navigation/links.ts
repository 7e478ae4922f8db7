import { can, type Role } from '@factory-ops/domain/company/permissions';
import { type LinkingOptions, type ParamListBase } from '@react-navigation/native';

import { LINK_BASE } from '@/lib/home-server';

import { TABS_ROUTE } from './go';
import { tabsFor } from './role-places';
import { SCREENS } from './screen-table';
import type { ScreenEntry } from './types';

/** The screens that a role opens above the tabs. */
export function stackScreensFor(role: Role): [name: string, entry: ScreenEntry][] {
  const tabs: string[] = tabsFor(role);
  return Object.entries(SCREENS).filter(([name, { needs }]) => can(role, needs) && !tabs.includes(name));
}

export function linkingFor(role: Role): LinkingOptions<ParamListBase> {
  const tabPaths = Object.fromEntries(tabsFor(role).map((name) => [name, SCREENS[name]?.path]));
  const stackPaths = Object.fromEntries(stackScreensFor(role).map(([name, { path }]) => [name, path]));
  return {
    prefixes: ['factoryops://'],
    config: {
      path: LINK_BASE,
      initialRouteName: TABS_ROUTE,
      screens: { [TABS_ROUTE]: { screens: tabPaths }, ...stackPaths },
    } as never,
  };
}
