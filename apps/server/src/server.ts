import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { accessSql } from './modules';
import { consoleDelivery } from './platform/code-delivery';
import type { Services } from './platform/context';
import { openPostgres } from './platform/database/database';
import { openEmbedded } from './platform/database/embedded';
import { migrate } from './platform/database/migrate';
import { diskStore } from './platform/file-store/disk-store';
import type { Settings } from './platform/settings';
import { secretOf, signerFor } from './platform/signer';

/** Beside both `src/` and the built `dist/`. */
export const MIGRATIONS_FOLDER = path.join(import.meta.dirname, '../migrations');

/** Opens and migrates the data that the settings name. */
export async function openServices(settings: Settings): Promise<Services> {
  mkdirSync(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const database = settings.DATABASE_URL
    ? openPostgres(settings.DATABASE_URL)
    : await openEmbedded(settings.DATA_DIR);
  await migrate(database, MIGRATIONS_FOLDER, accessSql);
  return {
    database,
    files: diskStore(path.join(settings.DATA_DIR, 'files')),
    codes: consoleDelivery,
    signer: signerFor(settings.SECRET_KEY ?? secretOf(settings.DATA_DIR)),
    clock: () => new Date(),
  };
}
