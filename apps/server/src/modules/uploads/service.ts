import { dayOf } from '@factory-ops/domain/common/days';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { mayDelete } from '@factory-ops/domain/uploads/rules';
import type { NewUpload, NewUploadComment, UploadChanges } from '@factory-ops/domain/uploads/schemas';
import { eq } from 'drizzle-orm';

import { getComment, getUpload } from './queries';
import { uploadComments, uploads } from './tables';
import type { MemberContext } from '../../platform/context';
import { lockRecord } from '../../platform/database/records';
import { holdFiles, requirePhotos } from '../files/links';
import { requireWritableSite } from '../sites/service';

/** A phone's clock may run ahead, but nothing was written after it arrived. */
function signature({ memberId, now }: MemberContext, at: string | undefined) {
  const receivedAt = now.toISOString();
  return { authorId: memberId, receivedAt, at: at && at < receivedAt ? at : receivedAt };
}

export async function createUpload(context: MemberContext, upload: NewUpload): Promise<void> {
  const signed = signature(context, upload.at);
  const date = upload.date ?? dayOf(signed.at);
  if (date > dayOf(context.now)) throw new Refusal('upload_in_future', { field: 'date' });
  await requireWritableSite(context, upload.siteId);
  await requirePhotos(context, upload.photoPaths, 'photoPaths');
  await context.tx.insert(uploads).values({ ...upload, ...signed, date });
  await holdFiles(context, uploads, upload.id, upload.photoPaths, 'photoPaths');
}

export async function changeUpload({ tx }: MemberContext, id: string, changes: UploadChanges): Promise<void> {
  const { version } = await lockRecord(tx, uploads, id, changes.version);
  await tx
    .update(uploads)
    .set({ ...changes, version: version + 1 })
    .where(eq(uploads.id, id));
}

export async function removeUpload(context: MemberContext, id: string): Promise<void> {
  if (!mayDelete(context, await getUpload(context, id))) throw new Refusal('forbidden');
  await holdFiles(context, uploads, id, [], 'photoPaths');
  await context.tx.delete(uploads).where(eq(uploads.id, id));
}

export async function addComment(
  context: MemberContext,
  uploadId: string,
  comment: NewUploadComment,
): Promise<void> {
  await getUpload(context, uploadId);
  await context.tx.insert(uploadComments).values({ ...comment, ...signature(context, comment.at), uploadId });
}

export async function removeComment(context: MemberContext, uploadId: string, id: string): Promise<void> {
  const comment = await getComment(context, id);
  if (comment.uploadId !== uploadId) throw new Refusal('not_found');
  if (!mayDelete(context, comment)) throw new Refusal('forbidden');
  await context.tx.delete(uploadComments).where(eq(uploadComments.id, id));
}
