import type { ListQuery, Page } from '@factory-ops/domain/common/schemas';
import type { Upload, UploadComment, UploadQuery } from '@factory-ops/domain/uploads/schemas';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import { uploadComments, uploads } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching, within } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { memberNames } from '../members/views';
import { orders } from '../orders/tables';
import { siteNames } from '../sites/views';

const newestFirst = keyset('desc', uploads.date, uploads.at, uploads.id);
// By arrival, so that a comment which waited offline is not lost among those already read.
const latestCommentFirst = keyset('desc', uploadComments.receivedAt, uploadComments.id);

function selectUploads({ tx }: MemberContext) {
  return tx
    .select({
      ...getTableColumns(uploads),
      authorName: memberNames.name,
      siteName: siteNames.name,
      orderNumber: sql<
        string | null
      >`(select ${orders.number} from ${orders} where ${orders.id} = ${uploads.orderId})`,
      syncState: sql<'uploaded'>`'uploaded'`,
      commentCount: tx.$count(uploadComments, eq(uploadComments.uploadId, uploads.id)),
      cursor: newestFirst.cursor,
    })
    .from(uploads)
    .innerJoin(memberNames, eq(memberNames.id, uploads.authorId))
    .innerJoin(siteNames, eq(siteNames.id, uploads.siteId));
}

export function listUploads(context: MemberContext, query: UploadQuery): Promise<Page<Upload>> {
  return listPage(selectUploads(context), newestFirst, query, [
    // The policy says the same, but in a form that cannot use the index by order.
    context.customerId
      ? inArray(
          uploads.orderId,
          context.tx.select({ id: orders.id }).from(orders).where(eq(orders.customerId, context.customerId)),
        )
      : undefined,
    matching(uploads.siteId, query.siteId),
    matching(uploads.orderId, query.orderId),
    matching(uploads.authorId, query.authorId),
    matching(uploads.date, query.date),
    within(uploads.date, query.from, query.to),
    searching(query.q, sql`lower(normalize(${uploads.comment}, nfkc))`),
  ]);
}

export async function getUpload(context: MemberContext, id: string): Promise<Upload> {
  const { cursor: _position, ...upload } = found(await selectUploads(context).where(eq(uploads.id, id)));
  return upload;
}

const { companyId: _company, ...commentColumns } = getTableColumns(uploadComments);

function selectComments({ tx }: MemberContext) {
  return tx
    .select({ ...commentColumns, authorName: memberNames.name, cursor: latestCommentFirst.cursor })
    .from(uploadComments)
    .innerJoin(memberNames, eq(memberNames.id, uploadComments.authorId));
}

export async function listComments(
  context: MemberContext,
  uploadId: string,
  query: ListQuery,
): Promise<Page<UploadComment>> {
  await getUpload(context, uploadId);
  return listPage(selectComments(context), latestCommentFirst, query, [
    eq(uploadComments.uploadId, uploadId),
  ]);
}

export async function getComment(context: MemberContext, id: string): Promise<UploadComment> {
  const { cursor: _position, ...comment } = found(
    await selectComments(context).where(eq(uploadComments.id, id)),
  );
  return comment;
}
