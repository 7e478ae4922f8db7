import { setImmediate as settled } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { backOffMs, LONGEST_DELAY_MS } from './lane';
import { processLocks } from './locks';
import { AlreadyCorrected, Outbox } from './outbox';
import { verdictOn } from './verdict';

const author = { server: 'server', userId: 'storekeeper', companyId: 'paints' };
const photo = (id: string) => ({ id, uri: 'picked', name: 'photo.jpg', mime: 'image/jpeg', sizeBytes: 1 });

/** An outbox whose requests stay open until the test answers them. */
function setUp(disk = new Map<string, string>()) {
  const open = new Map<string, (reply: object) => void>();
  const kept = new Set<string>();
  const request = (id: string) => new Promise((resolve) => open.set(id, resolve));
  const storage = {
    getAllKeys: async () => [...disk.keys()],
    getItem: async (key) => disk.get(key) ?? null,
    setItem: async (key, value) => void disk.set(key, value),
    removeItem: async (key) => void disk.delete(key),
  };
  const outbox = new Outbox(
    {
      storage,
      files: {
        keep: async (holder) => void kept.add(holder),
        locate: async (holder) => (kept.has(holder) ? 'kept' : undefined),
        release: async (holder) => void kept.delete(holder),
      },
      transport: {
        sendRecord: (_author, _path, body) => request(body.id),
        sendFile: (_author, file) => request(file.id),
      },
      clock: { now: () => new Date(), schedule: () => () => {}, random: () => 0 },
      exclusively: processLocks(),
    },
    { onChange() {}, onApplied() {} },
  );
  outbox.sendAs(author);
  return {
    outbox,
    storage,
    kept,
    add: (id: string, fields = {}) =>
      outbox.add({ id, author, path: '/records', body: { id }, files: [], note: null, ...fields }),
    sending: () => settled().then(() => [...open.keys()].sort()),
    shown: () => outbox.view.entries.map(({ id }) => id),
    async answer(id: string, status: number, code?: string) {
      await settled();
      open.get(id)!({ status, body: { id, code } });
      open.delete(id);
      await settled();
    },
  };
}

test('records go one at a time, in order, past a slow photo', async () => {
  const { add, sending, answer, kept } = setUp();
  await add('upload', { files: [photo('photo-1'), photo('photo-2')] });
  await add('receipt');
  await add('issue');
  expect(await sending()).toEqual(['photo-1', 'receipt']);
  await answer('receipt', 201);
  expect(await sending()).toEqual(['issue', 'photo-1']);
  await answer('issue', 201);
  await answer('photo-1', 201);
  await answer('photo-2', 201);
  expect([await sending(), [...kept]]).toEqual([['upload'], ['upload']]);
  await answer('upload', 201);
  expect([...kept]).toEqual([]);
});

test('a refusal holds back only the entries that name its record', async () => {
  const { add, sending, answer, shown } = setUp();
  await add('first');
  await add('comment', { path: '/uploads/first/comments' });
  await add('issue');
  await answer('first', 422, 'invalid');
  expect(await sending()).toEqual(['issue']);
  await answer('issue', 201);
  expect([await sending(), shown()]).toEqual([[], ['first', 'comment']]);
});

test('a correction hides its entry, once, and gives it back if it is withdrawn', async () => {
  const { outbox, add, answer, shown } = setUp();
  await add('wrong');
  await answer('wrong', 422, 'invalid');
  await add('second', { replaces: 'wrong' });
  await expect(add('rival', { replaces: 'wrong' })).rejects.toThrow(AlreadyCorrected);
  await answer('second', 422, 'invalid');
  await outbox.withdraw('second');
  expect(shown()).toEqual(['wrong']);
  await add('third', { replaces: 'wrong' });
  await answer('third', 201);
  expect(shown()).toEqual([]);
});

test('an entry that may be on the server cannot be discarded', async () => {
  const { outbox, add, answer, shown } = setUp();
  await add('issue');
  await answer('issue', 503, 'server_error');
  await outbox.discard('issue');
  expect(shown()).toEqual(['issue']);
});

test('entries of another version, and damaged ones, are kept and counted', async () => {
  const disk = new Map([
    ['outbox:newer', JSON.stringify({ version: 2, id: 'newer', author })],
    ['outbox:damaged', '{"ver'],
  ]);
  const { outbox, add, answer } = setUp(disk);
  await add('issue');
  await answer('issue', 201);
  expect([outbox.view.unreadableCount, [...disk.keys()]]).toEqual([2, ['outbox:newer', 'outbox:damaged']]);
});

test('a failed read is not an empty queue, and a failed write is not a save', async () => {
  const { outbox, storage, add, shown, kept } = setUp();
  const { getAllKeys } = storage;
  storage.getAllKeys = () => Promise.reject(new Error('Unreadable'));
  await expect(add('issue')).rejects.toThrow('Unreadable');
  expect(outbox.view.reading).toBe('failed');
  Object.assign(storage, { getAllKeys, setItem: () => Promise.reject(new Error('Full')) });
  await expect(add('upload', { files: [photo('photo-1')] })).rejects.toThrow('Full');
  expect([shown(), [...kept]]).toEqual([[], []]);
});

test('no reply settles a write unless it echoes the id', () => {
  fc.assert(
    fc.property(fc.uuid(), fc.integer({ min: 100, max: 599 }), fc.jsonValue(), (id, status, body) => {
      expect(verdictOn(id, { status, body })).toEqual({ outcome: 'unknown' });
    }),
  );
});

test('the back-off is never a busy loop, and never passes its cap', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1 }), fc.double({ min: 0, max: 1, noNaN: true }), (failures, random) => {
      expect(backOffMs(failures, random)).toBeGreaterThanOrEqual(500);
      expect(backOffMs(failures, random)).toBeLessThanOrEqual(LONGEST_DELAY_MS);
    }),
  );
});
