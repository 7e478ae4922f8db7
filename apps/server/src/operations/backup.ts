import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';

import { FILES_FOLDER, MANIFEST, type Manifest, SHORT_LIVED_TABLES, tableEntry } from './backup-format';
import { companyIds, type CompanyFiles, filesOf, takeInventory } from '../modules/storage/inventory';
import { streamArchive } from '../platform/archive';
import type { Services } from '../platform/context';
import { pagesOf, SNAPSHOT, type TableShape, tablesOf } from '../platform/database/catalogue';
import type { Transaction } from '../platform/database/database';
import { APPLIED_MIGRATIONS } from '../platform/database/migrate';

async function saveTable(
  tx: Transaction,
  table: TableShape,
  folder: string,
): Promise<Manifest['tables'][number]> {
  let rows = 0;
  async function* lines(): AsyncGenerator<string> {
    for await (const page of pagesOf(tx, table)) {
      rows += page.length;
      yield `${page.join('\n')}\n`;
    }
  }
  await writeFile(path.join(folder, table.name), lines());
  return { name: table.name, columns: table.columns.map(({ name }) => name), rows };
}

/**
 * The records as of one moment, and the files that they name. Stored files never change, so they are copied
 * after the database has been let go.
 */
export function streamBackup({ database, files: store, clock }: Services): Readable {
  return streamArchive(async ({ scratch, add }) => {
    const manifest: Manifest = {
      format: 1,
      takenAt: clock().toISOString(),
      migrations: [],
      tables: [],
      files: 0,
      lostFiles: [],
    };
    const companies: CompanyFiles[] = [];
    // Without row security, a user whom the policies would bind gets an error rather than empty tables.
    const opening = `${SNAPSHOT} set local row_security = off`;
    await database.transaction(async (tx) => {
      manifest.migrations = (await tx.execute<{ hash: string }>(APPLIED_MIGRATIONS)).rows.map(
        ({ hash }) => hash,
      );
      for (const table of await tablesOf(tx)) {
        if (!SHORT_LIVED_TABLES.has(table.name)) manifest.tables.push(await saveTable(tx, table, scratch));
      }
      for (const companyId of await companyIds(tx)) companies.push(await filesOf(tx, companyId));
    }, opening);

    for (const { name } of manifest.tables) {
      await add(tableEntry(name), createReadStream(path.join(scratch, name)), { compress: true });
    }
    for (const company of companies) {
      const { present, lost } = await takeInventory(store, company);
      for (const key of present) await add(FILES_FOLDER + key, await store.read(key), { compress: false });
      manifest.files += present.length;
      manifest.lostFiles = manifest.lostFiles.concat(lost);
    }
    await add(MANIFEST, Readable.from([JSON.stringify(manifest, null, 2)]), { compress: true });
  });
}
