import fs from 'node:fs';

import { Outage } from './outage';

export const MEGABYTE = 1_048_576;
/** Files stop first, which leaves room for records. */
export const FILE_RESERVE_BYTES = 128 * MEGABYTE;
export const DATABASE_RESERVE_BYTES = 64 * MEGABYTE;

export function requireFreeSpace(folder: string, bytes: number): void {
  const { bavail, bsize } = fs.statfsSync(folder);
  if (bavail * bsize < bytes) throw new Outage('disk_full');
}

export function isDiskFull(error: unknown): boolean {
  return ['ENOSPC', 'EDQUOT'].includes((error as NodeJS.ErrnoException).code ?? '');
}

/** Makes a new or renamed entry of the folder last. Windows cannot open a folder, and journals them itself. */
export function syncFolder(path: string): void {
  if (process.platform === 'win32') return;
  const descriptor = fs.openSync(path, 'r');
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}
