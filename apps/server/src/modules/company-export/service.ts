import { createReadStream } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { getTableName } from 'drizzle-orm';

import { streamArchive } from '../../platform/archive';
import { asMemberInSnapshot, type Caller, requirePermission, type Services } from '../../platform/context';
import { pagesOf, type TableShape, tablesOf, type TextRow } from '../../platform/database/catalogue';
import type { Transaction } from '../../platform/database/database';
import { receipts } from '../../platform/receipts/tables';
import { csvChunks, type SheetRow } from '../../platform/spreadsheets/write';
import { users } from '../auth/tables';
import { filesOf, takeInventory } from '../storage/inventory';
import { storageUse } from '../storage/tables';

const NOT_COMPANY_RECORDS = new Set<string>([users, receipts, storageUse].map(getTableName));
const NUMBER_TYPE = /^(numeric|integer|bigint|smallint)(\(.*\))?$/;

/** A number goes as a number, or its minus sign would be escaped like a formula. */
async function* sheetPages(tx: Transaction, table: TableShape): AsyncGenerator<SheetRow[]> {
  const isNumber = table.columns.map(({ type }) => NUMBER_TYPE.test(type));
  const cellOf = (text: string | null, index: number): SheetRow[number] =>
    text !== null && isNumber[index] ? Number(text) : text;
  for await (const page of pagesOf(tx, table))
    yield page.map((line) => (JSON.parse(line) as TextRow).map(cellOf));
}

/** Reads under the admin's own policies, so it can hold nothing of another company. */
export function exportCompany(services: Services, caller: Caller, withFiles: boolean): Readable {
  return streamArchive(async ({ scratch, add }) => {
    // The records go to disk first, so that a slow download does not hold the database.
    const files = await asMemberInSnapshot(services, caller, async (context) => {
      const { tx } = context;
      requirePermission(context, 'company.manage');
      for (const table of await tablesOf(tx)) {
        if (NOT_COMPANY_RECORDS.has(table.name)) continue;
        const columns = table.columns.map(({ name }) => ({ heading: name }));
        await writeFile(
          path.join(scratch, `${table.name}.csv`),
          csvChunks({ columns, pages: sheetPages(tx, table) }),
        );
      }
      return withFiles ? filesOf(tx, context.companyId) : undefined;
    });
    const present = new Set(files && (await takeInventory(services.files, files)).present);

    for (const name of await readdir(scratch)) {
      await add(name, createReadStream(path.join(scratch, name)), { compress: true });
    }
    const lost: string[] = [];
    for (const { id, name, storeKey } of files?.rows ?? []) {
      if (present.has(storeKey))
        await add(`files/${id}-${name}`, await services.files.read(storeKey), { compress: false });
      else lost.push(`${id}-${name}\n`);
    }
    if (lost.length > 0) await add('missing-files.txt', Readable.from(lost), { compress: true });
  });
}
