import { REPORT_NAMES } from '@factory-ops/domain/reports/definitions';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();

async function createPlant() {
  const factory = await createFactory(server);
  const { admin, siteId } = factory;
  const customer = await factory.addPartner();
  return {
    ...factory,
    customer,
    move: (product, type, quantity, fields = {}) =>
      admin.post('/stock/movements', {
        productId: product.id,
        siteId,
        type,
        quantity,
        reason: 'Test',
        ...fields,
      }),
    async startOrder(product, quantity, fields = {}) {
      const lines = [{ productId: product.id, quantity }];
      const order = await admin.post('/orders', {
        customerId: customer.id,
        dueDate: '2027-06-01',
        lines,
        ...fields,
      });
      await admin.post(`/orders/${order.id}/status`, { from: 'draft', to: 'confirmed' });
      return admin.post(`/orders/${order.id}/status`, { from: 'confirmed', to: 'in_production' });
    },
    dispatch: (order, quantity) =>
      admin.post(`/orders/${order.id}/dispatches`, {
        siteId,
        lines: [{ lineId: order.lines[0].id, quantity }],
      }),
  };
}

const cellsOf = ({ items }, ...keys) => items.map((row) => keys.map((key) => row[key]));
const csvRows = (file) => Papa.parse(file.toString().trimEnd(), { header: true }).data;

test('step 17: the reports for today, alike for an admin and a viewer', async () => {
  server.setClock('2027-05-10T06:00:00Z');
  const { admin, viewer, subordinate, siteId, addProduct, move, startOrder, dispatch } = await createPlant();
  const titanium = await addProduct({ testParams: [{ name: 'Moisture', max: 0.5 }] });
  const binder = await addProduct({ name: 'Acrylic binder' });
  const pail = await addProduct({ name: 'Pail', unit: 'nos' });
  const emulsion = await addProduct({ name: 'White emulsion', type: 'finished', unit: 'nos' });
  await move(titanium, 'in', 500, { batchNo: 'T1' });
  await move(binder, 'in', 1200.5);
  await move(pail, 'in', 150);
  const first = await startOrder(emulsion, 100, { number: '1' });
  const second = await startOrder(emulsion, 120, { number: '2', dueDate: '2027-05-08' });
  await move(titanium, 'in', 300, { batchNo: 'T2' });
  await move(titanium, 'in', 400, { batchNo: 'T3' });
  const readings = [{ param: 'Moisture', value: 0.62 }];
  await admin.post('/tests', { kind: 'raw_material', productId: titanium.id, batchNo: 'T2', readings });
  for (const [order, made, batchNo, sent] of [
    [first, 100, 'F1', 100],
    [second, 50, 'F2', 30],
  ]) {
    const materials = [
      [titanium, 4.5],
      [binder, 6.25],
      [pail, 1],
    ].map(([{ id }, each]) => ({ productId: id, quantity: each * made }));
    await admin.post(`/orders/${order.id}/production`, {
      siteId,
      lineId: order.lines[0].id,
      quantity: made,
      batchNo,
      materials,
    });
    await dispatch(order, sent);
  }
  const held = await admin.get('/reports/raw-materials?q=titanium');
  expect(cellsOf(held, 'onHand', 'onHold', 'available')).toEqual([[525, 300, 225]]);
  await move(titanium, 'out', 300, { batchNo: 'T2', disposal: 'return' });

  const today = 'from=2027-05-10&to=2027-05-10';
  const dispatched = await admin.get(`/reports/dispatched?${today}`);
  expect(cellsOf(dispatched, 'orderNumber', 'quantity', 'batches')).toEqual([
    ['1', 100, 'F1'],
    ['2', 30, 'F2'],
  ]);
  expect(dispatched.summary).toEqual({
    rowCount: 2,
    units: [
      { unit: 'nos', rowCount: 2, totals: { quantity: 130 }, chart: [{ label: '2027-05-10', value: 130 }] },
    ],
  });
  const raw = await admin.get(`/reports/raw-materials?siteId=${siteId}`);
  expect(cellsOf(raw, 'productName', 'available')).toEqual([
    ['Acrylic binder', 263],
    ['Pail', 0],
    ['Titanium dioxide', 225],
  ]);
  expect(raw.summary.units.map(({ unit, totals }) => [unit, totals.available])).toEqual([
    ['kg', 488],
    ['nos', 0],
  ]);
  expect(cellsOf(await admin.get('/reports/pending-orders'), 'orderNumber', 'pending', 'daysLate')).toEqual([
    ['2', 90, 2],
  ]);

  for (const name of REPORT_NAMES) {
    for (const path of [`/reports/${name}?${today}`, `/reports/${name}?format=csv`]) {
      expect(await viewer.get(path)).toEqual(await admin.get(path));
      expect((await subordinate.send('GET', path)).status).toBe(403);
    }
  }
});

test('a dispatch at 19:00 UTC on 31 March is in the reports for 1 April', async () => {
  server.setClock('2027-03-31T18:00:00Z');
  const { admin, addProduct, move, startOrder, dispatch } = await createPlant();
  const product = await addProduct();
  await move(product, 'in', 10);
  const order = await startOrder(product, 4);
  server.setClock('2027-03-31T19:00:00Z');
  await dispatch(order, 4);
  const on = (name, day) => admin.get(`/reports/${name}?from=${day}&to=${day}`);
  expect((await on('dispatched', '2027-03-31')).items).toEqual([]);
  expect(cellsOf(await on('dispatched', '2027-04-01'), 'date', 'quantity')).toEqual([['2027-04-01', 4]]);
  expect(cellsOf(await on('stock-register', '2027-03-31'), 'opening', 'in', 'out', 'closing')).toEqual([
    [0, 10, 0, 10],
  ]);
  expect(cellsOf(await on('stock-register', '2027-04-01'), 'opening', 'in', 'out', 'closing')).toEqual([
    [10, 0, 4, 6],
  ]);
});

test('a voided dispatch leaves the reports, and the register adds up exactly', async () => {
  const { admin, addProduct, move, startOrder, dispatch } = await createPlant();
  const product = await addProduct();
  await move(product, 'in', 0.3);
  await move(product, 'out', 0.1);
  await move(product, 'adjust', -0.05);
  const sent = await dispatch(await startOrder(product, 1), 0.15);
  await admin.post(`/dispatches/${sent.id}/void`, { reason: 'Wrong order' });
  expect((await admin.get('/reports/dispatched')).summary).toEqual({ rowCount: 0, units: [] });
  const register = await admin.get('/reports/stock-register');
  expect(register.summary.units[0].totals).toEqual({
    opening: 0,
    in: 0.3,
    out: 0.1,
    adjusted: -0.05,
    closing: 0.15,
  });
});

test('the database shows a tied viewer one customer, and others nothing', async () => {
  const plant = await createPlant();
  const product = await plant.addProduct();
  await plant.move(product, 'in', 10);
  const other = await plant.addPartner({ name: 'Other' });
  await plant.dispatch(await plant.startOrder(product, 5), 1);
  await plant.dispatch(await plant.startOrder(product, 5, { customerId: other.id }), 2);
  const tied = await plant.join('viewer', { customerId: other.id });
  const stranger = (await createFactory(server)).admin;
  const counts = async (person) =>
    Object.values(
      (
        await person.query(`select
      (select count(*)::int from app.report_dispatched) as dispatched,
      (select count(*)::int from app.report_pending) as pending,
      (select count(*)::int from app.report_stock('-infinity', 'infinity')) as stock`)
      )[0],
    );
  expect(await counts(plant.viewer)).toEqual([2, 2, 1]);
  expect(await counts(tied)).toEqual([1, 1, 0]);
  expect(await counts(plant.subordinate)).toEqual([0, 0, 0]);
  expect(await counts(stranger)).toEqual([0, 0, 0]);
  expect(cellsOf(await tied.get('/reports/dispatched'), 'customerName', 'quantity')).toEqual([['Other', 2]]);
  expect((await tied.send('GET', '/reports/stock-register?format=csv')).status).toBe(403);
});

test('text stays text in CSV and xlsx, and a negative number stays a number', async () => {
  const { admin, addProduct, addPartner, move, startOrder, dispatch } = await createPlant();
  const product = await addProduct({ name: 'हल्दी, "A" ₹' });
  await move(product, 'in', 20);
  await move(product, 'adjust', -5);
  const customerId = (await addPartner({ name: '=1+1' })).id;
  const { date } = await dispatch(await startOrder(product, 2.5, { customerId, number: '00042' }), 2.5);

  const csv = await admin.get('/reports/dispatched?format=csv');
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csvRows(csv)).toMatchObject([
    { Product: 'हल्दी, "A" ₹', Customer: "'=1+1", Order: '00042', Quantity: '2.5' },
  ]);
  expect(csvRows(await admin.get('/reports/stock-register?format=csv'))[0].Adjusted).toBe('-5');
  const [, row] = await readSheet(await admin.get('/reports/dispatched?format=xlsx'));
  expect(row.slice(0, 6)).toEqual([new Date(date), '00042', '=1+1', 'हल्दी, "A" ₹', null, 2.5]);
});

test('an export holds every row, and a stalled download holds up nobody', async () => {
  const { admin, addProduct, startOrder, dispatch } = await createPlant();
  const { id } = await dispatch(await startOrder(await addProduct(), 1), 1);
  await server.services.database.pool.query(`
    with copies as (
      insert into dispatches (company_id, id, number, year, serial, order_id, site_id, date, by_id, at, arrived_at)
      select company_id, gen_random_uuid(), 'D' || n, year, n, order_id, site_id, date - n % 3, by_id, at, at
      from dispatches, generate_series(2, 4500) n where id = '${id}' returning id)
    insert into dispatch_lines (company_id, dispatch_id, line_id, order_id, product_id, quantity)
    select company_id, copies.id, line_id, order_id, product_id, 1 from copies, dispatch_lines where dispatch_id = '${id}'`);

  const url = '/reports/dispatched?format=csv';
  const stalled = await server.app.inject({ url, headers: admin.headers(), payloadAsStream: true });
  const preview = await admin.get('/reports/dispatched');
  expect([preview.items.length, preview.summary.units[0].totals.quantity]).toEqual([50, 4500]);
  const numbers = csvRows(Buffer.concat(await stalled.stream().toArray())).map((row) => row.Dispatch);
  expect([numbers.length, new Set(numbers).size]).toEqual([4500, 4500]);
  expect(await readSheet(await admin.get('/reports/dispatched?format=xlsx'))).toHaveLength(4501);
});

test('a period that runs backwards is refused at its field', async () => {
  const { admin } = await createFactory(server);
  const { status, body } = await admin.send('GET', '/reports/dispatched?from=2027-02-01&to=2027-01-01');
  expect([status, Object.keys(body.fields)]).toEqual([422, ['to']]);
});
