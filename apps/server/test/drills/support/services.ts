import { randomUUID } from 'node:crypto';

import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { onTestFinished } from 'vitest';

import { startPostgres } from '../../../../../scripts/lib/postgres.mjs';
import { createPostgresDatabase } from '../../support/databases';

export async function newDatabase() {
  const { url, drop } = await createPostgresDatabase();
  onTestFinished(async () => void (await drop()));
  return { DATABASE_URL: url };
}

/** A cluster that the test may crash without troubling the others. */
export async function newCluster() {
  const cluster = await startPostgres();
  onTestFinished(() => cluster.stop());
  return cluster;
}

export async function newBucket() {
  const { origin, username, password } = new URL(process.env.TEST_S3_URL!);
  const Bucket = `test-${randomUUID()}`;
  const credentials = { accessKeyId: username, secretAccessKey: password };
  const client = new S3Client({ endpoint: origin, region: 'us-east-1', credentials, forcePathStyle: true });
  await client.send(new CreateBucketCommand({ Bucket }));
  return {
    S3_URL: origin,
    S3_BUCKET: Bucket,
    S3_ACCESS_KEY: username,
    S3_SECRET_KEY: password,
    SECRET_KEY: 'a key that only the drills ever use',
  };
}
