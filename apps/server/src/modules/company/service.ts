import { nameKey } from '@factory-ops/domain/common/names';
import type { Company, NewCompany } from '@factory-ops/domain/company/schemas';
import { eq, sql } from 'drizzle-orm';

import { companies } from './tables';
import type { UserContext } from '../../platform/context';
import { found } from '../../platform/database/records';
import { users } from '../auth/tables';

const UNNAMED_OWNER = 'Owner';

export async function createCompany(
  { tx }: UserContext,
  { id, name, gstin, site, ownerName }: NewCompany,
): Promise<void> {
  // Viewers see members' names, so the contact must never stand in for one.
  await tx
    .update(users)
    .set({ name: ownerName ?? UNNAMED_OWNER })
    .where(eq(users.name, ''));
  await tx.execute(
    sql`select app.found_company(${id}, ${name}, ${gstin ?? null}, ${site.id}, ${site.name}, ${nameKey(site.name)}, ${site.address ?? null})`,
  );
}

/** Turns the request to that company first, which shows nothing unless the user is one of its members. */
export async function getCompany({ tx, sessionId }: UserContext, id: string): Promise<Company> {
  await tx.execute(sql`select from app.enter(${sessionId}, ${id})`);
  return found(await tx.select().from(companies));
}
