import type { ProfileChanges } from '@factory-ops/domain/auth/schemas';
import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { sql } from 'drizzle-orm';

import type { UserContext } from '../../platform/context';

type Standing = { name: string; otherMembers: number; otherAdmins: number };

const namesOf = (companies: Standing[]): string => companies.map(({ name }) => name).join(', ');

export async function changeProfile({ tx }: UserContext, { name }: ProfileChanges): Promise<void> {
  await tx.execute(sql`select app.rename_me(${name})`);
}

export async function deleteAccount({ tx }: UserContext, confirmation: string = ''): Promise<void> {
  const { rows: companies } = await tx.execute<Standing>(sql`select * from app.my_standing()`);
  const leaderless = companies.filter(({ otherMembers, otherAdmins }) => otherMembers > 0 && otherAdmins === 0);
  if (leaderless.length > 0) throw new Refusal('last_admin_of', { params: { names: namesOf(leaderless) } });
  const names = namesOf(companies.filter(({ otherMembers }) => otherMembers === 0));
  if (names !== '' && nameKey(confirmation) !== nameKey(names))
    throw new Refusal('confirm_company_deletion', { field: 'confirmation', params: { names } });
  await tx.execute(sql`select app.erase_me()`);
}
