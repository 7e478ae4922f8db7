import { type Entry, ENTRY_VERSION } from './entry';
import type { Ports } from './ports';

export const KEY_PREFIX = 'outbox:';

function parse<Note>(stored: string): Entry<Note> | undefined {
  try {
    const entry = JSON.parse(stored) as Entry<Note>;
    return entry.version === ENTRY_VERSION ? entry : undefined;
  } catch {
    return undefined;
  }
}

/**
 * The stored queue and its copy in memory. Each entry has a key of its own, so no write can harm another
 * entry, and the copy changes only after the device's write has succeeded.
 */
export class EntryStore<Note> {
  /** Undefined stands for an entry that this release cannot read. */
  private readonly byId = new Map<string, Entry<Note> | undefined>();

  constructor(
    private readonly ports: Pick<Ports, 'storage' | 'files' | 'exclusively'>,
    private readonly onChange: () => void,
  ) {}

  /** In order, without the entries that a correction hides. */
  get entries(): Entry<Note>[] {
    const readable = [...this.byId.values()].filter((entry) => entry !== undefined);
    const replaced = new Set(readable.map((entry) => entry.replaces));
    return readable
      .filter((entry) => !replaced.has(entry.id))
      .sort((one, other) => one.position - other.position);
  }

  get unreadableCount(): number {
    return [...this.byId.values()].filter((entry) => entry === undefined).length;
  }

  has(id: string): boolean {
    return this.byId.has(id);
  }

  /** Everything below must run inside this. */
  transaction<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.ports.exclusively('outbox-entries', work).finally(this.onChange);
  }

  /** Picks up what another tab added or removed. */
  async catchUp(): Promise<void> {
    const keys = await this.ports.storage.getAllKeys();
    const ids = new Set(
      keys.filter((key) => key.startsWith(KEY_PREFIX)).map((key) => key.slice(KEY_PREFIX.length)),
    );
    for (const id of this.byId.keys()) if (!ids.has(id)) this.byId.delete(id);
    for (const id of ids) if (!this.byId.has(id)) await this.read(id);
  }

  async read(id: string): Promise<Entry<Note> | undefined> {
    const stored = await this.ports.storage.getItem(KEY_PREFIX + id);
    if (stored === null) this.byId.delete(id);
    // An unchanged entry keeps its identity, so that its row is not drawn again.
    else if (stored !== JSON.stringify(this.byId.get(id))) this.byId.set(id, parse(stored));
    return this.byId.get(id);
  }

  async write(entry: Entry<Note>): Promise<void> {
    await this.ports.storage.setItem(KEY_PREFIX + entry.id, JSON.stringify(entry));
    this.byId.set(entry.id, entry);
  }

  /** Files go first: after a kill in between, the entry is still there to finish the job. */
  async remove(entry: Entry<Note>): Promise<void> {
    if (entry.files.length > 0) await this.ports.files.release(entry.id);
    await this.ports.storage.removeItem(KEY_PREFIX + entry.id);
    this.byId.delete(entry.id);
  }

  /** Oldest first, or a kill in between would bring back an entry that has been corrected. */
  async removeWithReplaced(entry: Entry<Note>): Promise<void> {
    const replaced = entry.replaces === undefined ? undefined : await this.read(entry.replaces);
    if (replaced) await this.removeWithReplaced(replaced);
    await this.remove(entry);
  }
}
