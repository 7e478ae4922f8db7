import { z } from 'zod';

import { MAX_COMMENT_LENGTH, MAX_PHOTOS } from './rules';
import { because } from '../common/issues';
import { day, freeText, id, instant, listQuery, storedRecord, text, version } from '../common/schemas';
import { filePath } from '../files/schemas';

export const uploadFields = z.object({
  siteId: id,
  orderId: id.nullish(),
  comment: freeText(MAX_COMMENT_LENGTH).optional(),
});

export const newUpload = uploadFields.extend({
  id,
  photoPaths: z
    .array(filePath)
    .min(1)
    .max(MAX_PHOTOS)
    .refine((paths) => new Set(paths).size === paths.length, because('repeated')),
  /** When it was posted on the device, which may be long before it arrives. */
  at: instant.optional(),
  /** Without one, the IST day of `at`. */
  date: day.optional(),
});
export type NewUpload = z.output<typeof newUpload>;

export const uploadChanges = uploadFields.pick({ orderId: true, comment: true }).extend({ version });
export type UploadChanges = z.output<typeof uploadChanges>;

const written = { authorId: z.guid(), authorName: z.string(), at: z.string(), receivedAt: z.string() };

export const upload = storedRecord.extend({
  ...written,
  siteId: z.guid(),
  siteName: z.string(),
  orderId: z.guid().nullable(),
  orderNumber: z.string().nullable(),
  date: z.string(),
  comment: z.string(),
  photoPaths: z.array(z.string()),
  /** `pending` and `failed` exist only on the author's device. */
  syncState: z.literal('uploaded'),
  commentCount: z.int(),
});
export type Upload = z.output<typeof upload>;

export const uploadQuery = listQuery.extend({
  siteId: id.optional(),
  orderId: id.optional(),
  authorId: id.optional(),
  date: day.optional(),
  from: day.optional(),
  to: day.optional(),
});
export type UploadQuery = z.output<typeof uploadQuery>;

export const commentFields = z.object({ text: text(MAX_COMMENT_LENGTH) });
export const newUploadComment = commentFields.extend({ id, at: instant.optional() });
export type NewUploadComment = z.output<typeof newUploadComment>;

export const uploadComment = z.object({ ...written, id: z.guid(), uploadId: z.guid(), text: z.string() });
export type UploadComment = z.output<typeof uploadComment>;

export const commentParams = z.object({ id, commentId: id });
