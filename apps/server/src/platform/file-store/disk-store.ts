import { createWriteStream } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { syncFolder } from '../database/durable-fs';
import type { FileStore } from './file-store';

export function diskStore(root: string): FileStore {
  return {
    async write(key: string, bytes: Readable): Promise<void> {
      const target = path.join(root, key);
      const partial = `${target}.partial`;
      if (await mkdir(path.dirname(target), { recursive: true, mode: 0o700 })) syncFolder(root);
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
  };
}
