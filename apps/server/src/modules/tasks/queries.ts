import { type SQL, sql } from 'drizzle-orm';

import type { MemberContext } from '../../platform/context';
import { tasks } from './tables';

/** A condition on `tasks`: assigned to the caller, who has not finished it. */
export function isMyOpenTask({ memberId }: MemberContext): SQL {
  return sql`${tasks.id} in (
    select task_id from assignments where member_id = ${memberId} and status <> 'done' and position is not null)`;
}
