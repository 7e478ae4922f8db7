import { Refusal } from '@factory-ops/domain/common/refusal';
import { eq } from 'drizzle-orm';

import { storageUse } from './tables';
import type { MemberContext } from '../../platform/context';
import { MEGABYTE } from '../../platform/disk';
import { files } from '../files/tables';

/** Comes before the write's receipt, so that the same upload succeeds once there is room. */
export async function requireQuota(
  { tx, services }: MemberContext,
  { id, sizeBytes }: { id?: string; sizeBytes: number },
): Promise<void> {
  const megabytes = services.settings.STORAGE_QUOTA_MB;
  const [use] = await tx.select().from(storageUse);
  if ((use?.bytes ?? 0) + sizeBytes <= megabytes * MEGABYTE) return;
  // The retry of a file that was stored takes no more room.
  if (id && (await tx.$count(files, eq(files.id, id))) > 0) return;
  throw new Refusal('storage_quota', { params: { megabytes } });
}
