import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { clientOf, openFactory } from './support/client';
import { startLoad } from './support/load';
import { command, DRILL_TIMEOUT, isFull, launch, newFolder, report, serve, until } from './support/processes';
import { newBucket, newCluster, newDatabase } from './support/services';

vi.setConfig({ testTimeout: DRILL_TIMEOUT });
const ROUNDS = isFull ? 50 : 2;

test.for(['embedded', 'PostgreSQL'])('kill -9 under writes loses and doubles nothing: %s', async (engine) => {
  const cluster = engine === 'embedded' ? undefined : await newCluster();
  const settings = { DATA_DIR: newFolder(), DATABASE_URL: cluster?.url ?? '' };
  let server = await serve(settings);
  const factory = await openFactory(server);
  const load = startLoad(factory);
  for (const [round, delay] of fc.sample(fc.noBias(fc.nat(300)), ROUNDS).entries()) {
    await load.advance(10);
    await sleep(delay);
    await server.stop('SIGKILL');
    if (round % 5 === 1) await cluster?.crash();
    server = await serve(settings);
    factory.url = server.url;
  }
  await load.drain();
  const outcome = await load.verify();
  expect(load.retries).toBeGreaterThan(0);
  expect(await command(['check'], settings)).toMatchObject({ status: 0 });
  report(`${ROUNDS} kills, ${engine}: ${outcome}`);
});

test('a kill during the very first start leaves no lock and no broken folder, and a second process is refused', async () => {
  const DATA_DIR = newFolder();
  const holdsFiles = (name) =>
    existsSync(path.join(DATA_DIR, name)) && readdirSync(path.join(DATA_DIR, name)).length > 0;
  for (const folder of ['database.new', 'database']) {
    const first = launch(['serve'], { DATA_DIR });
    await until(() => holdsFiles(folder));
    await first.stop('SIGKILL');
    expect(first.output).toBe('');
  }
  const factory = await openFactory(await serve({ DATA_DIR }));
  expect(await command(['serve'], { DATA_DIR })).toMatchObject({
    status: 1,
    errors: expect.stringMatching(/^Another Factory Ops process is using .*\n$/),
  });
  await factory.post('/stock/movements', factory.receipt());
});

test('two servers keep exact totals while one is killed and PostgreSQL restarts', async () => {
  const cluster = await newCluster();
  const shared = { DATABASE_URL: cluster.url, ...(await newBucket()) };
  const start = () => serve({ ...shared, DATA_DIR: newFolder() });
  // Started together, they race to make the tables.
  const servers = await Promise.all([start(), start()]);
  const factory = await openFactory(servers[0]);
  const secondAsks = await clientOf(servers[1].url).send('POST', '/auth/otp/request', {
    email: factory.email,
  });
  expect(secondAsks.status).toBe(429);

  const load = startLoad(factory, () => servers.map(({ url }) => url));
  const rounds = isFull ? 10 : 1;
  for (let round = 0; round < rounds; round++) {
    await load.advance(60);
    await servers[1].stop('SIGKILL');
    await load.advance(20);
    await cluster.crash();
    await load.advance(20);
    servers[1] = await start();
  }
  await load.advance(20);
  await load.drain();
  factory.url = servers[1].url;
  const outcome = await load.verify();
  expect(servers[0].status).toBeUndefined();
  expect(await command(['check'], { ...shared, DATA_DIR: newFolder() })).toMatchObject({ status: 0 });
  report(`two servers, ${rounds} kills and PostgreSQL restarts: ${outcome}, ${load.retries} retries`);
});

test.runIf(process.platform === 'linux')(
  'a dead worker is replaced, and a stop lets a request under way finish',
  async () => {
    const server = await serve({
      ...(await newDatabase()),
      DATA_DIR: newFolder(),
      WORKERS: '2',
      LOG_LEVEL: 'info',
    });
    const untilListened = (times) => until(() => server.errors.split('Server listening').length > times);
    const workers = () =>
      readFileSync(`/proc/${server.pid}/task/${server.pid}/children`, 'utf8').trim().split(' ');
    const factory = await openFactory(server);
    const load = startLoad(factory);
    await load.advance(20);
    await untilListened(2);
    const [victim] = workers();
    process.kill(Number(victim), 'SIGKILL');
    await untilListened(3);
    await load.drain();
    await load.verify();
    expect(workers()).toHaveLength(2);

    const body = new TransformStream();
    const writer = body.writable.getWriter();
    const logged = server.errors.length;
    const reply = fetch(`${server.url}/partners`, {
      method: 'POST',
      headers: { authorization: `Bearer ${factory.accessToken}`, 'content-type': 'application/json' },
      body: body.readable.pipeThrough(new TextEncoderStream()),
      duplex: 'half',
    });
    await writer.write(`{"id":"${factory.siteId}",`);
    await until(() => server.errors.includes('/partners', logged));
    const stopped = server.stop();
    await sleep(300);
    await writer.write('"name":"Sample Builders","type":"customer"}');
    await writer.close();
    expect((await reply).status).toBe(201);
    expect(await stopped).toBe(0);

    const [, code] = /: (\d{6})\n/.exec(server.output)!;
    for (const secret of [factory.email, factory.accessToken, `"${code}"`])
      expect(server.errors).not.toContain(secret);
    for (const line of server.errors.trim().split('\n')) expect(JSON.parse(line)).toHaveProperty('level');
  },
);
