import { dayOf } from '@factory-ops/domain/common/days';
import { dueSoonUntil } from '@factory-ops/domain/instruments/rules';
import { lte, type SQL } from 'drizzle-orm';

import type { MemberContext } from '../../platform/context';
import { instruments } from './tables';

/** A condition on `instruments`: due within two days, or overdue. */
export function instrumentIsDue({ now }: MemberContext): SQL {
  return lte(instruments.nextDue, dueSoonUntil(dayOf(now)));
}
