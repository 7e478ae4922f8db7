import { randomUUID } from 'node:crypto';

import { needFor } from '@factory-ops/domain/orders/materials';
import { describe, expect, test } from 'vitest';

import { addOrder } from './support/orders';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();

const outcome = ({ status, body }) => (status < 300 ? 'ok' : `${status} ${body.code}`);

/** An order for 100 emulsion, of which 10 take 45 titanium and 10 pails. */
async function setUp() {
  const factory = await createFactory(server);
  const { admin, subordinate, siteId, addProduct } = factory;
  const titanium = await addProduct();
  const pail = await addProduct({ name: 'Pail', unit: 'nos' });
  const paint = await addProduct({
    name: 'White emulsion',
    type: 'finished',
    unit: 'nos',
    testParams: [{ name: 'Viscosity', min: 95, max: 110 }],
    recipe: {
      per: 10,
      materials: [
        { productId: titanium.id, quantity: 45 },
        { productId: pail.id, quantity: 10 },
      ],
    },
  });
  const move = (type, product, quantity, fields = {}) =>
    subordinate.post('/stock/movements', {
      type,
      productId: product.id,
      siteId,
      quantity,
      reason: 'Stores',
      ...fields,
    });
  await move('in', titanium, 400);
  await move('in', pail, 150);
  const order = await addOrder(factory, [{ productId: paint.id, quantity: 100 }]);
  const lineId = order.lines[0].id;
  return {
    ...factory,
    titanium,
    pail,
    paint,
    order,
    lineId,
    move,
    read: () => admin.get(`/orders/${order.id}`),
    produce: (quantity, fields = {}) =>
      subordinate.send('POST', `/orders/${order.id}/production`, { siteId, lineId, quantity, ...fields }),
    dispatch: (quantity, fields = {}, person = subordinate) =>
      person.send('POST', `/orders/${order.id}/dispatches`, {
        siteId,
        lines: [{ lineId, quantity }],
        ...fields,
      }),
    onHand: async () => {
      const { items } = await admin.get(`/stock?siteId=${siteId}`);
      return [titanium, pail, paint].map(
        ({ id }) => items.find((level) => level.productId === id)?.onHand ?? 0,
      );
    },
  };
}

describe('materials', () => {
  test('the order keeps the recipe that it was confirmed with, and no viewer sees it', async () => {
    const { admin, viewer, paint, order, read } = await setUp();
    await admin.patch(`/products/${paint.id}`, { version: 1, recipe: null });
    expect((await read()).materials).toMatchObject([
      { productName: 'Titanium dioxide', need: 450, issued: 0, available: 400, shortage: 50 },
      { productName: 'Pail', need: 100, available: 150, shortage: 0 },
    ]);
    expect((await viewer.get(`/orders/${order.id}`)).materials).toEqual([]);
    expect(await viewer.query('select * from order_materials')).toEqual([]);
    await admin.post(`/orders/${order.id}/status`, { from: 'in_production', to: 'cancelled' });
    expect((await read()).materials[0].shortage).toBe(0);
  });

  test('a line added later gets its recipe, rounded up as the app rounds it', async () => {
    const { admin, order, titanium, addProduct } = await setUp();
    const putty = await addProduct({
      name: 'Putty',
      recipe: { per: 3, materials: [{ productId: titanium.id, quantity: 1 }] },
    });
    const changed = await admin.patch(`/orders/${order.id}`, {
      version: 1,
      lines: [{ productId: putty.id, quantity: 100 }],
    });
    expect(changed.materials).toMatchObject([{ need: needFor(100, { quantity: 1, per: 3 }) }]);
    expect(changed.materials[0].need).toBe(33.3334);
  });

  test('what was issued by hand is used once, before any more is taken', async () => {
    const { admin, order, titanium, move, produce, read, onHand } = await setUp();
    const mistake = await move('out', titanium, 7, { orderId: order.id });
    await admin.post(`/stock/movements/${mistake.id}/reverse`, { reason: 'Wrong order' });
    await move('out', titanium, 100, { orderId: order.id });
    const { body: first } = await produce(20);
    expect(await onHand()).toEqual([300, 130, 20]);
    await produce(8, { rejected: 2 });
    expect(await onHand()).toEqual([265, 120, 28]);
    // The two rejects must be made again, which takes 9 more than the order first needed.
    expect((await read()).materials[0]).toMatchObject({ need: 450, issued: 135, unused: 0, shortage: 59 });
    await admin.post(`/production/${first.id}/void`, { reason: 'Counted twice' });
    expect((await read()).materials[0]).toMatchObject({ issued: 135, unused: 90 });
  });
});

describe('production', () => {
  test('a refusal names every missing material, and changes no level', async () => {
    const { produce, onHand, read } = await setUp();
    const { body } = await produce(160);
    expect(body.message).toBe('Not enough stock');
    expect(body.details.shortages.map(({ productName }) => productName)).toEqual([
      'Titanium dioxide',
      'Pail',
    ]);
    expect(await onHand()).toEqual([400, 150, 0]);
    expect(await read()).toMatchObject({ production: [], lines: [{ made: 0 }] });
  });

  test('amounts can be corrected, down to none, and an entry may be all rejects', async () => {
    const { produce, onHand, titanium, read } = await setUp();
    await produce(10, { materials: [{ productId: titanium.id, quantity: 44.5 }] });
    await produce(10, { materials: [] });
    await produce(0, { rejected: 1 });
    expect(await onHand()).toEqual([351, 149, 20]);
    expect((await read()).lines).toMatchObject([{ made: 20, rejected: 1 }]);
    expect(outcome(await produce(0))).toBe('422 nothing_produced');
    expect((await produce(1, { lineId: randomUUID() })).body.fields).toHaveProperty('lineId');
  });

  test('it needs an order in production, or none', async () => {
    const factory = await setUp();
    const { subordinate, siteId, paint, onHand } = factory;
    const early = await addOrder(factory, [{ productId: paint.id, quantity: 1 }], 'confirmed');
    const entry = { siteId, lineId: early.lines[0].id, quantity: 2 };
    expect(outcome(await subordinate.send('POST', `/orders/${early.id}/production`, entry))).toBe(
      '422 not_in_production',
    );
    expect(
      outcome(await subordinate.send('POST', `/orders/${early.id}/dispatches`, { siteId, lines: [entry] })),
    ).toBe('422 not_dispatchable');
    await subordinate.post('/stock/production', { siteId, productId: paint.id, quantity: 2 });
    expect(await onHand()).toEqual([391, 148, 2]);
  });
});

describe('dispatch', () => {
  test('part dispatches record their batches, up to 10% over, once for each id', async () => {
    const { produce, dispatch, read, lineId, onHand } = await setUp();
    await produce(60, { batchNo: 'F1', materials: [] });
    await produce(60, { batchNo: 'F2', materials: [] });
    const once = {
      id: randomUUID(),
      lines: [
        { lineId, quantity: 10 },
        { lineId, quantity: 60, batchNo: 'f1' },
      ],
    };
    const replies = await Promise.all([dispatch(0, once), dispatch(0, once)]);
    expect(replies[1].body).toEqual(replies[0].body);
    expect(replies[0].body.lines).toMatchObject([
      {
        quantity: 70,
        batches: [
          { batchNo: 'F1', quantity: 60 },
          { batchNo: 'F2', quantity: 10 },
        ],
      },
    ]);
    expect((await dispatch(40.0001)).body.message).toBe(
      'At most 40 nos more can leave, which is 10% over the order',
    );
    expect(outcome(await dispatch(40))).toBe('ok');
    expect(await read()).toMatchObject({ status: 'in_production', lines: [{ dispatched: 110, pending: 0 }] });
    expect((await onHand())[2]).toBe(10);
  });

  test('a refusal says where the goods are', async () => {
    const { admin, produce, dispatch } = await setUp();
    const depot = await admin.post('/sites', { name: 'Depot' });
    await produce(30);
    const { body } = await dispatch(20, { siteId: depot.id });
    expect(body.details.shortages).toMatchObject([
      { wanted: 20, available: 0, elsewhere: [{ siteName: 'Plant', available: 30 }] },
    ]);
  });

  test('after a failed dispatch test, it takes a retest, or an admin and a reason', async () => {
    const { admin, subordinate, order, paint, dispatch } = await setUp();
    const testIt = (value) =>
      subordinate.post('/tests', {
        kind: 'dispatch',
        productId: paint.id,
        orderId: order.id,
        readings: [{ param: 'Viscosity', value }],
      });
    await testIt(112);
    expect(outcome(await dispatch(1, { overrideReason: 'Urgent' }))).toBe('422 failed_test_needs_admin');
    expect(outcome(await dispatch(1, {}, admin))).toBe('422 failed_test_needs_reason');
    expect((await dispatch(1, { overrideReason: 'Customer accepts' }, admin)).body.overrideReason).toBe(
      'Customer accepts',
    );
    const pass = await testIt(104);
    expect(outcome(await dispatch(1))).toBe('ok');
    await admin.post(`/tests/${pass.id}/void`, { reason: 'Wrong sample' });
    expect(outcome(await dispatch(1))).toBe('422 failed_test_needs_admin');
  });

  test('its date is an IST day, at most 7 days before it was written', async () => {
    const { dispatch } = await setUp();
    server.setClock('2027-03-31T19:00:00Z');
    expect((await dispatch(1)).body).toMatchObject({ date: '2027-04-01', number: 'DN/27-28/0001' });
    expect((await dispatch(1, { date: '2027-03-25' })).body).toMatchObject({
      date: '2027-03-25',
      number: 'DN/26-27/0001',
    });
    expect(outcome(await dispatch(1, { date: '2027-03-24' }))).toBe('422 dated_too_early');
    expect(outcome(await dispatch(1, { date: '2027-04-02' }))).toBe('422 dated_in_future');
    expect((await dispatch(1, { date: '2027-03-10', queuedAt: '2027-03-10T08:00:00Z' })).body.date).toBe(
      '2027-03-10',
    );
  });
});

test('an admin voids an entry once, unless stock would go negative; cancelling moves nothing back', async () => {
  const { admin, subordinate, order, produce, dispatch, onHand, read } = await setUp();
  const made = (await produce(20, { batchNo: 'F1' })).body;
  const sent = (await dispatch(15)).body;
  await admin.post(`/orders/${order.id}/status`, { from: 'in_production', to: 'cancelled' });
  expect(await onHand()).toEqual([310, 130, 5]);
  const undo = async (person, path, { id }) =>
    outcome(await person.send('POST', `/${path}/${id}/void`, { reason: 'Mistake' }));

  expect(await undo(subordinate, 'dispatches', sent)).toBe('403 forbidden');
  expect(await undo(admin, 'production', made)).toBe('422 not_enough_stock');
  expect(await undo(admin, 'dispatches', sent)).toBe('ok');
  expect(await undo(admin, 'dispatches', sent)).toBe('422 entry_already_voided');
  expect(await undo(admin, 'production', made)).toBe('ok');
  expect(await onHand()).toEqual([400, 150, 0]);
  expect(await read()).toMatchObject({
    lines: [{ made: 0, dispatched: 0 }],
    dispatches: [{ voidedByName: 'Admin', voidReason: 'Mistake' }],
  });
});
