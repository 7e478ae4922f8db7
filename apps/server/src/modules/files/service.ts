import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Refusal } from '@factory-ops/domain/common/refusal';
import { isPhoto } from '@factory-ops/domain/files/rules';
import type { StoredFile } from '@factory-ops/domain/files/schemas';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { sniffType } from './file-type';
import type { FileRow } from './links';
import { cleanPhoto } from './photos';
import { type Received, receiveFile } from './receive';
import { storeKeysOf, thumbnailKeyOf } from './store-keys';
import { files } from './tables';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/database/records';
import type { FileStore } from '../../platform/file-store/file-store';
import { applyOnce, inScope } from '../../platform/http/routes';
import { requireQuota } from '../storage/quota';

type Stored = Pick<FileRow, 'storeKey' | 'name' | 'mime' | 'sizeBytes'>;

export async function getFile({ tx }: MemberContext, id: string): Promise<FileRow> {
  return found(await tx.select().from(files).where(eq(files.id, id)));
}

async function putInStore(
  store: FileStore,
  storeKey: string,
  source: string,
  { name, sizeBytes }: Received,
): Promise<Stored> {
  const mime = await sniffType(source, name);
  if (!isPhoto(mime)) {
    await store.write(storeKey, createReadStream(source));
    return { storeKey, name, mime, sizeBytes };
  }
  const cleaned = { photo: `${source}-photo`, thumbnail: `${source}-thumbnail` };
  const cleanedSize = await cleanPhoto(source, cleaned);
  await store.write(storeKey, createReadStream(cleaned.photo));
  await store.write(thumbnailKeyOf(storeKey), createReadStream(cleaned.thumbnail));
  return { storeKey, name, mime, sizeBytes: cleanedSize };
}

/** The row is written last, so a file that can be named always has its bytes. */
async function record(request: FastifyRequest, received: Received, stored: Stored): Promise<FileRow> {
  const id = received.id ?? randomUUID();
  const discard = () =>
    Promise.all(storeKeysOf(stored).map((key) => request.server.services.files.remove(key)));
  try {
    const file = await applyOnce(request, 'files.upload', {
      id,
      content: [received.digest, received.name],
      apply: ({ tx, memberId, now }) =>
        tx.insert(files).values({ ...stored, id, uploadedBy: memberId, uploadedAt: now.toISOString() }),
      answer: (context) => getFile(context, id),
    });
    // A retry is answered with the first attempt's file.
    if (file.storeKey !== stored.storeKey) await discard();
    return file;
  } catch (error) {
    // After any other error the row may have been committed, so its bytes stay.
    if (error instanceof Refusal) await discard();
    throw error;
  }
}

/** No transaction is open while bytes travel: the embedded database runs one at a time. */
export async function acceptFile(request: FastifyRequest): Promise<StoredFile> {
  const scratch = await mkdtemp(path.join(tmpdir(), 'factory-ops-upload-'));
  try {
    const source = path.join(scratch, 'file');
    const received = await receiveFile(request, source);
    const companyId = await inScope(request, 'files.upload', (context) =>
      requireQuota(context, received).then(() => context.companyId),
    );
    const stored = await putInStore(
      request.server.services.files,
      `${companyId}/${randomUUID()}`,
      source,
      received,
    );
    const { id, name, mime, sizeBytes } = await record(request, received, stored);
    return { id, path: id, name, mime, sizeBytes };
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
