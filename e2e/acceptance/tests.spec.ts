import { expect, test } from '../support/fixtures';
import { fill, pick, tap, text } from '../support/gestures';

test('check 5: a reading of 7.5 against limits of 5 to 7 is marked Fail, and the sample test fails overall', async ({
  open,
  factory,
}) => {
  const products = await open('products/form', { as: factory.admin });
  await fill(products, { Name: 'Primer', Unit: 'L' });
  await tap(products, 'Add testing parameter');
  await fill(products, { Parameter: 'pH', Min: 5, Max: 7 });
  await tap(products, 'Save');
  await expect(text(products, 'Saved')).toBeVisible();

  const page = await open('tests', { as: factory.admin });
  await tap(page, 'Record test');
  await tap(page, 'Sample');
  await pick(page, 'Product', 'Primer');
  await fill(page, { pH: 7.5 });
  await expect(text(page, 'Fail')).toBeVisible();
  await tap(page, 'Save');

  await expect(text(page, 'pH: 7.5')).toBeVisible();
  await expect(text(page, 'Overall: Fail')).toBeVisible();
  expect((await factory.admin.get('/tests')).items).toMatchObject([
    { kind: 'sample', overallPass: false, readings: [{ value: 7.5, pass: false }] },
  ]);
});
