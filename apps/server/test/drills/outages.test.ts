import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { connect, createServer } from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';

import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';

import { formWith } from '../support/files';
import { clientOf, openFactory } from './support/client';
import { command, DRILL_TIMEOUT, newFolder, report, serve } from './support/processes';
import { newBucket, newCluster, newDatabase } from './support/services';

vi.setConfig({ testTimeout: DRILL_TIMEOUT });
const MEGABYTE = 1_048_576;

test('a full disk gives a clear error, and freeing space is the whole repair', async ({ skip }) => {
  const disk = newFolder();
  skip(
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=256m', 'tmpfs', disk]).status !== 0,
    'Needs the right to mount a tmpfs',
  );
  onTestFinished(() => void execFileSync('umount', [disk]));
  const ballast = path.join(disk, 'ballast');
  function leaveFree(megabytes) {
    rmSync(ballast, { force: true });
    const { bavail, bsize } = statfsSync(disk);
    writeFileSync(ballast, Buffer.alloc(bavail * bsize - megabytes * MEGABYTE));
  }
  const settings = { DATA_DIR: path.join(disk, 'data'), SIGN_INS_PER_HOUR: '100000' };
  const server = await serve(settings);
  const factory = await openFactory(server);
  const [movement, file] = [factory.receipt(), formWith('text', 'log.txt', { id: randomUUID() })];
  const diskFull = { status: 507, body: { code: 'disk_full' } };

  leaveFree(100);
  expect(await factory.send('POST', '/files', file)).toMatchObject(diskFull);
  await factory.post('/stock/movements', factory.receipt());
  leaveFree(0);
  expect(await factory.send('POST', '/stock/movements', movement)).toMatchObject(diskFull);
  expect((await factory.get('/stock')).items).toMatchObject([{ onHand: 1 }]);
  // Signing in may use the reserve, so this takes the engine itself to the end of the disk.
  let reply;
  for (let count = 0; count < 2000 && (reply?.status ?? 200) === 200; count++) {
    reply = await factory.send('POST', '/auth/otp/request', { email: `${count}@example.com` });
  }
  expect(reply).toMatchObject(diskFull);

  rmSync(ballast);
  await factory.post('/files', file);
  await factory.post('/stock/movements', movement);
  await server.stop('SIGKILL');
  factory.url = (await serve(settings)).url;
  expect((await factory.get('/stock')).items).toMatchObject([{ onHand: 2 }]);
  expect(await command(['check'], settings)).toMatchObject({ status: 0 });
  report('full disk: 507 disk_full while reading went on; the same requests passed once space was freed');
});

/** Stands between the server and the store, so that the line can be cut. */
async function startRelay(target: string) {
  const sockets = new Set();
  const relay = createServer((incoming) => {
    sockets.add(incoming);
    pipeline(incoming, connect(Number(new URL(target).port), '127.0.0.1'), incoming, () =>
      sockets.delete(incoming),
    );
  });
  const open = (port) => once(relay.listen(port, '127.0.0.1'), 'listening');
  const cut = () => (relay.close(), sockets.forEach((socket) => socket.destroy()));
  await open(0);
  onTestFinished(cut);
  const { port } = relay.address();
  return { url: `http://127.0.0.1:${port}`, cut, mend: () => open(port) };
}

test('an unreachable store gives a clear error, spares the records, and needs no repair', async () => {
  const bucket = await newBucket();
  const relay = await startRelay(bucket.S3_URL);
  const settings = { ...bucket, ...(await newDatabase()), S3_URL: relay.url, DATA_DIR: newFolder() };
  const factory = await openFactory(await serve(settings));
  const largest = randomBytes(25 * MEGABYTE).fill(' ', 0, 100);
  const stored = await factory.post('/files', formWith(largest));
  const next = formWith('text', 'log.txt', { id: randomUUID() });
  const unavailable = { status: 503, body: { code: 'files_unavailable' } };

  relay.cut();
  expect(await factory.send('POST', '/files', next)).toMatchObject(unavailable);
  expect(await factory.send('GET', `/files/${stored.path}`)).toMatchObject(unavailable);
  expect(await factory.send('GET', '/company/export')).toMatchObject(unavailable);
  expect(await factory.get('/readyz')).toEqual({ status: 'ok', files: 'unavailable' });
  await factory.post('/stock/movements', factory.receipt());
  const archive = path.join(newFolder(), 'backup.zip');
  expect(await command(['backup', archive], settings)).toMatchObject({
    status: 1,
    errors: expect.stringContaining('S3_URL'),
  });

  await relay.mend();
  await factory.post('/files', next);
  expect(largest.equals(await factory.get(`/files/${stored.path}`))).toBe(true);
  expect(await command(['check'], settings)).toMatchObject({ status: 0 });
  report(
    'unreachable store: 503 files_unavailable while records went on; the same requests passed once it was back',
  );
});

async function run(url: string, ...statements: string[]) {
  const client = new pg.Client(url);
  await client.connect();
  for (const statement of statements) await client.query(statement);
  await client.end();
}

const refusal = (pattern: RegExp) => ({ status: 1, output: '', errors: expect.stringMatching(pattern) });

test('an owner who is no superuser can serve, back up and restore, and is told what they lack', async () => {
  const cluster = await newCluster();
  const as = (owner, database = owner) => ({
    DATA_DIR: newFolder(),
    DATABASE_URL: `postgres://${owner}@${new URL(cluster.url).host}/${database}`,
  });
  await run(cluster.url, 'create role maker login createrole', 'create role plain login');
  await run(cluster.url, 'create database maker owner maker', 'create database plain owner plain');
  expect(await command(['serve'], as('plain'))).toMatchObject(
    refusal(/^Bad setting DATABASE_URL: .*CREATEROLE/),
  );

  const settings = as('maker');
  const server = await serve(settings);
  const [ours, theirs] = [await openFactory(server), await openFactory(server)];
  await ours.post('/stock/movements', ours.receipt());
  await ours.post('/files', formWith('text', 'log.txt'));
  expect(await theirs.all('/stock/movements')).toEqual([]);
  const archive = path.join(newFolder(), 'backup.zip');
  expect(await command(['backup', archive], settings)).toMatchObject({ status: 0 });

  await run(cluster.url, 'grant factory_app to plain');
  const moved = as('plain');
  expect(await command(['restore', archive], moved)).toMatchObject({ status: 0 });
  expect(await command(['check'], moved)).toMatchObject({ status: 0 });

  await run(
    cluster.url,
    'alter database maker allow_connections false',
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = 'maker'`,
  );
  expect(await clientOf(server.url).send('GET', '/readyz')).toMatchObject({
    status: 503,
    body: { code: 'database_unavailable' },
  });
  expect(await ours.get('/healthz')).toEqual({ status: 'ok' });
});

test('what cannot be used stops the start with a line that names it', async () => {
  const [database, bucket] = [await newDatabase(), await newBucket()];
  const good = { ...database, DATA_DIR: newFolder() };
  const { port } = new URL((await serve(good)).url);
  const start = (changes) => command(['serve'], { ...good, ...changes });
  const naming = (name) => refusal(new RegExp(`^Bad setting [^:]*${name}[^:]*: .+$`, 'm'));

  expect(await start({ PORT: port })).toMatchObject(naming('PORT'));
  expect(await start({ DATA_DIR: path.join(good.DATA_DIR, 'secret.key/data') })).toMatchObject(
    naming('DATA_DIR'),
  );
  expect(await start({ DATABASE_URL: `${database.DATABASE_URL}_absent` })).toMatchObject(
    naming('DATABASE_URL'),
  );
  expect(await start({ ...bucket, S3_SECRET_KEY: 'wrong' })).toMatchObject(naming('S3_SECRET_KEY'));
  expect(await command(['check'], { DATA_DIR: newFolder() })).toMatchObject(naming('DATA_DIR'));
  await run(
    database.DATABASE_URL,
    `insert into meta.migrations select max(position) + 1, 'later' from meta.migrations`,
  );
  expect(await start({})).toMatchObject(refusal(/^This data was written by a newer version/));
});
