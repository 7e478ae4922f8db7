import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { postgresUrl } from './support/databases';
import { addOrder } from './support/orders';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();
const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

async function laboratory(testParams: object[] = [{ name: 'Moisture', unit: '%', max: 0.5 }]) {
  const factory = await createFactory(server);
  const { admin, subordinate, siteId } = factory;
  const product = await factory.addProduct({ testParams });
  const productId = product.id;
  const bodyOf = (values, fields = {}) => ({
    kind: 'raw_material',
    productId,
    readings: [values].flat().map((value, index) => ({ param: product.testParams[index].name, value })),
    ...fields,
  });
  return {
    ...factory,
    product,
    bodyOf,
    record: (values, fields?) => subordinate.post('/tests', bodyOf(values, fields)),
    attempt: (values, fields?) => subordinate.send('POST', '/tests', bodyOf(values, fields)),
    receive: (batchNo, quantity, fields = {}) =>
      admin.post('/stock/movements', {
        productId,
        siteId,
        type: 'in',
        quantity,
        reason: 'Receipt',
        batchNo,
        ...fields,
      }),
    held: async () => (await admin.get(`/stock?productId=${productId}`)).items[0].onHold,
    startOrder: (customerId) =>
      addOrder(factory, [{ productId, quantity: 100 }], 'in_production', { customerId }),
  };
}

describe('judging', () => {
  test('blank is not zero, a limit of 0 is a limit, and the server alone decides', async () => {
    const lab = await laboratory([
      { name: 'Moisture', max: 0.5 },
      { name: 'Residue', min: 0 },
    ]);
    expect(await lab.attempt([null, 0])).toMatchObject({
      status: 422,
      body: { fields: { 'readings.0.value': 'Enter a reading for Moisture' } },
    });
    const marks = async (values) => (await lab.record(values)).readings.map((reading) => reading.pass);
    expect(await marks([0, 0])).toEqual([true, true]);
    expect(await marks([0.5, -0.1])).toEqual([true, false]);
    expect(await lab.record([0.51, 0], { overallPass: true })).toMatchObject({
      overallPass: false,
      testedByName: 'Subordinate',
    });
  });

  test('bad input is refused at its field, and leaves no result', async () => {
    const lab = await laboratory([{ name: 'Gauge', kind: 'check' }]);
    const other = await lab.addProduct({ name: 'Pail', testParams: [{ name: 'Gauge' }] });
    const order = await lab.startOrder((await lab.addPartner()).id);
    const cases = [
      [{ readings: [] }, 'readings'],
      [{ readings: [{ param: 'Gauge', value: 2 }] }, 'readings.0.value'],
      [{ readings: [{ param: 'Gauge', value: '1' }] }, 'readings.0.value'],
      [
        {
          readings: [
            { param: 'Gauge', value: 1 },
            { param: 'gauge', value: 0 },
          ],
        },
        'readings.1.param',
      ],
      [
        {
          readings: [
            { param: 'Gauge', value: 1 },
            { param: 'Colour', value: 0 },
          ],
        },
        'readings.1.param',
      ],
      [{ kind: 'dispatch', orderId: order.id, productId: other.id }, 'productId'],
      ...['productId', 'orderId', 'partnerId', 'instrumentId', 'retestOf'].map((field) => [
        { [field]: randomUUID() },
        field,
      ]),
    ];
    for (const [fields, field] of cases) {
      const { status, body } = await lab.attempt(1, fields);
      expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    }
    expect((await lab.admin.get('/tests')).items).toEqual([]);
  });

  test('a result keeps its limits and its instrument as they were, and cannot be edited', async () => {
    const lab = await laboratory();
    const meter = await lab.admin.post('/instruments', {
      siteId: lab.siteId,
      name: 'Meter',
      serial: 'M1',
      lastCalibrated: '2020-01-01',
      intervalDays: 30,
    });
    const { id } = await lab.record(0.4, { instrumentId: meter.id });
    await lab.admin.patch(`/products/${lab.product.id}`, {
      version: 1,
      testParams: [{ name: 'Moisture', unit: 'ppm', max: 0.1 }],
    });
    expect(await lab.admin.get(`/tests/${id}`)).toMatchObject({
      readings: [{ unit: '%', max: 0.5, pass: true }],
      instrument: { name: 'Meter', overdue: true },
    });
    const denied = { cause: { code: '42501' } };
    await expect(lab.admin.query('update test_results set overall_pass = false')).rejects.toMatchObject(
      denied,
    );
    await expect(lab.admin.query('delete from test_results')).rejects.toMatchObject(denied);
  });
});

describe('holds', () => {
  test('a failure holds its batch until a later pass of the same kind, and voiding the pass holds it again', async () => {
    const lab = await laboratory();
    const supplier = await lab.addPartner({ name: 'Sample Minerals', type: 'supplier' });
    await lab.receive('T2', 300, { partnerId: supplier.id });
    const failure = await lab.record(0.62, { batchNo: ' t2', testedAt: minutesAgo(10) });
    expect(failure).toMatchObject({ batch: { onHold: true }, partnerName: 'Sample Minerals' });

    await lab.record(0.1, { batchNo: 'T2', kind: 'sample' });
    await lab.record(0.1, { batchNo: 'T2', testedAt: minutesAgo(20) });
    expect(await lab.held()).toBe(300);

    const pass = await lab.record(0.1, { batchNo: 'T2', retestOf: failure.id });
    expect(await lab.held()).toBe(0);
    expect((await lab.admin.get(`/tests/${failure.id}`)).retest).toEqual({ id: pass.id, overallPass: true });

    const voiding = (person, { id }) => person.send('POST', `/tests/${id}/void`, { reason: 'Wrong sample' });
    expect((await voiding(lab.subordinate, pass)).status).toBe(403);
    expect((await voiding(lab.admin, pass)).body).toMatchObject({
      voidReason: 'Wrong sample',
      voidedByName: 'Admin',
    });
    expect(await lab.held()).toBe(300);
    expect((await voiding(lab.admin, pass)).body.code).toBe('test_already_void');
    await voiding(lab.admin, failure);
    expect(await lab.held()).toBe(0);
  });

  test('a release shows on the failure, and a result dated ahead does not outrank the next', async () => {
    const lab = await laboratory();
    await lab.receive('T2', 300);
    const failure = await lab.record(0.62, { batchNo: 'T2', testedAt: minutesAgo(-600) });
    expect(failure.testedAt).toBe(failure.arrivedAt);
    await lab.admin.post(`/stock/batches/${failure.batch.id}/release`, { reason: 'For primer only' });
    expect((await lab.admin.get(`/tests/${failure.id}`)).batch).toMatchObject({
      onHold: false,
      released: true,
      releaseReason: 'For primer only',
    });
    expect((await lab.record(0.7, { batchNo: 'T2' })).batch).toMatchObject({
      onHold: true,
      released: false,
      releaseReason: null,
    });
  });

  test('a later test must measure what failed, even an optional parameter', async () => {
    const lab = await laboratory([
      { name: 'Moisture', max: 0.5 },
      { name: 'Odour', kind: 'check', optional: true },
    ]);
    expect((await lab.record([0.1], { batchNo: 'T1' })).notTested).toMatchObject([{ param: 'Odour' }]);
    const failure = await lab.record([0.1, 0], { batchNo: 'T1' });
    expect((await lab.attempt([0.1], { batchNo: 'T1' })).body.message).toBe('Enter a reading for Odour');
    expect((await lab.attempt([0.1, 1], { batchNo: 'T9', retestOf: failure.id })).body.code).toBe(
      'retest_differs',
    );
  });

  test.runIf(postgresUrl)('results arriving together leave the hold with the latest', async () => {
    const lab = await laboratory();
    await lab.receive('T2', 300);
    await Promise.all(
      [1, 2, 3, 4, 5, 6].map((age) =>
        lab.record(age === 1 ? 0.9 : 0.1, { batchNo: 'T2', testedAt: minutesAgo(age) }),
      ),
    );
    expect(await lab.held()).toBe(300);
  });
});

describe('reading', () => {
  test('filters use IST days, and search finds product, batch, order and partner', async () => {
    const lab = await laboratory();
    const customer = await lab.addPartner();
    const order = await lab.startOrder(customer.id);
    const april = await lab.record(0.1, { batchNo: 'A_1', testedAt: '2025-03-31T19:00:00Z' });
    const sample = await lab.record(0.9, { kind: 'sample', batchNo: 'AB1', orderId: order.id });
    const ids = async (query) => (await lab.subordinate.get(`/tests?${query}`)).items.map(({ id }) => id);
    for (const query of ['from=2025-04-01&to=2025-04-01', 'q=a_1', 'overallPass=true', 'batchNo=a_1']) {
      expect(await ids(query), query).toEqual([april.id]);
    }
    for (const query of [
      'kind=sample',
      'overallPass=false',
      `orderId=${order.id}`,
      `partnerId=${customer.id}`,
      'q=titanium+builders',
      `q=${order.number}`,
    ]) {
      expect(await ids(query), query).toEqual([sample.id]);
    }
    expect(await ids('to=2025-03-31')).toEqual([]);
    const { nextCursor } = await lab.admin.get('/tests?limit=1');
    expect(await ids(`cursor=${nextCursor}`)).toEqual([april.id]);
  });

  test('a viewer reads only the standing dispatch tests of orders they can see', async () => {
    const lab = await laboratory();
    const [customer, rival] = [await lab.addPartner(), await lab.addPartner({ name: 'Rival' })];
    const [order, rivalOrder] = [await lab.startOrder(customer.id), await lab.startOrder(rival.id)];
    const visible = await lab.record(0.1, { kind: 'dispatch', orderId: order.id, batchNo: 'F1' });
    const voided = await lab.record(0.1, { kind: 'dispatch', orderId: order.id });
    await lab.admin.post(`/tests/${voided.id}/void`, { reason: 'Typed twice' });
    await lab.record(0.1, { kind: 'dispatch', orderId: rivalOrder.id });
    await lab.record(0.1, { kind: 'sample', orderId: order.id });
    await lab.record(0.1, { kind: 'dispatch' });

    const tied = await lab.join('viewer', { customerId: customer.id });
    expect(await tied.query('select id from test_results')).toEqual([{ id: visible.id }]);
    expect((await tied.get('/tests')).items).toEqual([{ ...visible, batch: null }]);
    expect(await lab.viewer.query('select id from test_results')).toHaveLength(2);
    expect((await lab.viewer.send('POST', '/tests', lab.bodyOf(0.1))).status).toBe(403);
    expect(await (await createFactory(server)).admin.query('select id from test_results')).toEqual([]);
  });

  test("a dispatch's certificate has each batch's latest standing test, and none of another batch", async () => {
    const lab = await laboratory();
    const order = await lab.startOrder((await lab.addPartner()).id);
    await lab.receive('F1', 30);
    await lab.receive('F2', 20);
    await lab.receive(undefined, 5);
    await lab.record(0.9, { kind: 'sample', batchNo: 'F1', testedAt: minutesAgo(5) });
    const latest = await lab.record(0.2, { kind: 'sample', batchNo: 'F1' });
    const voided = await lab.record(0.3, { kind: 'sample', batchNo: 'F1' });
    await lab.admin.post(`/tests/${voided.id}/void`, { reason: 'Typed twice' });
    const id = randomUUID();
    await lab.admin.post(`/orders/${order.id}/dispatches`, {
      id,
      siteId: lab.siteId,
      lines: [{ lineId: order.lines[0].id, quantity: 55 }],
    });
    const lots = async (person) =>
      (await person.get(`/dispatches/${id}/certificate`)).lots.map((lot) => [
        lot.batchNo,
        lot.quantity,
        lot.test?.id,
      ]);
    expect(await lots(lab.admin)).toEqual([
      ['F1', 30, latest.id],
      ['F2', 20, undefined],
      ['', 5, undefined],
    ]);

    const ofOrder = await lab.record(0.1, { kind: 'dispatch', orderId: order.id });
    expect((await lots(lab.admin)).map((lot) => lot[2])).toEqual([latest.id, ofOrder.id, ofOrder.id]);
    expect((await lots(lab.viewer)).map((lot) => lot[2])).not.toContain(latest.id);
    const stranger = await lab.join('viewer', { customerId: (await lab.addPartner({ name: 'Rival' })).id });
    expect((await stranger.send('GET', `/dispatches/${id}/certificate`)).status).toBe(404);
  });
});

describe('products', () => {
  test('one that stock, an order, a recipe or a test uses cannot be deleted, and all but a test fix its unit', async () => {
    const uses = {
      stock: (lab) => lab.receive(undefined, 50),
      order: async (lab) => lab.startOrder((await lab.addPartner()).id),
      recipe: (lab) =>
        lab.addProduct({
          name: 'Paint',
          recipe: { per: 1, materials: [{ productId: lab.product.id, quantity: 2 }] },
        }),
      test: (lab) => lab.record(0.1),
    };
    for (const [name, use] of Object.entries(uses)) {
      const lab = await laboratory();
      const url = `/products/${lab.product.id}`;
      await use(lab);
      expect((await lab.admin.send('DELETE', url)).body.code, name).toBe('product_in_use');
      const { body } = await lab.admin.send('PATCH', url, { version: 1, unit: 'g' });
      expect(body.fieldProblems?.unit.code, name).toBe(name === 'test' ? undefined : 'unit_in_use');
    }
  });

  test('a code is unique whatever its case, archiving hides, and an unused product is deleted', async () => {
    const { admin, subordinate, addProduct } = await createFactory(server);
    const { id } = await addProduct({ code: 'TiO2' });
    const blank = [await addProduct({ code: '' }), await addProduct({ code: ' ' })];
    const repeat = await admin.send('POST', '/products', {
      name: 'Other',
      type: 'raw',
      unit: 'kg',
      code: 'TIO2 ',
    });
    expect(repeat.body.fields).toEqual({ code: 'Another product has this code' });
    expect((await subordinate.send('DELETE', `/products/${id}`)).status).toBe(403);
    await admin.patch(`/products/${id}`, { version: 1, archived: true });
    await admin.delete(`/products/${blank[0].id}`);
    expect((await admin.get('/products')).items).toEqual([blank[1]]);
    expect((await admin.get('/products?archived=true&q=tio2')).items).toMatchObject([{ id, code: 'TiO2' }]);
  });

  test('bad parameters and recipes are refused at their field, and change nothing', async () => {
    const { admin, product } = await laboratory();
    const recipeOf = (productId) => ({ recipe: { per: 1, materials: [{ productId, quantity: 1 }] } });
    const cases = [
      [{ testParams: [{ name: 'pH', min: 9, max: 7.5 }] }, 'testParams.0.min'],
      [{ testParams: [{ name: 'pH' }, { name: 'PH' }] }, 'testParams.1.name'],
      [recipeOf(product.id), 'recipe.materials.0.productId'],
      [recipeOf(randomUUID()), 'recipe.materials.0.productId'],
    ];
    for (const [changes, field] of cases) {
      const { status, body } = await admin.send('PATCH', `/products/${product.id}`, {
        version: 1,
        name: 'Changed',
        ...changes,
      });
      expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
    }
    expect(await admin.get(`/products/${product.id}`)).toEqual(product);
  });
});
