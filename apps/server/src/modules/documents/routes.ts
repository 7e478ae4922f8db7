import { listQuery, pageOf } from '@factory-ops/domain/common/schemas';
import {
  documentChanges,
  documentFolder,
  documentQuery,
  filedDocument,
  newDocument,
} from '@factory-ops/domain/documents/schemas';

import { getDocument, listDocuments, listFolders } from './queries';
import { changeDocument, createDocument, removeDocument } from './service';
import { resource } from '../../platform/http/resource';
import { read } from '../../platform/http/routes';

export const documentRoutes = [
  ...resource({
    path: '/documents',
    noun: 'document',
    record: filedDocument,
    list: { needs: 'documents.read', query: documentQuery, run: listDocuments },
    get: { needs: 'documents.read', run: getDocument },
    create: { needs: 'documents.upload', body: newDocument, run: createDocument },
    change: { needs: 'documents.manage', body: documentChanges, run: changeDocument },
    remove: { needs: 'documents.upload', run: removeDocument },
  }),
  read({
    path: '/documents/folders',
    summary: 'List the folders that hold documents',
    needs: 'documents.read',
    query: listQuery,
    answer: pageOf(documentFolder),
    handle: (context, { query }) => listFolders(context, query),
  }),
];
