import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { postgresUrl } from './support/databases';
import { addOrder } from './support/orders';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();
const DAY = 86_400_000;
const refused = (code, more = {}) => ({ status: 422, body: { code, ...more } });
const shares = (movement) => movement.batches.map(({ batchNo, quantity }) => [batchNo, quantity]);

async function openStore() {
  const factory = await createFactory(server);
  const { admin, subordinate, siteId } = factory;
  const { id: productId } = await factory.addProduct({
    code: 'TD-1',
    testParams: [{ name: 'Purity', min: 92 }],
  });
  const body = (type, quantity, more) => ({
    productId,
    siteId,
    type,
    quantity,
    reason: 'Daily work',
    ...more,
  });
  return {
    ...factory,
    productId,
    body,
    move: (type, quantity, more = {}) => subordinate.post('/stock/movements', body(type, quantity, more)),
    attempt: (type, quantity, more = {}) =>
      subordinate.send('POST', '/stock/movements', body(type, quantity, more)),
    reverse: (id) => subordinate.send('POST', `/stock/movements/${id}/reverse`, { reason: 'Mistake' }),
    level: (site = siteId) => admin.get(`/stock/${productId}_${site}`),
    addSite: async () => (await admin.post('/sites', { name: 'Warehouse' })).id,
    testBatch: (batchNo, value, kind = 'raw_material') =>
      subordinate.post('/tests', { kind, productId, batchNo, readings: [{ param: 'Purity', value }] }),
  };
}

test('a new product shows once at zero, and limits decide its state', async () => {
  const { admin, subordinate, productId, siteId, move, level, addSite } = await openStore();
  const warehouse = await addSite();
  expect((await admin.get('/stock')).items).toMatchObject([
    { siteId, onHand: 0, min: 0, max: null, alertState: 'normal' },
  ]);
  expect((await admin.get(`/stock?siteId=${warehouse}`)).items).toMatchObject([
    { siteName: 'Warehouse', onHand: 0 },
  ]);

  const url = `/stock/${productId}_${siteId}`;
  expect(await admin.send('PUT', url, { min: 11, max: 10 })).toMatchObject({
    status: 422,
    body: { fieldProblems: { min: { code: 'min_above_max' } } },
  });
  expect((await subordinate.send('PUT', url, { min: 1 })).status).toBe(403);
  expect((await admin.send('PUT', `/stock/${productId}_${randomUUID()}`, { min: 1 })).status).toBe(404);
  expect((await admin.send('GET', '/stock/nonsense')).status).toBe(422);
  expect(await admin.put(url, { min: 10, max: 100 })).toMatchObject({ alertState: 'low' });

  for (const [quantity, alertState] of [
    [10, 'normal'],
    [90, 'normal'],
    [0.0001, 'over'],
  ]) {
    await move('in', quantity);
    expect(await level()).toMatchObject({ alertState });
    expect((await admin.get(`/stock?alertState=${alertState}&q=td-1`)).items).toHaveLength(1);
    expect((await admin.get('/stock?alertState=low')).items).toEqual([]);
  }
  expect(await admin.get('/stock/summary')).toEqual({ low: 0, over: 1, onHold: 0 });
  expect((await admin.get('/stock/recent')).items).toEqual([await level()]);
});

test('pages of levels neither skip nor repeat a site of one product', async () => {
  const { admin, addProduct, move, addSite } = await openStore();
  await addProduct({ name: 'Binder' });
  await addProduct({ name: 'Zinc' });
  await move('in', 1);
  await move('in', 2, { siteId: await addSite() });
  const seen = [];
  let cursor = '';
  do {
    const page = await admin.get(`/stock?limit=1&cursor=${cursor}`);
    seen.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toHaveLength(4);
  expect(seen).toEqual((await admin.get('/stock')).items);
});

test('decimals leave no residue, a retry posts once, and bad input posts nothing', async () => {
  const { admin, productId, siteId, move, attempt, level } = await openStore();
  await move('in', 0.3);
  await move('out', 0.1);
  expect(await move('out', 0.2)).toMatchObject({ quantity: 0.2, balance: 0, byName: 'Subordinate' });
  await move('in', 12);
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => move('out', 5, { id })));

  expect(await attempt('out', 20)).toMatchObject(
    refused('not_enough_stock', { message: 'Not enough stock' }),
  );
  for (const [type, quantity, more, field] of [
    ['out', -1, {}, 'quantity'],
    ['adjust', 0, {}, 'quantity'],
    ['in', 0.00001, {}, 'quantity'],
    ['in', 1, { reason: ' ' }, 'reason'],
    ['in', 1, { disposal: 'scrap' }, 'disposal'],
    ['in', 1, { productId: randomUUID() }, 'productId'],
    ['in', 1, { siteId: randomUUID() }, 'siteId'],
    ['in', 1, { partnerId: randomUUID() }, 'partnerId'],
    ['out', 1, { orderId: randomUUID() }, 'orderId'],
  ]) {
    expect(await attempt(type, quantity, more)).toMatchObject({
      status: 422,
      body: { fields: { [field]: expect.any(String) } },
    });
  }
  expect(await attempt('in', 999_999_999)).toMatchObject(refused('number_too_large'));
  expect(await level()).toMatchObject({ onHand: 7 });
  const ledger = await admin.get(`/stock/movements?productId=${productId}&siteId=${siteId}`);
  expect(ledger.items.map((movement) => movement.balance)).toEqual([7, 12, 0, 0.2, 0.3]);
});

test('an entry is dated up to 7 days back, or to when it was queued', async () => {
  const { admin, productId, siteId, move, attempt } = await openStore();
  const ago = (days) => new Date(Date.now() - days * DAY).toISOString();
  expect(await attempt('in', 1, { at: ago(9) })).toMatchObject(refused('dated_too_early'));
  expect(await attempt('in', 1, { at: ago(-3) })).toMatchObject(refused('dated_in_future'));
  const queuedAt = ago(20);
  expect(await move('in', 10, { queuedAt })).toMatchObject({ at: queuedAt });
  await move('out', 4, { at: ago(1) });
  const history = await admin.get(`/stock/${productId}_${siteId}/history?days=3`);
  expect(history.items.map((point) => point.onHand)).toEqual([10, 6, 6]);
});

test('an Out takes unbatched stock, then the oldest batches that are not on hold', async () => {
  const { admin, move, attempt, level, testBatch } = await openStore();
  for (const batchNo of ['T1', 'T2', 'T3']) await move('in', 100, { batchNo });
  await move('in', 10);
  await testBatch(' t2', 80);
  expect(await level()).toMatchObject({ onHand: 310, onHold: 100, available: 210 });
  expect(shares(await move('out', 130))).toEqual([
    ['T1', 100],
    ['T3', 20],
  ]);
  expect(await attempt('out', 81)).toMatchObject(
    refused('not_enough_stock', {
      details: {
        shortages: [
          { productName: 'Titanium dioxide', wanted: 81, available: 80, onHold: 100, heldBatchNos: ['T2'] },
        ],
      },
    }),
  );
  expect(await attempt('adjust', -81)).toMatchObject(refused('not_enough_stock'));
  expect(await attempt('out', 81, { disposal: 'scrap' })).toMatchObject(refused('not_enough_stock'));
  expect(await attempt('out', 1, { batchNo: 'T2' })).toMatchObject(refused('not_enough_stock'));
  await move('adjust', -1, { batchNo: 'T2' });
  await move('out', 99, { batchNo: 't2', disposal: 'return' });
  expect(await level()).toMatchObject({ onHand: 80, onHold: 0 });
  expect((await admin.get('/stock/batches?inStock=true')).items).toMatchObject([
    { batchNo: 'T3', onHand: 80 },
  ]);
});

test('a hold waits for its receipt, travels with a transfer, and ends by a release', async () => {
  const { admin, subordinate, join, productId, siteId, body, move, level, addSite, testBatch } =
    await openStore();
  const toSiteId = await addSite();
  const storekeeper = await join('subordinate', { siteIds: [siteId] });
  await testBatch('T1', 80);
  await move('in', 50, { batchNo: 'T1' });
  await move('in', 30, { batchNo: 'T2' });
  const route = { productId, fromSiteId: siteId, toSiteId };
  await storekeeper.post('/stock/transfers', { ...route, quantity: 20, batchNo: 'T1' });
  const transfer = await storekeeper.post('/stock/transfers', { ...route, quantity: 30 });
  expect(transfer).toMatchObject({ toSiteName: 'Warehouse', batches: [{ batchNo: 'T2', quantity: 30 }] });
  expect(await level(toSiteId)).toMatchObject({ onHand: 50, onHold: 20 });
  expect(
    (await storekeeper.send('POST', '/stock/movements', body('out', 5))).body.details.shortages,
  ).toMatchObject([{ available: 0, onHold: 30, elsewhere: [{ siteName: 'Warehouse', available: 30 }] }]);
  expect(
    (await storekeeper.send('POST', '/stock/movements', body('in', 5, { siteId: toSiteId }))).status,
  ).toBe(403);

  const [held] = (await admin.get('/stock/batches?onHold=true')).items;
  const release = (person) =>
    person.send('POST', `/stock/batches/${held.id}/release`, { reason: 'Fit for primer' });
  expect((await release(subordinate)).status).toBe(403);
  expect((await release(admin)).body).toMatchObject({ onHold: false, release: { byName: 'Admin' } });
  expect([(await level()).onHold, (await level(toSiteId)).onHold]).toEqual([0, 0]);
  expect(await release(admin)).toMatchObject(refused('not_on_hold'));
  await testBatch('T1', 81);
  expect([(await level()).onHold, (await level(toSiteId)).onHold]).toEqual([30, 20]);
});

test("a customer's return is a batch of its own, held until it is tested", async () => {
  const { move, level, testBatch } = await openStore();
  await move('in', 10, { batchNo: 'F1' });
  const { batchNo } = await move('in', 4, { batchNo: 'F1', disposal: 'return' });
  expect(batchNo).toMatch(/^F1-RET-/);
  expect(await level()).toMatchObject({ onHand: 14, onHold: 4 });
  await testBatch(batchNo, 95, 'sample');
  expect(await level()).toMatchObject({ onHand: 14, onHold: 0 });
});

test('a reversal restores the same batches, once, and a transfer reverses as a whole', async () => {
  const { subordinate, productId, siteId, move, reverse, level, addSite } = await openStore();
  const receipt = await move('in', 10, { batchNo: 'T1' });
  await move('in', 5);
  const issue = await move('out', 8);
  expect(await reverse(receipt.id)).toMatchObject(refused('not_enough_stock'));
  const { body: reversal } = await reverse(issue.id);
  expect(reversal).toMatchObject({ type: 'in', quantity: 8, balance: 15, reversesId: issue.id });
  expect(shares(reversal)).toEqual([['T1', 3]]);
  expect(await reverse(issue.id)).toMatchObject(refused('already_reversed'));
  expect(await reverse(reversal.id)).toMatchObject(refused('reversal_is_final'));

  const toSiteId = await addSite();
  const transfer = await subordinate.post('/stock/transfers', {
    productId,
    fromSiteId: siteId,
    toSiteId,
    quantity: 12,
  });
  expect((await reverse(transfer.id)).status).toBe(201);
  expect([(await level()).onHand, (await level(toSiteId)).onHand]).toEqual([15, 0]);
  expect(await subordinate.get(`/stock/transfers/${transfer.id}`)).toMatchObject({ reversed: true });
});

test('a count posts the difference, unless the level changed meanwhile', async () => {
  const { subordinate, productId, siteId, move } = await openStore();
  await move('in', 10, { batchNo: 'T1' });
  await move('in', 2);
  const count = (figures) =>
    subordinate.send('POST', '/stock/counts', { productId, siteId, reason: 'Count', ...figures });
  expect(await count({ counted: 9, seenOnHand: 10 })).toMatchObject(refused('level_changed'));
  expect(await count({ counted: 12, seenOnHand: 12 })).toMatchObject(refused('count_matches'));
  expect((await count({ counted: 11.7, seenOnHand: 12 })).body).toMatchObject({
    type: 'adjust',
    quantity: -0.3,
  });
  expect((await count({ counted: 11, seenOnHand: 10, batchNo: 't1' })).body).toMatchObject({
    batchNo: 'T1',
    balance: 12.7,
  });
});

test('a batch is traced from supplier to customer and back, without what was voided', async () => {
  const store = await openStore();
  const { admin, productId, siteId, move, attempt, reverse } = store;
  const supplier = await store.addPartner({ name: 'Sample Minerals', type: 'supplier' });
  const emulsion = await store.addProduct({
    name: 'White emulsion',
    type: 'finished',
    unit: 'nos',
    recipe: { per: 10, materials: [{ productId, quantity: 45 }] },
  });
  const order = await addOrder(store, [{ productId: emulsion.id, quantity: 120 }]);
  const [orderId, lineId] = [order.id, order.lines[0].id];
  const issued = await move('in', 50, { batchNo: 'T1', partnerId: supplier.id });
  const used = await move('in', 400, { batchNo: 'T3', partnerId: supplier.id });
  await move('out', 50, { orderId });
  await admin.post(`/orders/${orderId}/production`, { siteId, lineId, quantity: 50, batchNo: 'F2' });
  const dispatch = (quantity) =>
    admin.post(`/orders/${orderId}/dispatches`, { siteId, lines: [{ lineId, quantity }] });
  await dispatch(30);
  await admin.post(`/dispatches/${(await dispatch(5)).id}/void`, { reason: 'Truck came back' });

  const trace = async (batchId, way) =>
    (await admin.get(`/stock/batches/${batchId}/trace`))[way].map((line) => [
      line.depth,
      line.kind,
      line.quantity,
      line.kind === 'batch' ? line.batchNo : line.partnerName,
    ]);
  const onward = [
    [1, 'batch', 50, 'F2'],
    [2, 'dispatched', 30, 'Sample Builders'],
  ];
  expect(await trace(used.batches[0].batchId, 'wentTo')).toEqual([[0, 'used', 175, null], ...onward]);
  expect(await trace(issued.batches[0].batchId, 'wentTo')).toEqual([[0, 'issued', 50, null], ...onward]);
  const [made] = (await admin.get('/stock/batches?batchNo=f2')).items;
  expect(await trace(made.id, 'cameFrom')).toEqual([
    [0, 'made', 50, null],
    [1, 'batch', 50, 'T1'],
    [2, 'received', 50, 'Sample Minerals'],
    [1, 'batch', 175, 'T3'],
    [2, 'received', 400, 'Sample Minerals'],
  ]);

  expect(await attempt('out', 1, { productId: emulsion.id, orderId })).toMatchObject(refused('use_dispatch'));
  const [production] = (await admin.get(`/stock/movements?batchId=${made.id}&type=in`)).items.filter(
    (movement) => !movement.reversesId,
  );
  expect(await reverse(production.id)).toMatchObject(refused('reverse_by_voiding'));
});

test('To buy adds what orders lack to what is below min, with the last supplier', async () => {
  const store = await openStore();
  const { admin, productId, siteId, move, reverse } = store;
  const pail = await store.addProduct({ name: 'Pail', unit: 'nos' });
  const emulsion = await store.addProduct({
    name: 'White emulsion',
    type: 'finished',
    recipe: { per: 1, materials: [{ productId, quantity: 3 }] },
  });
  const supplier = async (name) => (await store.addPartner({ name, type: 'supplier' })).id;
  await move('in', 50, { partnerId: await supplier('Sample Minerals') });
  await reverse((await move('in', 5, { partnerId: await supplier('Entered by mistake') })).id);
  expect((await admin.get('/stock/to-buy')).items).toEqual([]);

  for (const [id, min] of [
    [productId, 200],
    [pail.id, 20],
    [emulsion.id, 5],
  ])
    await admin.put(`/stock/${id}_${siteId}`, { min });
  await addOrder(store, [{ productId: emulsion.id, quantity: 100 }], 'confirmed');
  expect((await admin.get('/stock/to-buy')).items).toMatchObject([
    { productId, shortage: 250, belowMin: 150, quantity: 450, lastSupplier: { name: 'Sample Minerals' } },
    { productName: 'Pail', shortage: 0, quantity: 20, lastSupplier: null, madeHere: false },
    { productName: 'White emulsion', madeHere: true },
  ]);
});

test('the database keeps the ledger from viewers and other companies, and from being rewritten', async () => {
  const { admin, viewer, productId, siteId, body, move } = await openStore();
  await move('in', 10, { batchNo: 'T1' });
  const { admin: stranger, siteId: theirSite } = await createFactory(server);
  const opening = `select app.open_stock('${JSON.stringify([{ productId, siteId, batchKeys: ['t1'], allBatches: true }])}') as levels`;
  const denied = { cause: { code: '42501' } };
  for (const table of ['stock_levels', 'stock_movements', 'batches', 'batch_levels', 'movement_batches']) {
    expect(await admin.query(`select from ${table}`)).toHaveLength(1);
    expect([
      await viewer.query(`select from ${table}`),
      await stranger.query(`select from ${table}`),
    ]).toEqual([[], []]);
  }
  await expect(viewer.query(opening)).rejects.toMatchObject(denied);
  expect(await stranger.query(opening)).toMatchObject([
    { levels: [{ product: null, onHand: 0, batches: [] }] },
  ]);
  expect(await stranger.send('POST', '/stock/movements', body('in', 1, { siteId: theirSite }))).toMatchObject(
    refused('unknown_reference'),
  );
  await expect(admin.query('update stock_movements set change = 1')).rejects.toMatchObject(denied);
  await expect(admin.query('delete from stock_movements')).rejects.toMatchObject(denied);
});

test('a movement takes four statements, and the list of levels one', async () => {
  const { admin, move } = await openStore();
  for (const batchNo of ['T1', 'T2']) await move('in', 5, { batchNo });
  const statements = [];
  server.services.database.onStatement = (text) => statements.push(text);
  await move('out', 7);
  expect(statements.splice(0).length).toBeLessThanOrEqual(4);
  await admin.get('/stock');
  expect(statements).toHaveLength(1);
  server.services.database.onStatement = undefined;
});

test.runIf(postgresUrl)('of two Outs of all the stock at once, one is refused', async () => {
  const { move, attempt, level } = await openStore();
  for (let round = 0; round < 10; round += 1) {
    await move('in', 8);
    const replies = await Promise.all([attempt('out', 8), attempt('out', 8)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([201, 422]);
  }
  expect(await level()).toMatchObject({ onHand: 0 });
});

test.runIf(postgresUrl)('a failed test that races its receipts holds all of them', async () => {
  const { move, level, addSite, testBatch } = await openStore();
  const siteId = await addSite();
  for (let round = 0; round < 10; round += 1) {
    const batchNo = `T${round}`;
    await Promise.all([
      move('in', 1, { batchNo }),
      testBatch(batchNo, 80),
      move('in', 2, { batchNo, siteId }),
    ]);
  }
  expect([await level(), await level(siteId)]).toMatchObject([{ onHold: 10 }, { onHold: 20 }]);
});
