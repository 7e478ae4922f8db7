import { idParams, listQuery, pageOf } from '@factory-ops/domain/common/schemas';
import {
  commentParams,
  newUpload,
  newUploadComment,
  upload,
  uploadChanges,
  uploadComment,
  uploadQuery,
} from '@factory-ops/domain/uploads/schemas';

import { getComment, getUpload, listComments, listUploads } from './queries';
import { addComment, changeUpload, createUpload, removeComment, removeUpload } from './service';
import { resource } from '../../platform/http/resource';
import { read, write } from '../../platform/http/routes';

const comments = { path: '/uploads/:id/comments', params: idParams };

export const uploadRoutes = [
  ...resource({
    path: '/uploads',
    noun: 'daily upload',
    record: upload,
    list: { needs: 'uploads.read', query: uploadQuery, run: listUploads },
    get: { needs: 'uploads.read', run: getUpload },
    create: { needs: 'uploads.post', body: newUpload, run: createUpload },
    change: { needs: 'uploads.post', body: uploadChanges, run: changeUpload },
    remove: { needs: 'uploads.post', run: removeUpload },
  }),
  read({
    ...comments,
    summary: 'List the comments under a daily upload, latest first',
    needs: 'uploads.read',
    query: listQuery.omit({ q: true }),
    answer: pageOf(uploadComment),
    handle: (context, { params, query }) => listComments(context, params.id, query),
  }),
  write({
    ...comments,
    method: 'POST',
    summary: 'Comment under a daily upload',
    needs: 'uploads.post',
    body: newUploadComment,
    apply: (context, { params, body }) => addComment(context, params.id, body),
    answer: uploadComment,
    readBack: (context, { body }) => getComment(context, body.id),
  }),
  write({
    method: 'DELETE',
    path: `${comments.path}/:commentId`,
    params: commentParams,
    summary: 'Remove one comment',
    needs: 'uploads.post',
    apply: (context, { params }) => removeComment(context, params.id, params.commentId),
  }),
];
