/** Entries of another version were written by another release of the app. They are kept, and never sent. */
export const ENTRY_VERSION = 1;

/** A file on this device. Its id is also its path on the server, so a body can name it before it is sent. */
export interface LocalFile {
  id: string;
  uri: string;
  name: string;
  mime: string;
  sizeBytes: number;
}

export interface QueuedFile extends Omit<LocalFile, 'uri'> {
  sent: boolean;
}

export interface Account {
  server: string;
  userId: string;
}

export interface Author extends Account {
  companyId: string;
}

/** The server's error body. */
export interface Reason {
  code: string;
  message?: string;
}

export interface Entry<Note = unknown> {
  version: typeof ENTRY_VERSION;
  /** The write's id, which is also in the body. */
  id: string;
  /** The place in the queue. A device's clock can be set back, so time would not do. */
  position: number;
  savedAt: string;
  author: Author;
  path: string;
  body: object;
  files: QueuedFile[];
  /** Earlier entries whose records this one names. It waits until they have left the queue. */
  after: string[];
  /** The refused entry that this one corrects. That one is hidden, and leaves the queue with this one. */
  replaces?: string;
  refusal?: Reason;
  /** What the app needs to show the entry. The outbox only stores it. */
  note: Note;
}

export function isSameAccount(one: Account, other: Account | undefined): boolean {
  return one.server === other?.server && one.userId === other.userId;
}

export function hasUnsentFiles(entry: Entry): boolean {
  return entry.files.some((file) => !file.sent);
}

/** A replay is answered under today's permissions, so these can also answer a write that was applied. */
const INCONCLUSIVE_CODES = ['not_a_member', 'forbidden', 'id_reused'];

/** Whether the entry is known not to have been applied, so that sending it under a new id cannot double it. */
export function canFix(entry: Entry): boolean {
  return entry.refusal !== undefined && !INCONCLUSIVE_CODES.includes(entry.refusal.code);
}

/** A record is sent after its files. From then on it may be on the server, so only an answer can end it. */
export function canDiscard(entry: Entry): boolean {
  return entry.refusal !== undefined || hasUnsentFiles(entry);
}
