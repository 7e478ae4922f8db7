import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { postgresUrl } from './support/databases';
import { addOrder } from './support/orders';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const KINDS = ['in', 'out', 'adjust', 'transfer', 'produce', 'produceForStock', 'dispatch', 'void', 'test'] as const;

const action = fc.record({
  kind: fc.constantFrom(...KINDS, 'produce', 'dispatch', 'dispatch'),
  product: fc.nat(3),
  site: fc.nat(1),
  order: fc.nat(1),
  pick: fc.nat(50),
  quantity: fc.integer({ min: 1, max: 150_000 }).map((units) => units / 10_000),
  batchNo: fc.constantFrom(undefined, undefined, 'A', 'B'),
});

/** Each query gives the rows that break its rule. */
const BREACHES = {
  'a negative level': 'select * from stock_levels where on_hand < 0 or on_hold < 0 or on_hold > on_hand',
  'a negative batch': 'select * from batch_levels where quantity < 0',
  'a level apart from its ledger': `select * from stock_levels l where on_hand <> (
    select coalesce(sum(change), 0) from stock_movements m where (m.product_id, m.site_id) = (l.product_id, l.site_id))`,
  'a batch apart from its ledger': `select * from batch_levels l where quantity <> (
    select coalesce(sum(share.change), 0) from movement_batches share join stock_movements m on m.id = share.movement_id
    where (share.batch_id, m.site_id) = (l.batch_id, l.site_id))`,
  'batches above their level': `select * from stock_levels l where on_hand < (
    select sum(quantity) from batch_levels b where (b.product_id, b.site_id) = (l.product_id, l.site_id))`,
  'a hold apart from its batches': `select * from stock_levels l where on_hold <> (
    select coalesce(sum(quantity), 0) from batch_levels b join batches on batches.id = b.batch_id and batches.on_hold
    where (b.product_id, b.site_id) = (l.product_id, l.site_id))`,
  'a line past its allowance': 'select * from order_lines where dispatched > quantity * 1.1',
  'a line apart from its entries': `select * from order_lines l where (made, dispatched) <> (
    (select coalesce(sum(quantity), 0) from production_entries where line_id = l.id and voided_at is null),
    (select coalesce(sum(quantity), 0) from dispatch_lines join dispatches d on d.id = dispatch_id where line_id = l.id and voided_at is null))`,
  'a line apart from the ledger': `select * from order_lines l where dispatched <> (
    select coalesce(-sum(change), 0) from stock_movements m
    where (m.order_id, m.product_id, m.source_kind) = (l.order_id, l.product_id, 'dispatch'))`,
};

/** Recipes and orders name the same products in opposite sequences, which is what deadlocks are made of. */
async function setUp(server) {
  const factory = await createFactory(server);
  const { admin, addProduct } = factory;
  const sites = [factory.siteId, (await admin.post('/sites', { name: 'Depot' })).id];
  const add = async (materials?) =>
    (await addProduct({
      testParams: [{ name: 'Purity', min: 1 }],
      recipe: materials && { per: 3, materials: materials.map((productId) => ({ productId, quantity: 1 })) },
    })).id;
  const raw = [await add(), await add()];
  const base = await add(raw);
  const finished = [base, await add([base, raw[1], raw[0]])];
  const products = [...raw, ...finished];
  for (const productId of products) {
    for (const siteId of sites) await admin.post('/stock/movements', { productId, siteId, type: 'in', quantity: 20, reason: 'Opening' });
  }
  const orders = await Promise.all(
    [finished, finished.toReversed()].map((ids) => addOrder(factory, ids.map((productId) => ({ productId, quantity: 25 })))),
  );
  const voidable: string[] = [];

  async function perform({ kind, product, site, order, pick, quantity, batchNo }) {
    const { id: orderId, lines } = orders[order];
    const common = { productId: products[product], siteId: sites[site], quantity, batchNo, reason: 'Work' };
    const requests = {
      in: ['/stock/movements', { ...common, type: 'in' }],
      out: ['/stock/movements', { ...common, type: 'out', orderId: product < 2 ? orderId : undefined }],
      adjust: ['/stock/movements', { ...common, type: 'adjust', quantity: pick % 2 ? quantity : -quantity }],
      transfer: ['/stock/transfers', { ...common, fromSiteId: sites[site], toSiteId: sites[1 - site] }],
      produce: [`/orders/${orderId}/production`, { ...common, lineId: lines[product % 2].id }, 'production'],
      produceForStock: ['/stock/production', common, 'production'],
      dispatch: [`/orders/${orderId}/dispatches`, { ...common, lines: lines.slice(0, 1 + (pick % 2)).map(({ id }) => ({ lineId: id, quantity })) }, 'dispatches'],
      void: [voidable[pick % voidable.length], common],
      test: ['/tests', { ...common, kind: 'sample', batchNo: batchNo ?? 'A', readings: [{ param: 'Purity', value: pick % 2 }] }],
    };
    const [path, body, collection] = requests[kind];
    if (!path) return 'nothing to void';
    const reply = await admin.send('POST', path, body);
    if (reply.status === 201 && collection) voidable.push(`/${collection}/${reply.body.id}/void`);
    return reply.status === 201 ? kind : reply.body.code;
  }
  return { admin, perform };
}

// The embedded database runs one transaction at a time, so it would prove nothing here.
describe.runIf(postgresUrl)('eight people working at once', async () => {
  if (!postgresUrl) return;
  const server = await useServer();

  test('leave every level, batch and line right, and meet no deadlock', { timeout: 180_000 }, async () => {
    const refusals = ['not_enough_stock', 'over_allowance', 'entry_already_voided'];
    const seen = new Set();
    const workers = fc.array(fc.array(action, { minLength: 15, maxLength: 15 }), { minLength: 8, maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(workers, async (plans) => {
        const { admin, perform } = await setUp(server);
        await Promise.all(
          plans.map(async (plan) => {
            for (const each of plan) seen.add(await perform(each));
          }),
        );
        expect([...KINDS, ...refusals, 'nothing to void']).toEqual(expect.arrayContaining([...seen]));
        for (const [breach, query] of Object.entries(BREACHES)) expect(await admin.query(query), breach).toEqual([]);
      }),
      // A race does not repeat on demand, so shrinking would only cost time.
      { numRuns: 6, endOnFailure: true },
    );
    expect([...seen]).toEqual(expect.arrayContaining([...KINDS, 'not_enough_stock', 'over_allowance']));
  });
});
