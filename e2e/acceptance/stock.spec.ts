import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { fill, tap, text } from '../support/gestures';

test('check 3: an Out below the min reads Low; check 4: an Out beyond the stock is refused', async ({
  open,
  factory,
}) => {
  const { admin } = factory;
  const [site] = (await admin.get('/sites')).items;
  const product = await admin.post('/products', { id: randomUUID(), name: 'Talc', type: 'raw', unit: 'kg' });
  const level = `stock/${product.id}_${site.id}`;
  await admin.post('/stock/movements', {
    id: randomUUID(),
    productId: product.id,
    siteId: site.id,
    type: 'in',
    quantity: 12,
    reason: 'Opening stock',
  });

  const page = await open(level, { as: admin });
  await tap(page, 'Edit min and max');
  await fill(page, { Min: 10, Max: 100 });
  await tap(page, 'Save');
  await expect(text(page, '100 kg')).toBeVisible();
  await expect(text(page, '12 kg')).toBeVisible();
  await expect(text(page, 'Normal')).toBeVisible();

  await test.step('check 3: an Out of 5 leaves 7, and the badge reads Low', async () => {
    await tap(page, 'Out');
    await fill(page, { Quantity: 5, Reason: 'Issued to the floor' });
    await tap(page, 'Save');
    await expect(text(page, '7 kg')).toBeVisible();
    await expect(text(page, 'Low')).toBeVisible();
  });

  await test.step('check 4: an Out of 20 is refused, and 7 stay on hand', async () => {
    await tap(page, 'Out');
    await fill(page, { Quantity: 20, Reason: 'Issued to the floor' });
    await tap(page, 'Save');
    await expect(text(page, 'Not enough stock').first()).toBeVisible();
    await tap(page, 'Back');
    await tap(page, 'Discard');
    await expect(text(page, '7 kg')).toBeVisible();
    expect((await admin.get(`/${level}`)).onHand).toBe(7);
  });
});
