import type { World } from './world';
import type { Author } from '../src/entry';
import { KEY_PREFIX } from '../src/entry-store';
import { processLocks } from '../src/locks';
import { Outbox } from '../src/outbox';
import type { Ports } from '../src/ports';

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8DwHwAFBQIAX8jx0gAAAABJRU5ErkJggg==',
  'base64',
);

export interface User {
  author: Author;
  memberId: string;
  tokens: { accessToken: string; refreshToken: string };
}

/** A phone, or a browser with two tabs. Its disk outlives a kill; nothing else does. */
export class Device {
  readonly disk = new Map<string, string>();
  readonly photos = new Map<string, Set<string>>();
  tabs: Outbox<string>[] = [];
  diskFull = false;
  private life = 0;

  constructor(
    private readonly world: World,
    private readonly send: (request: object) => Promise<{ status: number; body }>,
    public user: User,
    private readonly tabCount: number,
    private readonly tamper: (ports: Ports) => Ports,
  ) {
    this.restart();
  }

  signIn(user: User) {
    this.user = user;
    for (const tab of this.tabs) tab.sendAs(user.author);
  }

  restart() {
    this.life++;
    const exclusively = processLocks();
    this.tabs = Array.from(
      { length: this.tabCount },
      (_, tab) =>
        new Outbox(this.tamper({ ...this.portsOf(tab), exclusively }), { onChange() {}, onApplied() {} }),
    );
    this.signIn(this.user);
  }

  private portsOf(tab: number): Omit<Ports, 'exclusively'> {
    const { world, life } = this;
    const isAlive = () => this.life === life;
    const survives = () => {
      if (isAlive() && world.happens('kill', 0.004)) this.restart();
      return isAlive();
    };
    /** Every await of the outbox ends here. A kill comes before or after the effect, and the await never returns. */
    const awaited = <Result>(effect: () => Result | Promise<Result>) =>
      new Promise<Result>((resolve, reject) => {
        world.after(world.below(20), () => {
          if (!survives()) return;
          (async () => effect())().then(
            (result) => survives() && resolve(result),
            (error) => survives() && reject(error),
          );
        });
      });
    const read = <Result>(effect: () => Result) =>
      awaited(() => {
        if (world.happens('failed read', 0.02)) throw new Error('The read failed');
        return effect();
      });
    const write = (effect: () => unknown) =>
      awaited(() => {
        if (this.diskFull && world.happens('full disk', 1)) throw new Error('The disk is full');
        effect();
      });
    const tellOtherTabs = (key: string) =>
      this.tabs.forEach((other, index) => {
        if (index !== tab)
          world.after(world.below(50), () => void other.reread(key.slice(KEY_PREFIX.length)).catch(() => {}));
      });

    const post = async (author: Author, url: string, payload: object) => {
      const { user } = this;
      if (user.author.userId !== author.userId) throw new Error('Someone else is signed in');
      const headers = {
        authorization: `Bearer ${user.tokens.accessToken}`,
        'x-company-id': author.companyId,
      };
      const reply = await this.send({ url, payload, headers });
      if (reply.status === 401 && isAlive()) {
        world.happens('expired token', 1);
        const renewed = await this.send({
          url: '/auth/refresh',
          payload: { refreshToken: user.tokens.refreshToken },
        });
        // The refresh token is not rotated here, so that a late duplicate cannot end the sign-in.
        if (renewed.body?.accessToken) user.tokens.accessToken = renewed.body.accessToken;
      }
      return reply;
    };

    return {
      storage: {
        getAllKeys: () => read(() => [...this.disk.keys()]),
        getItem: (key) => read(() => this.disk.get(key) ?? null),
        setItem: (key, value) => write(() => (this.disk.set(key, value), tellOtherTabs(key))),
        removeItem: (key) => awaited(() => (this.disk.delete(key), tellOtherTabs(key))),
      },
      files: {
        keep: (holder, { id }) =>
          write(() => this.photos.set(holder, new Set(this.photos.get(holder)).add(id))),
        locate: (holder, id) => read(() => (this.photos.get(holder)?.has(id) ? id : undefined)),
        release: (holder) => awaited(() => void this.photos.delete(holder)),
      },
      transport: {
        sendRecord: (author, path, body) => awaited(() => post(author, path, body)),
        sendFile: (author, file) => {
          const form = new FormData();
          form.append('id', file.id);
          form.append('file', new Blob([PIXEL], { type: file.mime }), file.name);
          return awaited(() => post(author, '/files', form));
        },
      },
      clock: {
        now: () => new Date(world.now),
        random: world.random,
        schedule: (work, delayMs) => world.after(delayMs, () => isAlive() && work()),
      },
    };
  }
}
