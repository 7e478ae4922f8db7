import type { Readable } from 'node:stream';

export interface FileStore {
  /** Resolves once the bytes are safe. A failed write leaves nothing under the key. */
  write(key: string, bytes: Readable): Promise<void>;
  read(key: string): Promise<Readable>;
  remove(key: string): Promise<void>;
}
