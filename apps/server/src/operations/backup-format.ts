import { pipeline, type Readable, Transform } from 'node:stream';
import { json } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

import { getTableName } from 'drizzle-orm';
import yauzl from 'yauzl';
import { z } from 'zod';

import { rateCounters, signInCodes } from '../modules/auth/tables';
import { explain } from '../platform/log';
import { StartError } from '../platform/start-error';

export const MANIFEST = 'manifest.json';
export const FILES_FOLDER = 'files/';
export const tableEntry = (table: string): string => `tables/${table}.jsonl`;

/** Their rows last minutes or hours, and are left out. */
export const SHORT_LIVED_TABLES = new Set<string>([rateCounters, signInCodes].map(getTableName));

const manifestSchema = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  /** The hashes of the migrations that made these tables. */
  migrations: z.array(z.string()),
  tables: z.array(z.object({ name: z.string(), columns: z.array(z.string()), rows: z.int() })),
  files: z.int(),
  /** Keys that rows name, and that the store did not hold. */
  lostFiles: z.array(z.string()),
});
export type Manifest = z.output<typeof manifestSchema>;

export interface Backup {
  manifest: Manifest;
  fileKeys: string[];
  read(name: string): Promise<Readable>;
  close(): void;
}

/** yauzl checks an entry's size, and leaves its checksum to the caller. */
function checksumOf(entry: yauzl.Entry): Transform {
  let sum = 0;
  return new Transform({
    transform(chunk: Buffer, _encoding, pass): void {
      sum = crc32(chunk, sum);
      pass(null, chunk);
    },
    flush: (done) =>
      done(sum === entry.crc32 ? null : new StartError('The backup is damaged: a checksum is wrong.')),
  });
}

async function open(file: string): Promise<Backup> {
  const zip = await yauzl.openPromise(file, { autoClose: false });
  const entries = new Map<string, yauzl.Entry>();
  for await (const entry of zip.eachEntry()) entries.set(entry.fileName, entry);

  async function read(name: string): Promise<Readable> {
    const entry = entries.get(name);
    if (!entry) throw new StartError(`The archive has no ${name}.`);
    // A failure reaches whoever reads the last stream.
    return pipeline(await zip.openReadStreamPromise(entry), checksumOf(entry), () => undefined);
  }

  const manifest = manifestSchema.safeParse(await json(await read(MANIFEST))).data;
  if (!manifest) throw new StartError('It is not a backup that this version of Factory Ops can read.');
  const fileKeys = [...entries.keys()]
    .filter((name) => name.startsWith(FILES_FOLDER) && !name.endsWith('/'))
    .map((name) => name.slice(FILES_FOLDER.length));
  if (fileKeys.length !== manifest.files) throw new StartError('Some of its files are missing.');
  return { manifest, fileKeys, read, close: () => zip.close() };
}

export function openBackup(file: string): Promise<Backup> {
  return open(file).catch((error: unknown) => {
    throw new StartError(`Cannot read the backup ${file}: ${explain(error)}`);
  });
}
