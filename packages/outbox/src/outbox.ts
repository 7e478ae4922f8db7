import {
  type Account,
  canDiscard,
  canFix,
  type Entry,
  ENTRY_VERSION,
  hasUnsentFiles,
  isSameAccount,
  type LocalFile,
  type QueuedFile,
} from './entry';
import { EntryStore } from './entry-store';
import { Lane, type Step } from './lane';
import type { Ports } from './ports';
import { type Verdict, verdictOn } from './verdict';

export interface NewEntry<Note> extends Pick<
  Entry<Note>,
  'id' | 'author' | 'path' | 'body' | 'note' | 'replaces'
> {
  files: LocalFile[];
}

export interface QueueView<Note> {
  /** Of every author on this device, in order. */
  entries: Entry<Note>[];
  /** Entries whose last attempt to send a file failed. */
  failedIds: string[];
  /** Entries that are damaged or of another version. */
  unreadableCount: number;
  /** Until a read succeeds, `entries` may be incomplete. */
  reading: 'underway' | 'failed' | 'done';
}

export interface Listeners<Note> {
  onChange(view: QueueView<Note>): void;
  /** Comes before the entry leaves the view. After a failed removal it comes again. */
  onApplied(entry: Entry<Note>, answer: unknown): void;
}

/** The entry to correct has been corrected or discarded already, in another tab. */
export class AlreadyCorrected extends Error {}

/** Writes that wait on the device until the server has answered them. Records go in order; files go beside them. */
export class Outbox<Note> {
  private readonly store: EntryStore<Note>;
  private readonly recordLane: Lane;
  private readonly fileLane: Lane;
  private readonly fileFailures = new Map<string, number>();
  private account?: Account;
  private reading: QueueView<Note>['reading'] = 'underway';

  constructor(
    private readonly ports: Ports,
    private readonly listeners: Listeners<Note>,
  ) {
    this.store = new EntryStore(ports, () => listeners.onChange(this.view));
    this.recordLane = new Lane(ports.clock, () =>
      ports.exclusively('outbox-records', () => this.sendNextRecord()),
    );
    this.fileLane = new Lane(ports.clock, () => ports.exclusively('outbox-files', () => this.sendNextFile()));
  }

  get view(): QueueView<Note> {
    const { entries, unreadableCount } = this.store;
    return { entries, unreadableCount, failedIds: [...this.fileFailures.keys()], reading: this.reading };
  }

  /** Reads the queue and sends this account's entries. With none, it sends nothing. */
  sendAs(account: Account | undefined): void {
    this.account = account;
    this.wake();
  }

  /** Tries again now: the connection is back, or someone pressed Retry. */
  wake(): void {
    this.fileFailures.clear();
    this.recordLane.wake();
    this.fileLane.wake();
  }

  /** Another tab changed this entry. */
  async reread(id: string): Promise<void> {
    await this.store.transaction(() => this.store.read(id));
    this.recordLane.nudge();
    this.fileLane.nudge();
  }

  /** Resolves once the entry and its files are on the device. The same id again changes nothing. */
  async add({ files, ...fields }: NewEntry<Note>): Promise<void> {
    await this.store.transaction(async () => {
      await this.store.catchUp();
      if (fields.replaces) await this.store.read(fields.replaces);
      if (this.store.has(fields.id)) return;
      const { entries } = this.store;
      if (fields.replaces && !entries.some((entry) => entry.id === fields.replaces && canFix(entry))) {
        throw new AlreadyCorrected();
      }
      const request = fields.path + JSON.stringify(fields.body);
      const entry: Entry<Note> = {
        ...fields,
        version: ENTRY_VERSION,
        position: (entries.at(-1)?.position ?? 0) + 1,
        savedAt: this.ports.clock.now().toISOString(),
        files: files.map(({ uri: _uri, ...file }) => ({ ...file, sent: false })),
        after: entries.map(({ id }) => id).filter((id) => request.includes(id)),
      };
      try {
        for (const file of files) await this.ports.files.keep(entry.id, file);
        await this.store.write(entry);
      } catch (error) {
        await this.ports.files.release(entry.id);
        throw error;
      }
    });
    this.recordLane.wake();
    this.fileLane.wake();
  }

  /** Sends a refused entry again under the same id, which is always safe. */
  async retry(id: string): Promise<void> {
    await this.change(id, (entry) => this.store.write({ ...entry, refusal: undefined }));
    this.wake();
  }

  /** Does nothing to an entry that may be on the server. */
  async discard(id: string): Promise<void> {
    await this.change(id, async (entry) => {
      if (canDiscard(entry)) await this.store.removeWithReplaced(entry);
    });
    this.recordLane.nudge();
  }

  /** Takes back a refused entry whose form is still open. The entry that it was to correct shows again. */
  async withdraw(id: string): Promise<void> {
    await this.change(id, async (entry) => {
      if (entry.refusal) await this.store.remove(entry);
    });
  }

  /** Works on the entry as it is stored now, unless it has left the queue. */
  private change(id: string, work: (entry: Entry<Note>) => Promise<void>): Promise<void> {
    return this.store.transaction(async () => {
      const entry = await this.store.read(id);
      if (entry) await work(entry);
    });
  }

  /** The account's entries that have no answer yet. */
  private waiting(): Promise<Entry<Note>[]> {
    return this.store.transaction(async () => {
      try {
        await this.store.catchUp();
        this.reading = 'done';
      } catch (error) {
        if (this.reading !== 'done') this.reading = 'failed';
        throw error;
      }
      return this.store.entries.filter(
        (entry) => !entry.refusal && isSameAccount(entry.author, this.account),
      );
    });
  }

  private async sendNextRecord(): Promise<Step> {
    const entry = (await this.waiting()).find(
      (waiting) => !hasUnsentFiles(waiting) && !waiting.after.some((id) => this.store.has(id)),
    );
    if (!entry) return 'idle';
    const verdict = verdictOn(
      entry.id,
      await this.ports.transport.sendRecord(entry.author, entry.path, entry.body),
    );
    return this.settle(entry.id, verdict, (current, answer) => {
      this.listeners.onApplied(current, answer);
      return this.store.removeWithReplaced(current);
    });
  }

  private async sendNextFile(): Promise<Step> {
    const failuresOf = ({ id }: Entry): number => this.fileFailures.get(id) ?? 0;
    // One photo that never gets through must not hold back the photos of other entries.
    const [entry] = (await this.waiting())
      .filter(hasUnsentFiles)
      .sort((one, other) => failuresOf(one) - failuresOf(other));
    const file = entry?.files.find(({ sent }) => !sent);
    if (!entry || !file) return 'idle';

    const verdict = await this.sendFile(entry, file).catch((): Verdict => ({ outcome: 'unknown' }));
    if (verdict.outcome === 'unknown') this.fileFailures.set(entry.id, failuresOf(entry) + 1);
    else this.fileFailures.delete(entry.id);
    this.listeners.onChange(this.view);
    const step = await this.settle(entry.id, verdict, (current) =>
      this.store.write({
        ...current,
        files: current.files.map((each) => (each.id === file.id ? { ...each, sent: true } : each)),
      }),
    );
    if (step === 'progressed') this.recordLane.nudge();
    return step;
  }

  private async sendFile(entry: Entry, { sent: _sent, ...file }: QueuedFile): Promise<Verdict> {
    const uri = await this.ports.files.locate(entry.id, file.id);
    if (uri === undefined) return { outcome: 'refused', reason: { code: 'file_lost' } };
    return verdictOn(file.id, await this.ports.transport.sendFile(entry.author, { ...file, uri }));
  }

  private async settle(
    id: string,
    verdict: Verdict,
    onApplied: (entry: Entry<Note>, answer: unknown) => Promise<void>,
  ): Promise<Step> {
    if (verdict.outcome === 'unknown') return 'failed';
    await this.change(id, (entry) =>
      verdict.outcome === 'applied'
        ? onApplied(entry, verdict.answer)
        : this.store.write({ ...entry, refusal: verdict.reason }),
    );
    return 'progressed';
  }
}
