import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import type { RealFactory } from './client';
import { until } from './processes';
import { unzip } from '../../support/archives';
import { formWith } from '../../support/files';

const WRITERS = 6;
const contentOf = (id: string) => `${id}\n`.repeat(1500);

/** Writers that, like the app, resend an entry until it is confirmed and never after. Every fifth is a file. */
export function startLoad(factory: RealFactory, servers = () => [factory.url]) {
  const load = { movements: [] as string[], files: [] as string[], retries: 0, surprises: [] as unknown[] };
  let state: 'writing' | 'draining' | 'abandoned' = 'writing';
  onTestFinished(() => void (state = 'abandoned'));

  async function deliver(path: string, body: object, turn: number) {
    while (state !== 'abandoned') {
      const urls = servers();
      const reply = await factory.send('POST', path, body, urls[turn++ % urls.length]).catch(() => undefined);
      if (reply?.status === 201) return;
      // A long drill outlives an access token.
      if (reply?.status === 401) Object.assign(factory, await renew());
      else if (reply && reply.status !== 503) load.surprises.push(reply);
      load.retries++;
      await sleep(50);
    }
  }
  const renew = () => factory.post('/auth/refresh', { refreshToken: factory.refreshToken }).catch(() => ({}));

  const writers = Array.from({ length: WRITERS }, async (_, writer) => {
    for (let turn = writer; state === 'writing'; turn++) {
      const id = randomUUID();
      const isFile = turn % 5 === 0;
      if (isFile) await deliver('/files', formWith(contentOf(id), 'log.txt', { id }), turn);
      else await deliver('/stock/movements', factory.receipt(id), turn);
      load[isFile ? 'files' : 'movements'].push(id);
    }
  });

  return Object.assign(load, {
    /** Waits until this many more movements have been confirmed. */
    advance(count: number) {
      const goal = load.movements.length + count;
      return until(() => load.movements.length >= goal);
    },
    async drain() {
      state = 'draining';
      await Promise.all(writers);
    },
    /** Every confirmed write is there, once, and nothing else is. */
    async verify() {
      expect(load.surprises).toEqual([]);
      const stored = await factory.all('/stock/movements');
      expect(stored.map(({ id }) => id).sort()).toEqual(load.movements.toSorted());
      expect((await factory.get('/stock')).items).toMatchObject([{ onHand: load.movements.length }]);
      for (const id of load.files) expect(String(await factory.get(`/files/${id}`))).toBe(contentOf(id));
      const exported = await unzip(await factory.get('/company/export?files=false'));
      expect(String(exported['files.csv']).trim().split('\n')).toHaveLength(load.files.length + 1);
      return `${load.movements.length} movements and ${load.files.length} files confirmed, 0 lost, 0 doubled`;
    },
  });
}
