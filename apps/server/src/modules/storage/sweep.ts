import { subDays } from 'date-fns';
import { and, eq, lt, notExists } from 'drizzle-orm';

import { filesByCompany, takeInventory } from './inventory';
import { discardedFiles } from './tables';
import type { Services } from '../../platform/context';
import { storeKeysOf } from '../files/store-keys';
import { fileLinks, files } from '../files/tables';

/** A phone may send its photos, and then stay offline for a month before it sends their record. */
const UNATTACHED_DAYS = 45;
/** A backup that is under way may still need the bytes of a row that was deleted after it began. */
const DISCARDED_DAYS = 1;

async function removeDiscarded({ database, files: store, clock }: Services): Promise<void> {
  const isDue = lt(discardedFiles.discardedAt, subDays(clock(), DISCARDED_DAYS).toISOString());
  for (const file of await database.transaction((tx) => tx.select().from(discardedFiles).where(isDue))) {
    for (const key of storeKeysOf(file)) await store.remove(key);
    await database.transaction((tx) =>
      tx.delete(discardedFiles).where(eq(discardedFiles.storeKey, file.storeKey)),
    );
  }
}

/** What a crash left in mid-upload. Only known companies are looked at, so a wrong database cannot empty the store. */
async function removeStrays(services: Services, before: Date): Promise<void> {
  for await (const company of filesByCompany(services)) {
    const { strays } = await takeInventory(services.files, company);
    const waiting = await services.database.transaction((tx) => tx.select().from(discardedFiles));
    const spared = new Set(waiting.flatMap(storeKeysOf));
    for (const { key, writtenAt } of strays) {
      if (writtenAt < before && !spared.has(key)) await services.files.remove(key);
    }
  }
}

export async function sweepFiles(services: Services): Promise<void> {
  const before = subDays(services.clock(), UNATTACHED_DAYS);
  await removeDiscarded(services);
  await removeStrays(services, before);
  await services.database.transaction((tx) => {
    const links = tx
      .select()
      .from(fileLinks)
      .where(and(eq(fileLinks.companyId, files.companyId), eq(fileLinks.fileId, files.id)));
    return tx.delete(files).where(and(lt(files.uploadedAt, before.toISOString()), notExists(links)));
  });
}
