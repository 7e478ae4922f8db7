import type { Readable } from 'node:stream';

import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  paginateListObjectsV2,
  S3Client,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';

import type { Settings } from '../settings';
import { type FileStore, reportingOutages, type StoredObject } from './file-store';

// On Node 20 the SDK would print a notice about its later versions into the JSON log.
process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';

export function s3Store(settings: Settings): FileStore {
  const Bucket = settings.S3_BUCKET;
  const client = new S3Client({
    endpoint: settings.S3_URL,
    region: settings.S3_REGION,
    credentials: { accessKeyId: settings.S3_ACCESS_KEY ?? '', secretAccessKey: settings.S3_SECRET_KEY ?? '' },
    forcePathStyle: true,
    // Many compatible stores reject the checksums that the SDK would otherwise add.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    maxAttempts: 2,
    // A download holds its connection for as long as the phone takes, so the default of 50 is too few.
    requestHandler: {
      connectionTimeout: 5000,
      socketTimeout: 20_000,
      httpAgent: { maxSockets: 1000 },
      httpsAgent: { maxSockets: 1000 },
    },
  });
  return reportingOutages({
    async write(Key: string, Body: Readable): Promise<void> {
      await new Upload({ client, params: { Bucket, Key, Body }, queueSize: 2 }).done();
    },
    read: async (Key) => (await client.send(new GetObjectCommand({ Bucket, Key }))).Body as Readable,
    async remove(Key: string): Promise<void> {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
    async list(companyId: string): Promise<StoredObject[]> {
      const objects: StoredObject[] = [];
      for await (const page of paginateListObjectsV2({ client }, { Bucket, Prefix: `${companyId}/` })) {
        for (const { Key = '', Size = 0, LastModified = new Date() } of page.Contents ?? []) {
          objects.push({ key: Key, sizeBytes: Size, writtenAt: LastModified });
        }
      }
      return objects;
    },
    async probe(): Promise<void> {
      await client.send(new HeadBucketCommand({ Bucket }));
    },
  });
}
