import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { postgresUrl } from './support/databases';
import { addOrder } from './support/orders';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();

async function setUp() {
  const factory = await createFactory(server);
  const paint = await factory.addProduct({
    name: 'White emulsion',
    type: 'finished',
    unit: 'nos',
    specParams: [{ name: 'Shade', value: 'White' }],
  });
  const order = (quantity, status?, fields?) =>
    addOrder(factory, [{ productId: paint.id, quantity }], status, fields);
  return { ...factory, paint, order };
}

const step = (person, order, to, fields = {}) =>
  person.send('POST', `/orders/${order.id}/status`, { from: order.status, to, ...fields });
const outcome = ({ status, body }) => (status < 300 ? 'ok' : `${status} ${body.code}`);

describe('writing an order', () => {
  test('numbers follow the April-to-March year in IST, and can be typed over', async () => {
    const { admin, order, addPartner, paint } = await setUp();
    server.setClock('2027-03-31T18:29:00Z');
    expect((await order(1, 'draft')).number).toBe('WO/26-27/0001');
    await order(1, 'draft', { number: 'wo/26-27/0041' });
    expect(await admin.get('/orders/next-number')).toEqual({ number: 'WO/26-27/0042' });
    server.setClock('2027-03-31T18:30:00Z');
    expect((await order(1, 'draft')).number).toBe('WO/27-28/0001');

    const body = {
      customerId: (await addPartner()).id,
      dueDate: '2027-05-01',
      lines: [{ productId: paint.id, quantity: 1 }],
    };
    expect((await admin.send('POST', '/orders', { ...body, number: ' WO/26-27/0041 ' })).body.fields).toEqual(
      { number: 'Another order has this number' },
    );
  });

  test("a line takes its product's unit and specifications", async () => {
    const { order } = await setUp();
    expect((await order(2.5, 'draft')).lines).toMatchObject([
      { unit: 'nos', quantity: 2.5, pending: 2.5, specs: [{ key: 'Shade', value: 'White' }] },
    ]);
  });

  test('bad input is refused at its field, and nothing is half written', async () => {
    const { admin, paint, addPartner, order } = await setUp();
    const other = await order(5, 'draft');
    const line = { productId: paint.id, quantity: 1 };
    const twice = { ...line, id: randomUUID() };
    const supplier = await addPartner({ type: 'supplier' });
    for (const [changes, field] of [
      [{ customerId: supplier.id }, 'customerId'],
      [{ lines: [] }, 'lines'],
      [{ lines: [line, { ...line, productId: randomUUID() }] }, 'lines.1.productId'],
      [{ lines: [{ ...line, quantity: 0 }] }, 'lines.0.quantity'],
      [{ lines: [twice, twice] }, 'lines.1.id'],
      [{ lines: [{ ...line, id: other.lines[0].id }] }, 'lines'],
      [{ dueDate: '2027-02-30' }, 'dueDate'],
    ]) {
      const reply = await admin.send('POST', '/orders', {
        customerId: other.customerId,
        dueDate: '2027-05-01',
        lines: [line],
        ...changes,
      });
      expect(Object.keys(reply.body.fields)).toEqual([field]);
    }
    expect((await admin.get('/orders')).items).toMatchObject([{ id: other.id, lines: [{ quantity: 5 }] }]);
  });

  test('lines can be edited until dispatch, never below what has left', async () => {
    const { admin, order, paint, siteId, addProduct, addPartner } = await setUp();
    const made = await order(100);
    const primer = await addProduct({ name: 'Primer' });
    const edit = (changes) => admin.send('PATCH', `/orders/${made.id}`, { version: 1, ...changes });
    await admin.post(`/orders/${made.id}/dispatches`, {
      siteId,
      lines: [{ lineId: made.lines[0].id, quantity: 30 }],
    });

    expect(outcome(await edit({ lines: [{ productId: paint.id, quantity: 29 }] }))).toBe(
      '422 below_dispatched',
    );
    expect(outcome(await edit({ lines: [{ productId: primer.id, quantity: 5 }] }))).toBe('422 line_in_use');
    expect(outcome(await edit({ customerId: (await addPartner()).id }))).toBe('422 customer_fixed');
    const { body } = await edit({
      lines: [
        { productId: primer.id, quantity: 5 },
        { productId: paint.id, quantity: 30 },
      ],
    });
    expect(body.lines).toMatchObject([
      { productName: 'Primer' },
      { id: made.lines[0].id, quantity: 30, pending: 0 },
    ]);
    expect(outcome(await edit({ note: 'Late' }))).toBe('409 stale');

    await step(admin, (await step(admin, body, 'quality_check')).body, 'dispatched');
    expect(outcome(await edit({ version: 2, lines: body.lines }))).toBe('422 lines_fixed');
  });

  test('only a draft can be deleted', async () => {
    const { admin, order } = await setUp();
    expect(outcome(await admin.send('DELETE', `/orders/${(await order(1, 'confirmed')).id}`))).toBe(
      '422 only_drafts_deleted',
    );
    await admin.delete(`/orders/${(await order(1, 'draft')).id}`);
    expect((await admin.get('/orders')).items).toHaveLength(1);
  });
});

describe('steps', () => {
  test('with no recipe, batch or stock, the stepper alone takes an order from draft to closed', async () => {
    const { admin, subordinate, viewer, order } = await setUp();
    let current = await order(100, 'draft');
    expect(outcome(await step(viewer, current, 'confirmed'))).toBe('403 forbidden');
    expect(outcome(await step(admin, current, 'in_production'))).toBe('422 not_the_next_step');
    for (const to of ['confirmed', 'in_production', 'quality_check', 'dispatched'])
      current = (await step(subordinate, current, to)).body;
    expect(current.dispatches).toMatchObject([{ siteName: 'Plant', lines: [{ quantity: 100 }] }]);
    expect(await admin.query('select id from stock_movements')).toEqual([]);

    for (const to of ['closed', 'cancelled'])
      expect(outcome(await step(subordinate, current, to))).toBe('403 forbidden');
    await expect(subordinate.query(`update orders set status = 'closed'`)).rejects.toMatchObject({
      cause: { code: '42501' },
    });
    current = (await step(admin, current, 'closed')).body;
    expect(current.events.map((event) => event.byName)).toEqual([...Array(4).fill('Subordinate'), 'Admin']);
    expect(outcome(await step(admin, current, 'cancelled'))).toBe('422 order_ended');
    expect(outcome(await admin.send('PATCH', `/orders/${current.id}`, { version: 1, note: 'x' }))).toBe(
      '422 order_ended',
    );
    expect(
      outcome(await admin.send('POST', `/dispatches/${current.dispatches[0].id}/void`, { reason: 'x' })),
    ).toBe('422 order_ended');
  });

  test('two people tapping together move it one step', async () => {
    const { admin, subordinate, order } = await setUp();
    const made = await order(1, 'quality_check');
    const replies = await Promise.all([admin, subordinate].map((person) => step(person, made, 'dispatched')));
    expect(replies.map(outcome).sort()).toEqual(['422 order_moved', 'ok']);
    expect((await admin.get(`/orders/${made.id}`)).dispatches).toHaveLength(1);
  });

  test.runIf(postgresUrl)(
    'orders and dispatches made together get numbers without gaps or repeats',
    async () => {
      const { order } = await setUp();
      const made = await Promise.all([1, 2, 3, 4, 5, 6].map(() => order(1, 'dispatched')));
      const serials = (numbers) => numbers.map((number) => Number(number.slice(-4))).sort();
      expect(serials(made.map(({ number }) => number))).toEqual([1, 2, 3, 4, 5, 6]);
      expect(serials(made.map(({ dispatches }) => dispatches[0].number))).toEqual([1, 2, 3, 4, 5, 6]);
    },
  );

  test('with several sites, dispatching needs one named', async () => {
    const { admin, order, siteId, join } = await setUp();
    const depot = await admin.post('/sites', { name: 'Depot' });
    const made = await order(1, 'quality_check');
    expect((await step(admin, made, 'dispatched')).body.fields).toEqual({ siteId: 'This is required' });
    const storekeeper = await join('subordinate', { siteIds: [depot.id] });
    expect(outcome(await step(storekeeper, made, 'dispatched', { siteId }))).toBe('403 site_not_yours');
    expect((await step(storekeeper, made, 'dispatched')).body.dispatches).toMatchObject([
      { siteName: 'Depot' },
    ]);
  });

  test('staff may end it 10% short; more takes an admin and a reason, which no viewer sees', async () => {
    const { admin, subordinate, viewer, order, siteId } = await setUp();
    const [near, far] = [await order(100, 'quality_check'), await order(100, 'quality_check')];
    const send = (made, quantity, fields) =>
      subordinate.send('POST', `/orders/${made.id}/dispatches`, {
        siteId,
        lines: [{ lineId: made.lines[0].id, quantity }],
        ...fields,
      });

    expect(outcome(await send(near, 90, { last: true }))).toBe('ok');
    expect(await admin.get(`/orders/${near.id}`)).toMatchObject({
      status: 'dispatched',
      lines: [{ pending: 10 }],
    });
    expect(outcome(await send(far, 89.9999, { last: true, reason: 'x' }))).toBe('422 short_needs_admin');
    expect(outcome(await send(far, 89.9999))).toBe('ok');
    expect(outcome(await step(admin, far, 'dispatched', { short: true }))).toBe('422 short_needs_reason');
    const { body } = await step(admin, far, 'dispatched', { short: true, reason: 'Customer owes us' });
    expect(body.dispatches).toHaveLength(1);
    expect(body.events.at(-1)).toMatchObject({ short: true, reason: 'Customer owes us' });
    expect(JSON.stringify(await viewer.get(`/orders/${far.id}`))).not.toContain('owes');
    expect(await viewer.query('select * from entry_reasons')).toEqual([]);
  });
});

describe('reading', () => {
  test('the list filters, searches, pages and counts', async () => {
    const { admin, order, addPartner } = await setUp();
    const late = await order(1, 'in_production', { number: 'A-100%', dueDate: '2020-01-01' });
    const done = await order(1, 'dispatched', { number: 'A-1001', dueDate: '2020-01-01' });
    const draft = await order(1, 'draft', { customerId: (await addPartner({ name: 'Metro Homes' })).id });
    const ids = async (query) => (await admin.get(`/orders?${query}`)).items.map(({ id }) => id);

    expect(await ids('open=true')).toEqual([draft.id, late.id]);
    expect(await ids('open=false')).toEqual([done.id]);
    expect(await ids('overdue=true')).toEqual([late.id]);
    expect(await ids('status=dispatched')).toEqual([done.id]);
    expect(await ids(`customerId=${late.customerId}`)).toEqual([late.id]);
    expect(await ids('q=a-100%25')).toEqual([late.id]);
    expect(await ids('q=metro')).toEqual([draft.id]);
    expect(await ids(`cursor=${(await admin.get('/orders?limit=2')).nextCursor}`)).toEqual([late.id]);
    expect(await admin.get('/orders/counts')).toEqual({
      open: 2,
      overdue: 1,
      inProduction: 1,
      qualityCheck: 0,
    });
  });

  test('a page of orders and a whole order each take one query', async () => {
    const { admin, order } = await setUp();
    const { id } = await order(1, 'dispatched');
    const statements = [];
    server.services.database.onStatement = (text) => statements.push(text);
    await admin.get('/orders');
    await admin.get(`/orders/${id}`);
    server.services.database.onStatement = undefined;
    expect(statements).toHaveLength(2);
  });

  test("a viewer tied to a customer reads only that customer's orders past draft, with or without a route", async () => {
    const { admin, order, join, siteId, paint } = await setUp();
    const [theirs, others] = [await order(5), await order(5)];
    const draft = await order(5, 'draft', { customerId: theirs.customerId });
    for (const { id, lines } of [theirs, others]) {
      await admin.post(`/orders/${id}/production`, { siteId, lineId: lines[0].id, quantity: 5 });
      await admin.post(`/orders/${id}/dispatches`, { siteId, lines: [{ lineId: lines[0].id, quantity: 2 }] });
    }
    await admin.post('/stock/production', { siteId, productId: paint.id, quantity: 1 });
    const viewer = await join('viewer', { customerId: theirs.customerId });

    expect((await viewer.get('/orders')).items).toMatchObject([
      { id: theirs.id, customerName: 'Sample Builders' },
    ]);
    expect(await viewer.get(`/orders/${theirs.id}`)).toEqual(await admin.get(`/orders/${theirs.id}`));
    for (const { id } of [others, draft])
      expect((await viewer.send('GET', `/orders/${id}`)).status).toBe(404);
    for (const table of [
      'order_lines',
      'order_events',
      'dispatches',
      'dispatch_lines',
      'production_entries',
    ]) {
      expect(await viewer.query(`select distinct order_id from ${table}`), table).toEqual([
        { order_id: theirs.id },
      ]);
    }
  });
});
