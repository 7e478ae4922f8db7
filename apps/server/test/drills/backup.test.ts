import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { unzip } from '../support/archives';
import { runCoreJob } from '../support/core-job';
import { openFactory } from './support/client';
import { startLoad } from './support/load';
import { command, DRILL_TIMEOUT, isFull, newFolder, report, serve } from './support/processes';
import { newBucket, newDatabase } from './support/services';

vi.setConfig({ testTimeout: DRILL_TIMEOUT });
const SECRET_KEY = 'a key that only the drills ever use';
const succeeds = { status: 0, errors: '' };

async function backUp(settings) {
  const file = path.join(newFolder(), 'backup.zip');
  expect(await command(['backup', file], settings)).toMatchObject(succeeds);
  return file;
}

/** Every row and file of a backup, in an order that no engine decides. */
async function contentsOf(file) {
  const { 'manifest.json': _manifest, ...entries } = await unzip(readFileSync(file));
  return Object.fromEntries(
    Object.entries(entries).map(([name, bytes]) => [
      name,
      name.startsWith('tables/') ? String(bytes).split('\n').sort() : bytes.toString('base64'),
    ]),
  );
}

test('backup, wipe and restore give identical records and files, from embedded to PostgreSQL and back', async () => {
  const first = { DATA_DIR: newFolder(), SECRET_KEY };
  const server = await serve(first);
  const [factory, other] = [await openFactory(server), await openFactory(server)];
  const job = await runCoreJob(other, other.siteId);
  const readJob = () =>
    Promise.all(
      [`/orders/${job.order.id}`, `/files/${job.photo}?size=thumbnail`, '/tests', '/partners'].map(other.get),
    );
  const answers = await readJob();
  const load = startLoad(factory);
  await load.advance(isFull ? 5000 : 30);
  const confirmedBefore = [...load.movements];
  const underLoad = await backUp(first);
  await load.drain();
  const original = await backUp(first);
  expect(await server.stop()).toBe(0);
  rmSync(first.DATA_DIR, { recursive: true });

  let archive = original;
  for (const target of [{ ...(await newDatabase()), ...(await newBucket()) }, {}]) {
    const settings = { ...target, DATA_DIR: newFolder(), SECRET_KEY };
    expect(await command(['restore', archive], settings)).toMatchObject(succeeds);
    archive = await backUp(settings);
    expect(await contentsOf(archive)).toEqual(await contentsOf(original));
    factory.url = other.url = (await serve(settings)).url;
    await load.verify();
    expect(await readJob()).toEqual(answers);
    await factory.post('/stock/movements', factory.receipt());
  }

  const settings = { ...(await newDatabase()), DATA_DIR: newFolder(), SECRET_KEY };
  // A server that was only started is no obstacle.
  await (await serve(settings)).stop();
  const whole = readFileSync(underLoad);
  const flipped = Buffer.from(whole);
  flipped[whole.indexOf('Wear gloves')] ^= 1;
  for (const [bytes, message] of [
    [whole.subarray(0, -100), /^Cannot read the backup/],
    [flipped, /^Nothing was restored.*damaged/],
  ]) {
    const damaged = path.join(newFolder(), 'damaged.zip');
    writeFileSync(damaged, bytes);
    expect(await command(['restore', damaged], settings)).toMatchObject({
      status: 1,
      errors: expect.stringMatching(message),
    });
  }
  expect(await command(['restore', underLoad], settings)).toMatchObject(succeeds);
  expect(await command(['check'], settings)).toMatchObject(succeeds);
  expect((await command(['restore', original], settings)).errors).toMatch(/already holds data/);
  factory.url = (await serve(settings)).url;
  const restored = new Set((await factory.all('/stock/movements')).map(({ id }) => id));
  expect(confirmedBefore.filter((id) => !restored.has(id))).toEqual([]);

  const { tables, files } = JSON.parse((await unzip(readFileSync(original)))['manifest.json']);
  report(
    `backup and restore: ${tables.reduce((sum, { rows }) => sum + rows, 0)} rows and ${files} files identical after embedded to PostgreSQL and S3, and back`,
  );
});

test('a backup of PostgreSQL under writes is of one moment, and tells of a file that the store has lost', async () => {
  const settings = { ...(await newDatabase()), DATA_DIR: newFolder() };
  const factory = await openFactory(await serve(settings));
  const load = startLoad(factory);
  await load.advance(30);
  const archive = await backUp(settings);
  await load.drain();
  const copy = { ...(await newDatabase()), DATA_DIR: newFolder() };
  expect(await command(['restore', archive], copy)).toMatchObject(succeeds);
  expect(await command(['check'], copy)).toMatchObject(succeeds);

  const lost = Object.keys(await contentsOf(archive)).find((name) => name.startsWith('files/'))!;
  rmSync(path.join(copy.DATA_DIR, lost));
  expect(await command(['backup', path.join(newFolder(), 'backup.zip')], copy)).toMatchObject({
    status: 1,
    output: expect.stringMatching(/^Saved/),
    errors: expect.stringContaining(path.basename(lost)),
  });
});
