import { constants, createWriteStream, existsSync, mkdirSync } from 'node:fs';
import { access, open, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { FILE_RESERVE_BYTES, requireFreeSpace, syncFolder } from '../disk';
import { type FileStore, reportingOutages, type StoredObject } from './file-store';

function makeFolder(folder: string): void {
  if (mkdirSync(folder, { recursive: true, mode: 0o700 })) syncFolder(path.dirname(folder));
}

export function diskStore(root: string): FileStore {
  makeFolder(root);
  return reportingOutages({
    async write(key: string, bytes: Readable): Promise<void> {
      const target = path.join(root, key);
      const partial = `${target}.partial`;
      requireFreeSpace(root, FILE_RESERVE_BYTES);
      makeFolder(path.dirname(target));
      try {
        await pipeline(bytes, createWriteStream(partial, { flush: true }));
        await rename(partial, target);
        syncFolder(path.dirname(target));
      } finally {
        await rm(partial, { force: true });
      }
    },
    read: async (key) => (await open(path.join(root, key))).createReadStream(),
    remove: (key) => rm(path.join(root, key), { force: true }),
    async list(companyId: string): Promise<StoredObject[]> {
      const folder = path.join(root, companyId);
      const objects: StoredObject[] = [];
      for (const name of existsSync(folder) ? await readdir(folder) : []) {
        // An upload may be renamed or removed while the folder is read.
        const facts = await stat(path.join(folder, name)).catch((error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') throw error;
        });
        if (facts)
          objects.push({ key: `${companyId}/${name}`, sizeBytes: facts.size, writtenAt: facts.mtime });
      }
      return objects;
    },
    probe: () => access(root, constants.W_OK),
  });
}
