import { expect, test } from '../support/fixtures';
import { fill, tap, text } from '../support/gestures';

test('check 1: a new user signs up, creates a company and finds it empty', async ({ open, server }) => {
  const page = await open();
  await fill(page, { 'Email or phone': 'Owner@example.com' });
  await tap(page, 'Send code');
  await expect(text(page, /^Resend in/)).toBeVisible();
  await fill(page, { Code: server.codes.get('owner@example.com')! });
  await fill(page, { 'Company name': 'Sample Paints', GSTIN: '27AAACS1111A1ZA', 'First site': 'Plant' });
  await tap(page, 'Create company');
  await expect(text(page, 'Open orders')).toBeVisible();
  await expect(text(page, '0')).toHaveCount(4);
  await tap(page, 'Partners');
  await expect(text(page, 'No partners yet')).toBeVisible();
});
