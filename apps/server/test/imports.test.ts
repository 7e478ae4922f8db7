import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

import { postgresUrl } from './support/databases';
import { formWith } from './support/files';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();

const CLEAN = `Name,Code,Type,Category,Unit,Opening stock,Min,Max
Calcite powder,0071,raw,Filler,kg,125000.5,2000,200000
"Tin, 4 L",PK-4,raw,Packing,nos,90,,
गेरू,RM-9,raw,Pigment,kg,3.125,1,10
Primer base,SF-2,semi_finished,Base,L,0,,
`;
const AS_TYPED = `Sample Paints, Plant;;;;;;;;
Stock list;;;;;;;;
;;;;;;;;
S.No;ITEM NAME;Part No.;Type;Group;UOM;Opening Qty;Minimum;Maximum
1;Calcite  powder ;0071;Raw Material;Filler;Kgs;1,25,000.50 Kgs;2,000;200,000
2;Tin, 4 L;PK-4;RM;Packing;Nos.;90 Nos;-;
;;;;;;;;
3;गेरू;RM-9;कच्चा माल;Pigment;KG;३.१२५;1;10
4;Primer base;SF-2;Semi-finished;Base;Ltr;;;
Grand Total;;;;;;1,25,093.625;;
`.replaceAll('\n', '\r\n');
const AS_CELLS = [
  ['Name', 'Code', 'Type', 'Category', 'Unit', 'Opening stock', 'Min', 'Max'],
  ['Calcite powder', '0071', 'raw', 'Filler', 'kg', 125000.5, 2000, 200000],
  ['Tin, 4 L', 'PK-4', 'raw', 'Packing', 'nos', 90.00000000000001, null, null],
  ['गेरू', 'RM-9', 'raw', 'Pigment', 'kg', 3.125, 1, 10],
  ['Primer base', 'SF-2', 'semi_finished', 'Base', 'L', 0, null, null],
];

const send = (person, path, content, fields = {}) =>
  person.send('POST', `/imports/${path}`, formWith(content, 'list', fields));

const catalogueOf = (person) =>
  person
    .query(
      `
    select concat_ws('|', name, code, type, category, unit, on_hand::float8, min::float8, max::float8) as line
    from products left join stock_levels on product_id = id order by code`,
    )
    .then((rows) => rows.map(({ line }) => line));
const CATALOGUE = [
  'Calcite powder|0071|raw|Filler|kg|125000.5|2000|200000',
  'Tin, 4 L|PK-4|raw|Packing|nos|90|0',
  'गेरू|RM-9|raw|Pigment|kg|3.125|1|10',
  'Primer base|SF-2|semi_finished|Base|L',
];
async function workbookWith(pattern, replacement) {
  const parts = unzipSync(await writeExcelFile(AS_CELLS).toBuffer());
  const sheet = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [sheet]: strToU8(strFromU8(parts[sheet]).replace(pattern, replacement)) });
}
const placesOf = ({ problems }) => problems.map(({ row, column, code }) => [row, column, code]);

describe('products', () => {
  test.each([
    ['a clean CSV', () => CLEAN],
    ['a CSV as people type it', () => AS_TYPED],
    ["Excel's Unicode text", () => iconv.encode(AS_TYPED.replaceAll(';', '\t'), 'utf16le', { addBOM: true })],
    [
      'a workbook with a sheet of notes',
      () =>
        writeExcelFile([
          { sheet: 'Notes', data: [['Counted in April']] },
          { sheet: 'Stock', data: AS_CELLS },
        ]).toBuffer(),
    ],
  ])('%s gives the same products, limits and stock', async (_name, content) => {
    const { admin } = await createFactory(server);
    const { body } = await send(admin, 'products', await content());
    expect(body).toMatchObject({ applied: true, created: 4, openingStocks: 3, problemCount: 0 });
    expect(await catalogueOf(admin)).toEqual(CATALOGUE);
  });

  test('a preview writes nothing, and a second import doubles nothing', async () => {
    const { admin, siteId } = await createFactory(server);
    expect((await send(admin, 'products?dryRun=true', CLEAN)).body).toMatchObject({
      applied: false,
      created: 4,
    });
    expect(await catalogueOf(admin)).toEqual([]);
    await send(admin, 'products', CLEAN, { siteId });
    const again = await send(admin, 'products', AS_TYPED, { siteId });
    expect(again.body).toMatchObject({ created: 0, updated: 0, unchanged: 4, openingStocks: 0 });
    expect(await catalogueOf(admin)).toEqual(CATALOGUE);
  });

  test.runIf(postgresUrl)('two imports at once double nothing', async () => {
    const { admin } = await createFactory(server);
    const replies = await Promise.all([1, 2, 3].map(() => send(admin, 'products', CLEAN)));
    expect(replies.map(({ body }) => body.created).sort()).toEqual([0, 0, 4]);
    expect(await catalogueOf(admin)).toEqual(CATALOGUE);
  });

  test('rows match by code, then by name, and a blank cell changes nothing', async () => {
    const { admin, addProduct } = await createFactory(server);
    await addProduct({ name: 'Old name', code: 'a-1', category: 'Filler' });
    await addProduct({ name: 'Talc', unit: 'Kgs' });
    const { body } = await send(
      admin,
      'products',
      'Name,Code,Category,Unit,Stock\nChalk,A-1,,,\nTALC,B-1,,kg,5',
    );
    expect(body).toMatchObject({ created: 0, updated: 2 });
    expect(await catalogueOf(admin)).toEqual(['Chalk|A-1|raw|Filler|kg', 'TALC|B-1|raw||Kgs|5|0']);
  });

  test('each problem is named by row and column, and one stops the whole file', async () => {
    const { admin, addProduct } = await createFactory(server);
    await addProduct({ name: 'Talc', code: 'T-1' });
    const file = `Stock list
Item,Code,Type,UOM,Qty,Min,Max
Good,G,raw,kg,1,,
Comma,,raw,kg,"6,5",,
Grams,,raw,kg,500 gm,,
Limits,,liquid,kg,-1,9,2

Again,g,raw,kg,,,
,X,raw,,,,
Talc,T-2,raw,kg,,,
Shifted, 20 L,,raw,kg,1,2,3`;
    const { status, body } = await send(admin, 'products', file);
    expect([status, body.code]).toEqual([422, 'import_has_problems']);
    expect(placesOf(body.details)).toEqual([
      [4, 'Qty', 'ambiguous_number'],
      [5, 'Qty', 'import_other_unit'],
      [6, 'Type', 'import_unknown_product_type'],
      [6, 'Qty', 'at_least'],
      [6, 'Min', 'min_above_max'],
      [8, 'Code', 'import_repeated'],
      [9, 'Item', 'required'],
      [9, 'UOM', 'required'],
      [10, 'Code', 'import_key_differs'],
      [11, null, 'import_extra_cells'],
    ]);
    expect(await catalogueOf(admin)).toEqual(['Talc|T-1|raw||kg']);
  });

  test("a formula's error is not read as a blank", async () => {
    const { admin } = await createFactory(server);
    const file = await workbookWith(/<c r="F2".*?<\/c>/, '<c r="F2" t="e"><v>#REF!</v></c>');
    expect(placesOf((await send(admin, 'products?dryRun=true', file)).body)).toEqual([
      [2, 'Opening stock', 'not_a_number'],
    ]);
  });

  test('stock needs its site named where there are several', async () => {
    const { admin } = await createFactory(server);
    const depot = await admin.post('/sites', { name: 'Depot' });
    expect((await send(admin, 'products', CLEAN)).body.code).toBe('import_needs_site');
    await send(admin, 'products', CLEAN, { siteId: depot.id });
    expect(await admin.query('select distinct site_id from stock_movements')).toEqual([
      { site_id: depot.id },
    ]);
  });

  test('the template, once filled in, imports', async () => {
    const { admin } = await createFactory(server);
    const template = await admin.get('/imports/products/template?format=csv');
    const { body } = await send(admin, 'products', `${template}Talc,,,,kg,4,,,Fine`, { type: 'raw' });
    expect(body).toMatchObject({ created: 1, openingStocks: 1, ignoredColumns: [] });
    expect((await send(admin, 'products', await admin.get('/imports/products/template'))).body.code).toBe(
      'import_no_rows',
    );
  });
});

test('partners match by GSTIN, then by name, and a supplier listed as a customer is both', async () => {
  const { admin, addPartner } = await createFactory(server);
  await addPartner({ name: 'Minerals', type: 'supplier', gstin: '24AAACM2222B1ZE' });
  const file = iconv.encode(
    'Party Name,GSTIN/UIN,Mobile No.,Under,Items\nSample Minerals,24aaacm2222b1ze,,Sundry Debtors,\nCafé Décor and Interiors,,098765 43210,Vendor,Talc; Chalk',
    'windows-1252',
  );
  expect((await send(admin, 'partners', file)).body).toMatchObject({ created: 1, updated: 1 });
  expect((await send(admin, 'partners', file)).body).toMatchObject({ unchanged: 2 });
  expect((await admin.get('/partners')).items).toMatchObject([
    {
      name: 'Café Décor and Interiors',
      type: 'supplier',
      phone: '+919876543210',
      materials: ['Talc', 'Chalk'],
    },
    { name: 'Sample Minerals', type: 'both' },
  ]);
  const bad = await send(admin, 'partners?dryRun=true', 'Name,GSTIN,Phone\nA,24AAACM2222B1ZF,12');
  expect(placesOf(bad.body)).toEqual([
    [2, 'Type', 'required'],
    [2, 'Phone', 'bad_phone'],
    [2, 'GSTIN', 'bad_gstin'],
  ]);
});

test('a file that cannot be imported is refused with its reason', async () => {
  const { admin, subordinate } = await createFactory(server);
  const twoLists = ['A', 'B'].map((sheet) => ({ sheet, data: AS_CELLS }));
  for (const [content, code] of [
    ['', 'import_no_header'],
    ['Talc,raw,kg', 'import_no_header'],
    ['%PDF-1.7\n', 'import_unreadable'],
    [zipSync({ 'notes.txt': new Uint8Array(9) }), 'import_unreadable'],
    [await writeExcelFile(twoLists).toBuffer(), 'import_many_sheets'],
    ['Name,Unit\n"Talc,kg\nChalk,kg', 'import_open_quote'],
    ['Name,Min,min\nTalc,1,2', 'import_column_twice'],
    [`Name\n${'Talc\n'.repeat(20_001)}`, 'import_too_large'],
    [
      await workbookWith('</sheetData>', '<row r="50000"><c r="XFD50000"><v>1</v></c></row>$&'),
      'import_too_large',
    ],
    [Buffer.alloc(6 * 1024 * 1024, 'a'), 'import_too_large'],
    [zipSync({ 'sheet.xml': new Uint8Array(31 * 1024 * 1024) }, { level: 1 }), 'import_too_large'],
  ]) {
    expect(await send(admin, 'products', content)).toMatchObject({ status: 422, body: { code } });
  }
  expect((await admin.send('POST', '/imports/products', {})).body.fields).toHaveProperty('file');
  expect((await send(subordinate, 'products?dryRun=true', CLEAN)).status).toBe(403);
});
