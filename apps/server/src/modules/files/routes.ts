import { Refusal } from '@factory-ops/domain/common/refusal';
import { isPhoto } from '@factory-ops/domain/files/rules';
import { fileParams, filePath, fileQuery, storedFile } from '@factory-ops/domain/files/schemas';
import contentDisposition from 'content-disposition';

import { THUMBNAIL_TYPE } from './photos';
import { acceptFile, getFile } from './service';
import { thumbnailKeyOf } from './store-keys';
import { custom, inScope } from '../../platform/http/routes';

export const fileRoutes = [
  custom({
    method: 'POST',
    path: '/files',
    summary: 'Store one file of at most 25 MB: multipart `file`, with an optional `id` and `name`',
    needs: 'files.upload',
    answers: { 201: storedFile },
    handle: async (request, reply) => reply.code(201).send(await acceptFile(request)),
  }),
  custom({
    method: 'GET',
    path: '/files/:path',
    summary: "Read a file's bytes, or a photo's thumbnail",
    needs: 'company.read',
    params: fileParams,
    query: fileQuery,
    handle: async (request, reply, services) => {
      const file = await inScope(request, 'company.read', (context) => {
        const id = filePath.safeParse(request.params.path).data;
        if (!id) throw new Refusal('not_found');
        return getFile(context, id);
      });
      const small = request.query.size === 'thumbnail';
      if (small && !isPhoto(file.mime)) throw new Refusal('not_a_photo');
      const bytes = await services.files.read(small ? thumbnailKeyOf(file.storeKey) : file.storeKey);
      if (!small) reply.header('content-length', file.sizeBytes);
      return (
        reply
          .type(small ? THUMBNAIL_TYPE : file.mime)
          .header('content-disposition', contentDisposition(file.name))
          .header('content-security-policy', "sandbox; default-src 'none'")
          // Devices are shared, and the right to read can end. The app keeps a cache that it clears at sign-out.
          .header('cache-control', 'no-store, no-transform')
          .send(bytes)
      );
    },
  }),
];
