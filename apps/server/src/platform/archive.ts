import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough, type Readable } from 'node:stream';

import ZipStream from 'zip-stream';

export interface ArchiveWriter {
  /** A folder that is removed when the archive ends. */
  scratch: string;
  add(name: string, content: Readable, options: { compress: boolean }): Promise<void>;
}

/** Streams a zip as `fill` adds to it. A failure breaks the stream, so a cut archive never looks whole. */
export function streamArchive(fill: (archive: ArchiveWriter) => Promise<void>): Readable {
  const zip = new ZipStream();
  const output = zip.pipe(new PassThrough());

  function add(name: string, content: Readable, { compress }: { compress: boolean }): Promise<void> {
    return new Promise<void>((resolve, reject) => {
      const abandon = (): void => reject(new Error('The archive’s reader has gone'));
      if (output.destroyed) return abandon();
      output.once('close', abandon);
      zip.entry(content, { name, store: !compress }, (error) => {
        output.off('close', abandon);
        if (error) reject(error);
        else resolve();
      });
    }).finally(() => content.destroy());
  }

  async function write(): Promise<void> {
    const scratch = await mkdtemp(path.join(tmpdir(), 'factory-ops-archive-'));
    await fill({ scratch, add }).finally(() => rm(scratch, { recursive: true }));
    zip.finalize();
  }

  write().catch((error: Error) => output.destroy(error));
  return output;
}
