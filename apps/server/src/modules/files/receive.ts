import { createHash } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { check } from '@factory-ops/domain/common/issues';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { MAX_FILE_BYTES, storedFileName } from '@factory-ops/domain/files/rules';
import { fileParts } from '@factory-ops/domain/files/schemas';
import type { MultipartFile } from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';

export interface Received {
  id: string | undefined;
  name: string;
  sizeBytes: number;
  digest: string;
}

/** Room for the boundaries and text parts around a file of the largest size. */
const ENVELOPE_BYTES = 65_536;

async function save(part: MultipartFile, target: string): Promise<Omit<Received, 'id'>> {
  const hash = createHash('sha256');
  const output = createWriteStream(target);
  await pipeline(
    part.file.on('data', (chunk: Buffer) => hash.update(chunk)),
    output,
  );
  // The parser ends a file at the limit as if it were whole.
  if (part.file.truncated) throw new Refusal('file_too_large', { field: 'file' });
  return { name: part.filename, sizeBytes: output.bytesWritten, digest: hash.digest('base64url') };
}

/** The disk's errors name their system call. Any other is the parser's, about a body that was cut or malformed. */
function asRefusal(error: unknown): unknown {
  return error instanceof Refusal || (error as NodeJS.ErrnoException).syscall
    ? error
    : new Refusal('unreadable');
}

/** Streams the request's one file to `target`. The text parts may come before or after it. */
export async function receiveFile(request: FastifyRequest, target: string): Promise<Received> {
  if (Number(request.headers['content-length']) > MAX_FILE_BYTES + ENVELOPE_BYTES)
    throw new Refusal('file_too_large', { field: 'file' });
  if (!request.isMultipart()) throw new Refusal('file_missing', { field: 'file' });

  // As the request's body, the text parts let a refusal echo the id.
  const texts: Record<string, unknown> = {};
  request.body = texts;
  let saved: Omit<Received, 'id'> | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') saved = await save(part, target);
      else texts[part.fieldname] = part.value;
    }
  } catch (error) {
    throw asRefusal(error);
  }

  const { value, problems } = check(fileParts, texts);
  if (problems) throw new Refusal('invalid', { fieldProblems: problems });
  if (!saved) throw new Refusal('file_missing', { field: 'file' });
  if (saved.sizeBytes === 0) throw new Refusal('file_empty', { field: 'file' });
  return { ...saved, id: value.id, name: storedFileName(value.name ?? saved.name ?? '') };
}
