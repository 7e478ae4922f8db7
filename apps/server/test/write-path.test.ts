import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();
const customer = () => ({ id: randomUUID(), name: 'Sample Builders', type: 'customer' });

test('the same request sent three times at once makes one record', async () => {
  const { admin } = await createFactory(server);
  const body = customer();
  const replies = await Promise.all([1, 2, 3].map(() => admin.send('POST', '/partners', body)));
  expect(replies.map((reply) => [reply.status, reply.body.id])).toEqual(Array(3).fill([201, body.id]));
  expect((await admin.get('/partners')).items).toHaveLength(1);
});

test('the same id with another body is a conflict that echoes the id', async () => {
  const { admin } = await createFactory(server);
  const body = customer();
  await admin.post('/partners', body);
  const reply = await admin.send('POST', '/partners', { ...body, name: 'Other' });
  expect(reply).toMatchObject({ status: 409, body: { code: 'id_reused', id: body.id } });
});

test('a refusal stays the outcome of its id after its cause has gone', async () => {
  const { admin, addProduct } = await createFactory(server);
  const first = await addProduct({ code: 'RM-1' });
  const body = { id: randomUUID(), name: 'Binder', code: 'rm-1', type: 'raw', unit: 'kg' };
  const refused = await admin.send('POST', '/products', body);
  expect(refused).toMatchObject({ status: 422, body: { fields: { code: 'Another product has this code' } } });
  await admin.delete(`/products/${first.id}`);
  expect((await admin.send('POST', '/products', body)).body).toEqual(refused.body);
  expect((await admin.send('POST', '/products', { ...body, id: randomUUID() })).status).toBe(201);
});

test('a receipt belongs to its caller, and an id to its company', async () => {
  const [ours, theirs] = [await createFactory(server), await createFactory(server)];
  const body = customer();
  await ours.admin.post('/partners', body);
  expect((await ours.viewer.send('POST', '/partners', body)).status).toBe(403);
  expect((await (await ours.join('admin')).send('POST', '/partners', body)).status).toBe(409);
  expect(await theirs.admin.post('/partners', body)).toMatchObject({ companyId: theirs.companyId });
});

test('a stale edit is refused, unless it is the retry of the edit that made it stale', async () => {
  const { admin, addPartner } = await createFactory(server);
  const { id, version } = await addPartner({ phone: '98765 43210' });
  const edit = (key) =>
    admin.send('PATCH', `/partners/${id}`, { version, contact: 'Stores' }, { 'idempotency-key': key });
  expect((await edit('first')).body).toMatchObject({ version: 2, contact: 'Stores', phone: '+919876543210' });
  expect(await edit('first')).toMatchObject({ status: 200, body: { version: 2 } });
  expect(await edit('second')).toMatchObject({ status: 409, body: { code: 'stale' } });
});

test('a refused write leaves nothing half written', async () => {
  const { admin } = await createFactory(server);
  const recipe = { per: 1, materials: [{ productId: randomUUID(), quantity: 1 }] };
  const reply = await admin.send('POST', '/products', {
    name: 'Paint',
    type: 'finished',
    unit: 'nos',
    recipe,
  });
  expect(reply).toMatchObject({ status: 422, body: { code: 'unknown_reference' } });
  expect((await admin.get('/products')).items).toEqual([]);
});

test('bad input is named by field', async () => {
  const { admin } = await createFactory(server);
  const reply = await admin.send('POST', '/partners', {
    name: 'a\0b',
    gstin: '27AAACS1111A1ZB',
    phone: '12',
  });
  expect(reply.status).toBe(422);
  expect(reply.body.fieldProblems).toMatchObject({
    name: { code: 'bad_characters' },
    type: { code: 'required' },
    gstin: { code: 'bad_gstin' },
    phone: { code: 'bad_phone' },
  });
});

test('a list pages by cursor, and searches for text rather than patterns', async () => {
  const { admin, addPartner } = await createFactory(server);
  for (const name of ['b', 'A', '100% Cotton', 'c', 'b']) await addPartner({ name });
  const first = await admin.get('/partners?limit=3');
  const second = await admin.get(`/partners?limit=3&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map((item) => item.name)).toEqual([
    '100% Cotton',
    'A',
    'b',
    'b',
    'c',
  ]);
  expect(second.nextCursor).toBeNull();
  expect((await admin.get('/partners?q=%25')).items).toMatchObject([{ name: '100% Cotton' }]);
  for (const cursor of ['nonsense', Buffer.from('["a","b"]').toString('base64url')]) {
    expect((await admin.send('GET', `/partners?cursor=${cursor}`)).status).toBe(422);
  }
});

test('the OpenAPI document describes the routes from their schemas', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  expect(paths['/partners'].post.requestBody.content['application/json'].schema.required).toEqual([
    'name',
    'type',
    'id',
  ]);
});
