import { nameKey } from '@factory-ops/domain/common/names';
import { PARTNER_HEADINGS, type PartnerField } from '@factory-ops/domain/imports/columns';
import { type PartnerValues, planPartners } from '@factory-ops/domain/imports/partner-rows';
import { type PartnerImportFields, partnerImportFields } from '@factory-ops/domain/imports/schemas';
import { sql } from 'drizzle-orm';

import type { Importer, Saved } from './service';
import type { MemberContext } from '../../platform/context';
import { partners } from '../partners/tables';

async function savePartners({ tx }: MemberContext, rows: Saved<PartnerValues>[]): Promise<void> {
  const keyed = rows.map((row) => ({ ...row, nameKey: nameKey(row.name) }));
  await tx.execute(sql`
    insert into partners (id, name, name_key, type, contact, phone, gstin, address, materials)
    select * from json_to_recordset(${JSON.stringify(keyed)}) as r(
      id uuid, name text, "nameKey" text, type text, contact text, phone text, gstin text, address text, materials text[])
    on conflict on constraint partners_pkey do update set
      name = excluded.name, name_key = excluded.name_key, type = excluded.type, contact = excluded.contact,
      phone = excluded.phone, gstin = excluded.gstin, address = excluded.address, materials = excluded.materials,
      version = partners.version + 1`);
}

export const partnerImporter: Importer<PartnerField, PartnerImportFields, PartnerValues> = {
  headings: PARTNER_HEADINGS,
  fields: partnerImportFields,
  lock: ({ tx }) => tx.select({ id: partners.id }).from(partners).orderBy(partners.id).for('no key update'),
  prepare: async (context, table, fields) => ({
    plan: planPartners(table, await context.tx.select().from(partners), fields.type),
    openingStocks: 0,
    save: (rows) => savePartners(context, rows),
  }),
};
