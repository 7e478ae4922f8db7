import type { LocalFile } from '@factory-ops/outbox/entry';

import { postMultipart } from './multipart';

/** A large file on a weak signal takes many minutes, so only standing still counts as a time-out. */
const STALL_MS = 60_000;

export interface FileSending {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  /** Further text parts. The file's `id` and `name` are always sent. */
  texts?: Record<string, string>;
  /** The share that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // A proxy's or a Wi-Fi login's page.
    return undefined;
  }
}

/** Posts a file as multipart. Gives the reply whatever its status, and rejects on a stall or a lost connection. */
export async function sendFile({
  file,
  texts,
  onProgress,
  ...target
}: FileSending): Promise<{ status: number; body: unknown }> {
  const stall = new AbortController();
  const startWatch = () => setTimeout(() => stall.abort(), STALL_MS);
  let watch = startWatch();
  try {
    const { status, body } = await postMultipart({
      ...target,
      file,
      texts: { id: file.id, name: file.name, ...texts },
      signal: stall.signal,
      onProgress(share) {
        clearTimeout(watch);
        watch = startWatch();
        onProgress?.(share);
      },
    });
    return { status, body: parsed(body) };
  } finally {
    clearTimeout(watch);
  }
}
