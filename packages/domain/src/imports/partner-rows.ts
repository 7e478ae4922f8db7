import type { PartnerField } from './columns';
import { type FieldProblems, type Plan, planRows } from './plan';
import type { Table, TableRow } from './table';
import { partnerTypeOf } from './words';
import { check } from '../common/issues';
import type { PartnerType } from '../partners/rules';
import { type Partner, partnerFields } from '../partners/schemas';

/** `id` is null for a new partner. */
export type PartnerValues = Pick<Partner, PartnerField> & { id: string | null };

function readPartner(
  cells: TableRow<PartnerField>['cells'],
  stored: PartnerValues | undefined,
  defaultType: PartnerType | undefined,
): { values?: PartnerValues; problems: FieldProblems<PartnerField> } {
  const listedAs = cells.type ? partnerTypeOf(cells.type) : (defaultType ?? stored?.type);
  // A supplier who turns up in a list of customers is both: orders and receipts may name either side.
  const type = stored && listedAs && stored.type !== listedAs ? 'both' : listedAs;
  const materials =
    cells.materials?.split(/[,;|]/).filter((material) => material.trim()) ?? stored?.materials;
  // A spreadsheet that took the phone for a number may have given it decimals.
  const typedPhone = cells.phone?.replace(/^(\d{10,})\.0+$/, '$1') ?? stored?.phone;
  const checked = check(partnerFields, { ...stored, ...cells, type, materials, phone: typedPhone });

  const problems: FieldProblems<PartnerField> = Object.fromEntries(
    Object.entries(checked.problems ?? {}).map(([path, problem]) => [path.split('.')[0], problem]),
  );
  if (cells.type && !type)
    problems.type = { code: 'import_unknown_partner_type', params: { typed: cells.type } };
  if (!checked.value) return { problems };
  const { contact = null, phone = null, gstin = null, address = null, ...named } = checked.value;
  const details = { contact, phone, gstin, address, materials: named.materials ?? [] };
  return { values: { id: stored?.id ?? null, ...named, ...details }, problems };
}

/** A blank cell leaves a stored value as it is. `defaultType` is for rows that name none. */
export function planPartners(
  table: Table<PartnerField>,
  partners: readonly PartnerValues[],
  defaultType?: PartnerType,
): Plan<PartnerValues> {
  const records = partners.map((partner) => ({ ...partner, key: partner.gstin }));
  return planRows(table, 'gstin', records, (cells, stored) => readPartner(cells, stored, defaultType));
}
