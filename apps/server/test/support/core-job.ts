import { equal } from 'node:assert/strict';

import { formWith, sendPhoto } from './files';

/** Takes one order from its customer to closed, through any client that has `get` and `post`. */
export async function runCoreJob(admin, siteId: string) {
  const customer = await admin.post('/partners', { name: 'हल्दी "Builders", ₹\\', type: 'customer' });
  const product = await admin.post('/products', {
    name: 'White emulsion',
    type: 'finished',
    unit: 'nos',
    testParams: [{ name: 'Viscosity', unit: 'KU', min: 95, max: 110 }],
  });
  const productId = product.id;
  const order = await admin.post('/orders', {
    customerId: customer.id,
    dueDate: '2099-01-01',
    lines: [{ productId, quantity: 100, specs: [{ key: 'shade', value: 'white' }] }],
  });
  const step = (from, to) => admin.post(`/orders/${order.id}/status`, { from, to, siteId });
  await step('draft', 'confirmed');
  await step('confirmed', 'in_production');
  const photo = await sendPhoto(admin);
  const upload = await admin.post('/uploads', {
    siteId,
    orderId: order.id,
    comment: 'Mixed\nand filled',
    photoPaths: [photo],
  });
  const movement = await admin.post('/stock/movements', {
    productId,
    siteId,
    type: 'in',
    quantity: 112.5,
    reason: 'Made',
    batchNo: 'F1',
  });
  await step('in_production', 'quality_check');
  const readings = [{ param: 'Viscosity', value: 104 }];
  const result = await admin.post('/tests', {
    kind: 'dispatch',
    productId,
    orderId: order.id,
    batchNo: 'F1',
    readings,
  });
  await step('quality_check', 'dispatched');
  equal((await step('dispatched', 'closed')).status, 'closed');
  equal((await admin.get(`/stock?productId=${productId}`)).items[0].onHand, 12.5);
  const { path: filePath } = await admin.post('/files', formWith('Wear gloves', 'solvents.txt'));
  const document = await admin.post('/documents', { title: 'Solvents', folder: 'Safety', filePath });
  return { customer, product, order, photo, upload, movement, result, document };
}
