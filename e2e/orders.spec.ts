import { expect, test } from './support/fixtures';
import { tap, text } from './support/gestures';
import { addOrder } from '../apps/server/test/support/orders';

test('an order goes from draft to closed by the stepper alone', async ({ open, factory }) => {
  const product = await factory.addProduct({ name: 'White emulsion', type: 'finished', unit: 'nos' });
  const order = await addOrder(factory, [{ productId: product.id, quantity: 100 }], 'draft');
  const page = await open('orders', { as: factory.admin });
  await text(page, order.number).click();
  await expect(page).toHaveURL(new RegExp(order.id));
  for (const step of [
    'Confirm',
    'Start production',
    'Send to quality check',
    'Mark dispatched',
    'Close order',
  ]) {
    await tap(page, step);
    await tap(page.getByRole('dialog'), step);
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  expect(await factory.admin.get(`/orders/${order.id}`)).toMatchObject({
    status: 'closed',
    lines: [{ dispatched: 100 }],
  });
});
