import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import v8 from 'node:v8';
import vm from 'node:vm';

import { afterAll, describe, expect, test, vi } from 'vitest';

import { openEmbedded, tidyEmbedded } from '../src/platform/database/embedded';

describe('the embedded engine', async () => {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'factory-ops-test-'));
  const database = await openEmbedded(folder);
  const query = async (statement) => (await database.pool.query(statement)).rows;
  await query('create table notes (body text)');
  afterAll(async () => {
    await database.close();
    fs.rmSync(folder, { recursive: true });
  });

  test('a commit returns only after its log has reached fsync', async () => {
    const { fsyncSync } = fs;
    const synced = [];
    const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
      synced.push(fs.fstatSync(descriptor).ino);
      fsyncSync(descriptor);
    });
    await database.transaction(async (tx) => {
      await tx.execute(`insert into notes values ('kept')`);
      synced.length = 0;
    });
    spy.mockRestore();
    const [{ name }] = await query('select pg_walfile_name(pg_current_wal_lsn()) as name');
    expect(synced).toContain(fs.statSync(path.join(folder, 'database/pg_wal', name)).ino);
  });

  test('a transaction whose failed statement was ignored is not reported as saved', async () => {
    const careless = database.transaction((tx) => tx.execute('select 1 / 0').catch(() => 'saved'));
    await expect(careless).rejects.toThrow('A statement failed');
  });

  test('replies are not kept in memory', async () => {
    v8.setFlagsFromString('--expose-gc');
    const heapUsed = () => (vm.runInNewContext('gc')(), process.memoryUsage().heapUsed);
    const before = heapUsed();
    for (let count = 0; count < 100; count++)
      await query(`select repeat('x', 1000) from generate_series(1, 500)`);
    expect(heapUsed() - before).toBeLessThan(20_000_000);
  });

  test('upkeep refreshes the statistics of a table that changed, and trims the log', async () => {
    const counted = async () =>
      (await query(`select reltuples from pg_class where relname = 'notes'`))[0].reltuples;
    await tidyEmbedded(database);
    const before = await counted();
    await query(`insert into notes select repeat('x', 1000) from generate_series(1, 20000)`);
    await tidyEmbedded(database);
    expect(await counted()).toBe(before + 20_000);
    const [{ bytes }] = await query(
      'select pg_current_wal_lsn() - (pg_control_checkpoint()).redo_lsn as bytes',
    );
    expect(Number(bytes)).toBeLessThan(1_000_000);
  });
});
