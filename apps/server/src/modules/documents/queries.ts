import { nameKey } from '@factory-ops/domain/common/names';
import type { ListQuery, Page } from '@factory-ops/domain/common/schemas';
import type { DocumentFolder, DocumentQuery, FiledDocument } from '@factory-ops/domain/documents/schemas';
import { count, eq, getTableColumns, sql } from 'drizzle-orm';

import { documents } from './tables';
import type { MemberContext } from '../../platform/context';
import { keyset, listPage, matching, searching } from '../../platform/database/lists';
import { found } from '../../platform/database/records';
import { memberNames } from '../members/views';

const { folderKey, titleKey, ...columns } = getTableColumns(documents);
const fields = { ...columns, uploadedByName: memberNames.name };
const uploader = eq(memberNames.id, documents.uploadedBy);
const byFolder = keyset('asc', folderKey, titleKey, documents.id);

export function listDocuments({ tx }: MemberContext, query: DocumentQuery): Promise<Page<FiledDocument>> {
  const selection = tx
    .select({ ...fields, cursor: byFolder.cursor })
    .from(documents)
    .innerJoin(memberNames, uploader);
  return listPage(selection, byFolder, query, [
    matching(folderKey, query.folder && nameKey(query.folder)),
    matching(documents.isSop, query.isSop),
    matching(documents.hazardous, query.hazardous),
    searching(query.q, titleKey, folderKey, sql`lower(${documents.fileName})`),
  ]);
}

export async function getDocument({ tx }: MemberContext, id: string): Promise<FiledDocument> {
  return found(
    await tx.select(fields).from(documents).innerJoin(memberNames, uploader).where(eq(documents.id, id)),
  );
}

/** A folder exists while a document is in it. */
export function listFolders({ tx }: MemberContext, query: ListQuery): Promise<Page<DocumentFolder>> {
  const folders = tx
    .select({ folderKey, name: sql<string>`min(${documents.folder})`.as('name'), count: count().as('count') })
    .from(documents)
    .groupBy(folderKey)
    .as('folders');
  const byName = keyset('asc', folders.folderKey);
  const selection = tx
    .select({ name: folders.name, count: folders.count, cursor: byName.cursor })
    .from(folders);
  return listPage(selection, byName, query, [searching(query.q, folders.folderKey)]);
}
