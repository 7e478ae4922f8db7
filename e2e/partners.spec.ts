import { expect, PHONE, TABLET, test } from './support/fixtures';
import { field, fill, tap, text } from './support/gestures';

test('an admin adds, edits and archives a partner, and nothing typed is lost on the way', async ({
  open,
  factory,
  server,
}) => {
  const page = await open('partners', { as: factory.admin });
  await expect(text(page, 'No partners yet')).toBeVisible();
  await tap(page, 'Create');
  await fill(page, {
    Name: 'Sample Minerals',
    GSTIN: '24AAACM2222B1ZF',
    Phone: '98765 43210',
    Materials: 'Titanium, Talc',
  });
  await tap(page, 'Supplier');
  await tap(page, 'Save');
  await expect(text(page, 'This is not a valid GSTIN. Check all 15 characters')).toBeVisible();

  await tap(page, 'Back');
  await tap(page, 'Keep editing');
  await fill(page, { GSTIN: '24aaacm2222b1ze' });
  server.faults.push({ on: /^POST \/partners/, fail: true, times: 1 });
  await tap(page, 'Save');
  await tap(page, 'Retry');
  await tap(page, /^Sample Minerals/);
  await expect(text(page, '24AAACM2222B1ZE')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/partners\/[0-9a-f-]{36}$/);

  await page.setViewportSize(TABLET);
  await expect(text(page, 'Sample Minerals')).toHaveCount(2);
  await tap(page, 'Edit');
  await fill(page, { 'Contact person': 'Sales desk' });
  await page.setViewportSize(PHONE);
  await expect(field(page, 'Contact person')).toHaveValue('Sales desk');

  const [stored] = (await factory.admin.get('/partners')).items;
  await factory.admin.patch(`/partners/${stored.id}`, { version: stored.version, address: 'Plot 4' });
  await tap(page, 'Save');
  await expect(text(page, /^Someone else changed this record/)).toBeVisible();
  await tap(page, 'Save');
  await expect(text(page, 'Sales desk')).toBeVisible();
  await expect(text(page, 'Plot 4')).toBeVisible();

  await tap(page, 'Archive');
  await page.goBack();
  await expect(text(page, 'No partners yet')).toBeVisible();
  await tap(page, 'Archived');
  await expect(text(page, 'Sample Minerals')).toBeVisible();
});
