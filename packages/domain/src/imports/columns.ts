import { nameKey } from '../common/names';

export const IMPORT_KINDS = ['products', 'partners'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const MAX_IMPORT_ROWS = 20_000;
export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** Each field's headings. The first is the template's, and an earlier one wins where a file has two. */
export type Headings<Field extends string> = Record<Field | 'name', readonly [string, ...string[]]>;

// prettier-ignore
export const PRODUCT_HEADINGS = {
  name: ['Name', 'Product name', 'Item name', 'Name of item', 'Material name', 'Stock item', 'Product', 'Item', 'Material', 'Particulars', 'नाम', 'आइटम', 'सामान'],
  code: ['Code', 'Product code', 'Item code', 'Material code', 'Part no', 'Part number', 'Item no', 'SKU', 'कोड'],
  type: ['Type', 'Product type', 'Item type', 'Material type', 'प्रकार'],
  category: ['Category', 'Item category', 'Product category', 'Group', 'Item group', 'Stock group', 'Under', 'श्रेणी'],
  unit: ['Unit', 'Units', 'UOM', 'Unit of measure', 'Unit of measurement', 'Measurement unit', 'Base unit', 'इकाई'],
  opening: ['Opening stock', 'Opening qty', 'Opening quantity', 'Opening balance', 'Opening', 'Current stock', 'On hand', 'Stock', 'Quantity', 'Qty', 'Closing stock', 'Closing qty', 'Closing balance', 'शुरुआती स्टॉक', 'स्टॉक', 'मात्रा'],
  min: ['Min', 'Minimum', 'Min stock', 'Minimum stock', 'Min qty', 'Minimum quantity', 'Min level', 'Minimum level', 'Reorder level', 'न्यूनतम'],
  max: ['Max', 'Maximum', 'Max stock', 'Maximum stock', 'Max qty', 'Maximum quantity', 'Max level', 'Maximum level', 'अधिकतम'],
  description: ['Description', 'Item description', 'विवरण'],
} as const;
export type ProductField = keyof typeof PRODUCT_HEADINGS;

// prettier-ignore
export const PARTNER_HEADINGS = {
  name: ['Name', 'Partner name', 'Party name', 'Name of party', 'Company name', 'Firm name', 'Ledger name', 'Customer name', 'Supplier name', 'Vendor name', 'Party', 'Partner', 'Company', 'Customer', 'Supplier', 'Vendor', 'Particulars', 'नाम', 'पार्टी'],
  type: ['Type', 'Partner type', 'Party type', 'Group', 'Under', 'प्रकार'],
  contact: ['Contact person', 'Contact name', 'Contact', 'संपर्क व्यक्ति'],
  phone: ['Phone', 'Phone no', 'Phone number', 'Mobile', 'Mobile no', 'Mobile number', 'Contact no', 'Contact number', 'Telephone', 'फ़ोन', 'फोन', 'मोबाइल'],
  gstin: ['GSTIN', 'GSTIN/UIN', 'GSTIN no', 'GST no', 'GST number', 'GST', 'जीएसटी नंबर'],
  address: ['Address', 'Billing address', 'पता'],
  materials: ['Materials', 'Material', 'Materials supplied', 'Products', 'Items', 'सामान'],
} as const;
export type PartnerField = keyof typeof PARTNER_HEADINGS;

export const HEADINGS = { products: PRODUCT_HEADINGS, partners: PARTNER_HEADINGS };

/** Letters and digits alone, so that "Part No." and "part_no" are one word. */
export function wordKey(typed: string): string {
  return nameKey(typed).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Looks a word up among each value's spellings. */
export function vocabulary<Value extends string>(
  spellings: Record<Value, readonly string[]>,
): (typed: string) => Value | undefined {
  const values = new Map(
    (Object.keys(spellings) as Value[]).flatMap((value) =>
      [value, ...spellings[value]].map((word) => [wordKey(word), value] as const),
    ),
  );
  return (typed) => values.get(wordKey(typed));
}
