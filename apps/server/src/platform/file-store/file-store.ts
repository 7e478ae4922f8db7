import type { Readable } from 'node:stream';

import { isDiskFull } from '../disk';
import { Outage } from '../outage';

export interface StoredObject {
  key: string;
  sizeBytes: number;
  writtenAt: Date;
}

/** A key is `<company id>/<name>`. */
export interface FileStore {
  /** Resolves once the bytes are safe. A failed write leaves nothing under the key. */
  write(key: string, bytes: Readable): Promise<void>;
  read(key: string): Promise<Readable>;
  remove(key: string): Promise<void>;
  list(companyId: string): Promise<StoredObject[]>;
  /** Throws unless the store can be reached. */
  probe(): Promise<void>;
}

function fail(error: unknown): never {
  if (error instanceof Outage) throw error;
  throw new Outage(isDiskFull(error) ? 'disk_full' : 'files_unavailable', error);
}

export function reportingOutages(store: FileStore): FileStore {
  return {
    write: (key, bytes) =>
      store
        .write(key, bytes)
        .catch(fail)
        .finally(() => bytes.destroy()),
    read: (key) => store.read(key).catch(fail),
    remove: (key) => store.remove(key).catch(fail),
    list: (companyId) => store.list(companyId).catch(fail),
    probe: () => store.probe().catch(fail),
  };
}
