export const ROLES = ['admin', 'subordinate', 'viewer'] as const;
export type Role = (typeof ROLES)[number];

const ADMIN = ['admin'] as const;
const STAFF = ['admin', 'subordinate'] as const;

/** Routes, database policies and screens are all built from this table. */
const ROLES_BY_PERMISSION = {
  'company.read': ROLES,
  'company.manage': ADMIN,
  'dashboard.read': STAFF,
  'files.upload': STAFF,
  'orders.read': ROLES,
  'orders.readInternal': STAFF,
  'orders.advance': STAFF,
  'orders.manage': ADMIN,
  'uploads.read': ROLES,
  'uploads.post': STAFF,
  'uploads.manage': ADMIN,
  'stock.read': STAFF,
  'stock.post': STAFF,
  'stock.manage': ADMIN,
  'tests.readOfOrder': ROLES,
  'tests.read': STAFF,
  'tests.record': STAFF,
  'tests.manage': ADMIN,
  'products.read': STAFF,
  'products.manage': ADMIN,
  'partners.read': STAFF,
  'partners.manage': ADMIN,
  'instruments.read': STAFF,
  'instruments.calibrate': STAFF,
  'instruments.manage': ADMIN,
  'expenses.own': STAFF,
  'expenses.manage': ADMIN,
  'receivables.own': STAFF,
  'receivables.manage': ADMIN,
  'documents.read': STAFF,
  'documents.upload': STAFF,
  'documents.manage': ADMIN,
  'tasks.own': STAFF,
  'tasks.manage': ADMIN,
  'reports.read': ['admin', 'viewer'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function rolesWith(permission: Permission): readonly Role[] {
  return ROLES_BY_PERMISSION[permission];
}

export function can(role: Role, permission: Permission): boolean {
  return rolesWith(permission).includes(role);
}

/** Only a subordinate is held to sites, and an empty list means all of them. */
export function mayWriteAt(member: { role: Role; siteIds: readonly string[] }, siteId: string): boolean {
  if (member.role !== 'subordinate') return member.role === 'admin';
  return member.siteIds.length === 0 || member.siteIds.includes(siteId);
}
