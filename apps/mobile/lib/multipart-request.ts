import type { LocalFile } from '@factory-ops/outbox/entry';

export interface MultipartRequest {
  url: string;
  headers: Record<string, string>;
  /** Sent as the part `file`, after the text parts. */
  file: LocalFile;
  texts: Record<string, string>;
  /** The share that has been sent, from 0 to 1. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

export interface TextReply {
  status: number;
  body: string;
}
