import { accessSync, constants, mkdirSync } from 'node:fs';
import path from 'node:path';

import { accessSql } from './modules';
import type { Services } from './platform/context';
import { type Database, openPostgres } from './platform/database/database';
import { openEmbedded } from './platform/database/embedded';
import { migrate } from './platform/database/migrate';
import { deliveryFor } from './platform/delivery/delivery';
import { diskStore } from './platform/file-store/disk-store';
import type { FileStore } from './platform/file-store/file-store';
import { explain } from './platform/log';
import { badSetting, type Settings } from './platform/settings';
import { secretOf, signerFor } from './platform/signer';

/** Beside both `src/` and the built `dist/`. */
export const MIGRATIONS_FOLDER = path.join(import.meta.dirname, '../migrations');
export const WEB_ROOT = path.join(import.meta.dirname, '../../mobile/dist');

/** A step of the start that can fail only because of the named setting. */
export async function blaming<Result>(
  setting: string,
  step: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    throw badSetting(setting, explain(error));
  }
}

function prepareFolder({ DATA_DIR }: Settings): Promise<void> {
  return blaming('DATA_DIR', () => {
    mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
    accessSync(DATA_DIR, constants.W_OK);
  });
}

async function openDatabase({ DATA_DIR, DATABASE_URL, DATABASE_CONNECTIONS }: Settings): Promise<Database> {
  if (!DATABASE_URL) return openEmbedded(DATA_DIR);
  const database = openPostgres(DATABASE_URL, DATABASE_CONNECTIONS);
  await blaming('DATABASE_URL', () => database.pool.query('select'));
  return database;
}

async function openFileStore(settings: Settings): Promise<FileStore> {
  if (!settings.S3_URL) return diskStore(path.join(settings.DATA_DIR, 'files'));
  // The SDK is large, and most servers never need it.
  const store = (await import('./platform/file-store/s3-store')).s3Store(settings);
  await blaming('S3_URL, S3_BUCKET, S3_ACCESS_KEY or S3_SECRET_KEY', store.probe);
  return store;
}

/** Connects to what the settings name, and leaves the data as it is. */
export async function connectServices(settings: Settings): Promise<Services> {
  await prepareFolder(settings);
  return {
    settings,
    files: await openFileStore(settings),
    database: await openDatabase(settings),
    delivery: deliveryFor(settings),
    signer: signerFor(settings.SECRET_KEY ?? secretOf(settings.DATA_DIR)),
    clock: () => new Date(),
  };
}

/** Opens and migrates the data that the settings name. */
export async function openServices(settings: Settings): Promise<Services> {
  const services = await connectServices(settings);
  await migrate(services.database, MIGRATIONS_FOLDER, accessSql);
  return services;
}
