import { Refusal } from '@factory-ops/domain/common/refusal';
import { can, type Permission, type Role } from '@factory-ops/domain/company/permissions';
import pg from 'pg';

import { SNAPSHOT } from './database/catalogue';
import type { Database, Transaction } from './database/database';
import { APP_ROLE } from './database/policies';
import type { Delivery } from './delivery/delivery';
import type { FileStore } from './file-store/file-store';
import type { Settings } from './settings';
import type { Signer } from './signer';

/** The outside world, passed in so that tests can set the clock and read the codes. */
export interface Services {
  settings: Settings;
  database: Database;
  files: FileStore;
  delivery: Delivery;
  signer: Signer;
  clock: () => Date;
}

/** Who a request says it is from, once its token's signature has been checked. */
export interface Caller {
  sessionId: string;
  companyId?: string;
}

export interface UserContext {
  tx: Transaction;
  services: Services;
  now: Date;
  sessionId: string;
  userId: string;
}

export interface MemberContext extends UserContext {
  companyId: string;
  memberId: string;
  role: Role;
  siteIds: string[];
  customerId: string | null;
}

/** The company of requests that concern only the user. */
export const NO_COMPANY = '00000000-0000-0000-0000-000000000000';

export type Scope<Context> = <Result>(
  services: Services,
  caller: Caller,
  work: (context: Context) => Promise<Result>,
) => Promise<Result>;

/** One transaction under the policies, for a signed-in user who may have no company. */
export const asUser: Scope<UserContext> = (services, caller, work) =>
  entering('')(services, { ...caller, companyId: NO_COMPANY }, work);

/** One transaction under the policies, with the role that the member has at this moment. */
export const asMember = memberScope('');

/** The same, for a long read that must see every table as of one moment. */
export const asMemberInSnapshot = memberScope(SNAPSHOT);

function memberScope(opening: string): Scope<MemberContext> {
  return (services, caller, work) =>
    entering(opening)(services, caller, (context) => {
      if (!context.memberId) throw new Refusal('not_a_member');
      return work(context);
    });
}

function entering(opening: string): Scope<MemberContext> {
  return (services, { sessionId, companyId }, work) => {
    const company = companyId === undefined ? 'null' : pg.escapeLiteral(companyId);
    return services.database.transaction(
      (tx, [identity]) => {
        if (!identity) throw new Refusal('signed_out');
        return work({ ...identity, tx, services, sessionId, now: services.clock() } as MemberContext);
      },
      `${opening} set local role ${APP_ROLE}; select * from app.enter(${pg.escapeLiteral(sessionId)}, ${company})`,
    );
  };
}

export function requirePermission({ role }: MemberContext, permission: Permission): void {
  if (!can(role, permission)) throw new Refusal('forbidden');
}
