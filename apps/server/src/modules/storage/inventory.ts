import { eq } from 'drizzle-orm';

import type { Services } from '../../platform/context';
import type { Transaction } from '../../platform/database/database';
import type { FileStore, StoredObject } from '../../platform/file-store/file-store';
import { companies } from '../company/tables';
import type { FileRow } from '../files/links';
import { storeKeysOf } from '../files/store-keys';
import { files } from '../files/tables';

export interface CompanyFiles {
  companyId: string;
  rows: Pick<FileRow, 'id' | 'name' | 'storeKey' | 'mime' | 'sizeBytes'>[];
}

export async function companyIds(tx: Transaction): Promise<string[]> {
  return (await tx.select({ id: companies.id }).from(companies)).map(({ id }) => id);
}

export async function filesOf(tx: Transaction, companyId: string): Promise<CompanyFiles> {
  const { id, name, storeKey, mime, sizeBytes } = files;
  const rows = await tx
    .select({ id, name, storeKey, mime, sizeBytes })
    .from(files)
    .where(eq(files.companyId, companyId));
  return { companyId, rows };
}

/** Each company's file rows, in a short transaction apiece. */
export async function* filesByCompany({ database }: Services): AsyncGenerator<CompanyFiles> {
  for (const companyId of await database.transaction(companyIds)) {
    yield await database.transaction((tx) => filesOf(tx, companyId));
  }
}

export interface Inventory {
  present: string[];
  /** Absent, or not of the size that was stored. */
  lost: string[];
  /** In the store, and named by no row. */
  strays: StoredObject[];
}

/** Sets a company's file rows against the keys in the store. */
export async function takeInventory(store: FileStore, { companyId, rows }: CompanyFiles): Promise<Inventory> {
  const stored = new Map((await store.list(companyId)).map((object) => [object.key, object]));
  const inventory: Inventory = { present: [], lost: [], strays: [] };
  for (const row of rows) {
    for (const key of storeKeysOf(row)) {
      const object = stored.get(key);
      const isWhole = object && (key !== row.storeKey || object.sizeBytes === row.sizeBytes);
      inventory[isWhole ? 'present' : 'lost'].push(key);
      stored.delete(key);
    }
  }
  return { ...inventory, strays: [...stored.values()] };
}
