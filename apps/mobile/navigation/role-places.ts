import { can, type Role } from '@factory-ops/domain/company/permissions';

import { type Place, PLACES } from './places';
import { SCREENS } from './screen-table';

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
