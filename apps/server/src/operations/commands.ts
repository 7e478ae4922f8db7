import { createWriteStream, existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { embeddedFolder, FolderInUse } from '../platform/database/embedded';
import { syncFolder } from '../platform/disk';
import { explain } from '../platform/log';
import { badSetting, type Settings } from '../platform/settings';
import { StartError } from '../platform/start-error';
import { connectServices } from '../server';
import { type Manifest, openBackup } from './backup-format';
import { askRunningServer, type Task, TASKS } from './control';
import { restore } from './restore';

/** Runs a task here, or in the server that holds the embedded database. */
async function runTask<Result>(
  settings: Settings,
  task: Task,
  take: (output: Readable) => Promise<Result>,
): Promise<Result> {
  const { DATA_DIR, DATABASE_URL } = settings;
  if (!DATABASE_URL && !existsSync(embeddedFolder(DATA_DIR)))
    throw badSetting('DATA_DIR', `${DATA_DIR} holds no database`);
  const services = await connectServices(settings).catch((error: unknown) => {
    if (!(error instanceof FolderInUse)) throw error;
  });
  try {
    return await take(await (services ? TASKS[task](services) : askRunningServer(DATA_DIR, task)));
  } catch (error) {
    throw new StartError(
      `The ${task} failed: ${explain(error)}${services ? '' : '. The running server’s log may say more.'}`,
    );
  } finally {
    await services?.database.close();
  }
}

function summaryOf({ tables, files, takenAt }: Manifest): string {
  return `${tables.reduce((sum, { rows }) => sum + rows, 0)} records and ${files} stored files, as of ${takenAt}`;
}

export async function backUpTo(settings: Settings, file: string): Promise<void> {
  if (existsSync(file)) throw new StartError(`${file} exists already. Choose a new name.`);
  const partial = `${file}.partial`;
  try {
    await runTask(settings, 'backup', (archive) =>
      pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true })),
    );
    await rename(partial, file);
    syncFolder(path.dirname(file));
  } finally {
    await rm(partial, { force: true });
  }
  const { manifest, close } = await openBackup(file);
  close();
  console.log(`Saved ${summaryOf(manifest)}, in ${file}`);
  if (manifest.lostFiles.length > 0) {
    throw new StartError(
      `These files were missing from the store, and are not in the backup:\n${manifest.lostFiles.join('\n')}`,
    );
  }
}

export async function restoreFrom(settings: Settings, file: string): Promise<void> {
  const backup = await openBackup(file);
  const services = await connectServices(settings);
  try {
    await restore(services, backup);
  } catch (error) {
    throw new StartError(`Nothing was restored. ${explain(error)}`);
  } finally {
    backup.close();
    await services.database.close();
  }
  console.log(`Restored ${summaryOf(backup.manifest)}`);
}

export async function checkData(settings: Settings): Promise<void> {
  const faults = (await runTask(settings, 'check', json)) as string[];
  if (faults.length > 0) throw new StartError(faults.join('\n'));
  console.log('Every stock level equals its ledger, and every file is in the store.');
}
