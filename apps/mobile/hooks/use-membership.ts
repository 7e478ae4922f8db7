import type { Membership } from '@factory-ops/domain/auth/schemas';
import { can, type Permission } from '@factory-ops/domain/company/permissions';

import { membershipOf } from '@/store/session';
import { useStored } from '@/store/store';

const NOBODY: Membership = {
  companyId: '',
  companyName: '',
  memberId: '',
  role: 'viewer',
  siteIds: [],
  customerId: null,
};

/** The signed-in person in the current company. A screen that is closing after a sign-out gets one with no rights. */
export function useMembership(): Membership {
  return useStored((state) => membershipOf(state.session)) ?? NOBODY;
}

export function useCan(permission: Permission): boolean {
  return can(useMembership().role, permission);
}
