import { expect, test } from 'vitest';

import { readSettings } from '../src/platform/settings';

const S3 = { S3_URL: 'https://s3.example.com', S3_BUCKET: 'b', S3_ACCESS_KEY: 'a', S3_SECRET_KEY: 's' };

test('with nothing set, or set to nothing, the server listens on this machine alone', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 3000,
    WORKERS: 1,
  });
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['PORT', { PORT: ' ' }],
  ['HOST', { HOST: 'http://example.com' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://ops:hunter2@db/ops' }],
  ['SECRET_KEY', { SECRET_KEY: 'hunter2' }],
  ['SECRET_KEY', { ...S3, DATABASE_URL: 'postgres://db/ops' }],
  ['SMTP_URL', { SMTP_URL: 'ops:hunter2@mail.example.com' }],
  ['SMTP_URL', { MAIL_FROM: 'ops@example.com' }],
  ['SMS_URL', { SMS_URL: 'http://gateway.example.com/send?password=hunter2&to={to}' }],
  ['SMS_CODE_TEMPLATE', { SMS_CODE_TEMPLATE: 'Your code' }],
  ['S3_BUCKET', { ...S3, S3_BUCKET: '' }],
  ['S3_URL', { S3_BUCKET: 'b' }],
  ['TRUSTED_PROXIES', { TRUSTED_PROXIES: '10.0.0.1, true' }],
  ['WORKERS', { WORKERS: '2' }],
  ['WORKERS', { WORKERS: 'all' }],
  ['STORAGE_QUOTA_MB', { STORAGE_QUOTA_MB: '5 GB' }],
  ['LOG_LEVEL', { LOG_LEVEL: 'loud' }],
])('a bad %s names itself and repeats no value', (name, environment) => {
  expect(() => readSettings(environment)).toThrow(new RegExp(`^Bad setting ${name}: (?!.*hunter2)`, 's'));
});
