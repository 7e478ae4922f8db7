import { contactKind } from '@factory-ops/domain/auth/rules';
import type { Me, Membership } from '@factory-ops/domain/auth/schemas';
import { sql } from 'drizzle-orm';

import { users } from './tables';
import type { UserContext } from '../../platform/context';
import { found } from '../../platform/database/records';

/** A stored contact as the two fields that the API has for it. */
export function contactFields(contact: string | null): { email: string | null; phone: string | null } {
  const kind = contact && contactKind(contact);
  return { email: kind === 'email' ? contact : null, phone: kind === 'phone' ? contact : null };
}

export async function getMe({ tx }: UserContext): Promise<Me> {
  const { rows: memberships } = await tx.execute<Membership>(sql`select * from app.my_memberships()`);
  const { id, name, contact } = found(await tx.select().from(users));
  return { id, name, ...contactFields(contact), memberships };
}
