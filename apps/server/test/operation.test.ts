import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import Papa from 'papaparse';
import { describe, expect, test, vi } from 'vitest';

import { unzip } from './support/archives';
import { formWith, sendPhoto } from './support/files';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';
import { findFaults } from '../src/operations/check';
import { sweepIfDue } from '../src/operations/upkeep';

const server = await useServer({
  environment: { STORAGE_QUOTA_MB: '1', REQUESTS_PER_MINUTE: '5', TRUSTED_PROXIES: '10.0.0.0/8' },
});
const { services, app } = server;
const asOwner = async (statement, values?) => (await services.database.pool.query(statement, values)).rows;
const keysOf = async (companyId) => (await services.files.list(companyId)).map(({ key }) => key);
const sweepOnDay = (day) => {
  server.setClock(Date.now() + day * 86_400_000);
  return sweepIfDue(services);
};
const postUpload = async ({ admin, siteId }) =>
  admin.post('/uploads', { siteId, comment: 'Mixing', photoPaths: [await sendPhoto(admin)] });

describe('storage', () => {
  test('a company stops at its quota, but a retry and another company do not', async () => {
    const [ours, theirs] = [await createFactory(server), await createFactory(server)];
    const bytes = Buffer.alloc(600_000, 'a');
    const send = ({ admin }, id) => admin.send('POST', '/files', formWith(bytes, 'log.txt', { id }));
    const [first, second] = [randomUUID(), randomUUID()];
    expect((await send(ours, first)).status).toBe(201);
    expect(await send(ours, second)).toMatchObject({
      status: 413,
      body: { code: 'storage_quota', id: second },
    });
    expect((await send(ours, first)).status).toBe(201);
    expect((await send(theirs, second)).status).toBe(201);
    await asOwner('delete from files where id = $1', [first]);
    expect((await send(ours, second)).status).toBe(201);
  });

  test('the sweep spares a month-old photo and all that records hold, and takes the rest', async () => {
    const factory = await createFactory(server);
    const { admin, companyId, siteId } = factory;
    const [held] = (await postUpload(factory)).photoPaths;
    const [late, abandoned] = [await sendPhoto(admin), await sendPhoto(admin)];
    const stranger = randomUUID();
    for (const owner of [companyId, stranger])
      await services.files.write(`${owner}/left-by-a-crash`, Readable.from(['x']));
    await app.inject({ method: 'POST', url: '/auth/otp/request', payload: { email: 'stores@example.com' } });

    await sweepOnDay(40);
    expect(await asOwner('select from sign_in_codes')).toEqual([]);
    expect(await asOwner('select key from rate_counters')).toEqual([{ key: 'sweep' }]);
    expect(await keysOf(companyId)).toHaveLength(7);
    await admin.post('/uploads', { siteId, comment: 'Sent late', photoPaths: [late] });

    await sweepOnDay(46);
    await sweepOnDay(46.5);
    expect(await keysOf(companyId)).toHaveLength(6);
    await sweepOnDay(48);
    expect(await keysOf(companyId)).toHaveLength(4);
    expect(await keysOf(stranger)).toHaveLength(1);
    const statusOf = async (path) => (await admin.send('GET', `/files/${path}`)).status;
    expect(await Promise.all([held, late, abandoned].map(statusOf))).toEqual([200, 200, 404]);
    expect(await findFaults(services)).toEqual([]);
  });

  test('the check finds a level that left its ledger, and a lost file', async () => {
    const factory = await createFactory(server);
    const { admin, companyId, siteId } = factory;
    const { id: productId } = await factory.addProduct();
    await admin.post('/stock/movements', {
      productId,
      siteId,
      type: 'in',
      quantity: 12,
      reason: 'Bought',
      batchNo: 'T1',
    });
    await postUpload(factory);
    expect(await findFaults(services)).toEqual([]);

    const [key] = await keysOf(companyId);
    await services.files.remove(key);
    await asOwner('update stock_levels set on_hand = 13, on_hold = 1 where company_id = $1', [companyId]);
    await asOwner('update batch_levels set quantity = 11 where company_id = $1', [companyId]);
    expect(await findFaults(services)).toEqual([
      expect.stringMatching(/is 13\.0000, but its ledger adds up to 12\.0000/),
      expect.stringMatching(/holds 11\.0000/),
      expect.stringMatching(/has 1\.0000 on hold/),
      expect.stringContaining(key),
    ]);
  });

  test('an admin exports every record and file of their company, and nothing of another', async () => {
    const [ours, theirs] = [await createFactory(server), await createFactory(server, 'Theirs')];
    await theirs.addProduct({ name: 'Theirs' });
    await postUpload(theirs);
    const { admin, siteId } = ours;
    const { id: productId } = await ours.addProduct({ name: '=हल्दी, "A"' });
    for (const [type, quantity] of [
      ['in', 12],
      ['out', 5],
    ]) {
      await admin.post('/stock/movements', { productId, siteId, type, quantity, reason: 'Count' });
    }
    const [photo] = (await postUpload({ admin: ours.subordinate, siteId })).photoPaths;

    const entries = await unzip(await admin.get('/company/export'));
    const rowsOf = (table) =>
      Papa.parse(String(entries[`${table}.csv`]), { header: true, skipEmptyLines: true }).data;
    expect(rowsOf('products')).toMatchObject([{ name: `'=हल्दी, "A"` }]);
    expect(rowsOf('stock_movements').map(({ change }) => change)).toEqual(['12', '-5']);
    const tables = await asOwner(`select table_name from information_schema.columns
      where table_schema = 'public' and column_name = 'company_id' and table_name not in ('receipts', 'storage_use')`);
    for (const { table_name: table } of tables) {
      const stored = await asOwner(`select from ${table} where company_id = $1`, [ours.companyId]);
      expect([table, `${table}.csv` in entries, rowsOf(table).length]).toEqual([table, true, stored.length]);
    }
    expect(Object.values(entries).join()).not.toContain(theirs.companyId);
    const files = Object.keys(entries).filter((name) => name.startsWith('files/'));
    expect(files.map((name) => entries[name])).toEqual([await admin.get(`/files/${photo}`)]);
    expect(Object.keys(await unzip(await admin.get('/company/export?files=false')))).not.toContain(files[0]);
    for (const person of [ours.subordinate, ours.viewer])
      expect((await person.send('GET', '/company/export')).status).toBe(403);
  });
});

describe('limits', () => {
  const statusesOf = async (count, request) => {
    const statuses = [];
    for (let index = 0; index < count; index++) statuses.push((await app.inject(request(index))).statusCode);
    return statuses;
  };
  const FIVE_THEN_REFUSED = [200, 200, 200, 200, 200, 429];

  test('each sign-in has its own rate, and this machine has none', async () => {
    const { admin, viewer } = await createFactory(server);
    const from = (person, remoteAddress) => () => ({ url: '/me', headers: person.headers(), remoteAddress });
    expect(await statusesOf(6, from(admin, '192.0.2.1'))).toEqual(FIVE_THEN_REFUSED);
    expect(await statusesOf(1, from(viewer, '192.0.2.1'))).toEqual([200]);
    expect(await statusesOf(6, from(admin, '127.0.0.1'))).not.toContain(429);
    const refused = await app.inject(from(admin, '192.0.2.1')());
    expect([refused.json().code, Number(refused.headers['retry-after']) > 0]).toEqual([
      'too_many_requests',
      true,
    ]);
  });

  test('a forwarded address counts only from a trusted proxy', async () => {
    const through = (remoteAddress) => (index) => ({
      url: '/auth/options',
      remoteAddress,
      headers: { 'x-forwarded-for': `198.51.100.${index}` },
    });
    expect(await statusesOf(6, through('10.1.1.1'))).not.toContain(429);
    expect(await statusesOf(6, through('192.0.2.2'))).toEqual(FIVE_THEN_REFUSED);
    expect(await statusesOf(6, through('127.0.0.1'))).toEqual(FIVE_THEN_REFUSED);
  });

  test('a body that is too large, deep or long is refused', async () => {
    const { admin } = await createFactory(server);
    for (const materials of [
      JSON.stringify(randomBytes(600_000).toString('hex')),
      '['.repeat(100_000) + ']'.repeat(100_000),
      JSON.stringify(Array(1001).fill('a')),
      JSON.stringify(Array(100).fill(Array(1000).fill(0))),
    ]) {
      const headers = { ...admin.headers(), 'content-type': 'application/json' };
      const reply = await app.inject({
        method: 'POST',
        url: '/partners',
        headers,
        payload: `{"materials":${materials}}`,
      });
      expect([reply.statusCode, reply.json().code]).toEqual([413, 'too_large']);
    }
  });

  test('answers carry the security headers, are never cached, and are compressed when large', async () => {
    const { headers } = await app.inject({ url: '/openapi.json', headers: { 'accept-encoding': 'gzip' } });
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'content-encoding': 'gzip',
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining(`script-src 'self'`),
    });
  });

  test('a failed query is logged by its route, without its values or the token', async () => {
    const { admin } = await createFactory(server);
    await asOwner('alter table partners rename to partners_gone');
    const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    const reply = await admin.send('GET', '/partners?q=storekeeper');
    const lines = log.mock.calls.map(([line]) => String(line));
    log.mockRestore();
    await asOwner('alter table partners_gone rename to partners');
    expect(reply).toMatchObject({ status: 500, body: { code: 'server_error' } });
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([
      { req: { url: '/partners' }, err: { message: 'relation "partners" does not exist' } },
    ]);
    expect(lines.join()).not.toMatch(/storekeeper|Bearer|eyJ/);
  });
});
