import type { Author, LocalFile } from './entry';

/** The part of AsyncStorage that the queue uses. */
export interface KeyValueStore {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Lasting copies of files, grouped by the entry or draft that holds them. */
export interface FileKeeper {
  keep(holder: string, file: LocalFile): Promise<void>;
  /** The copy's address, or undefined if it is gone. */
  locate(holder: string, fileId: string): Promise<string | undefined>;
  release(holder: string): Promise<void>;
}

export interface Reply {
  status: number;
  /** The parsed JSON, if it was JSON. */
  body: unknown;
}

/** Sends as the author or not at all. It renews tokens, and rejects on a time-out or a lost connection. */
export interface Transport {
  sendRecord(author: Author, path: string, body: object): Promise<Reply>;
  sendFile(author: Author, file: LocalFile): Promise<Reply>;
}

export interface Clock {
  now(): Date;
  /** Gives the function that cancels it. */
  schedule(work: () => void, delayMs: number): () => void;
  /** From 0 up to 1. */
  random(): number;
}

/** Runs `work` while no other holder of the name does, in any tab. */
export type Exclusively = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

export interface Ports {
  storage: KeyValueStore;
  files: FileKeeper;
  transport: Transport;
  clock: Clock;
  exclusively: Exclusively;
}
