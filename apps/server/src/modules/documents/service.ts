import { nameKey } from '@factory-ops/domain/common/names';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { mayDeleteDocument } from '@factory-ops/domain/documents/rules';
import type { DocumentChanges, NewDocument } from '@factory-ops/domain/documents/schemas';
import { and, eq, ne } from 'drizzle-orm';

import { getDocument } from './queries';
import { documents } from './tables';
import type { MemberContext } from '../../platform/context';
import { found, lockRecord } from '../../platform/database/records';
import { holdFiles, ownFiles } from '../files/links';

/** Where a document is filed. "safety" goes into an existing "Safety", and takes its spelling. */
async function placeOf(
  { tx }: MemberContext,
  { id, folder, title }: { id: string; folder: string; title: string },
) {
  const folderKey = nameKey(folder);
  const [neighbour] = await tx
    .select({ folder: documents.folder })
    .from(documents)
    .where(and(eq(documents.folderKey, folderKey), ne(documents.id, id)))
    .limit(1);
  return { folder: neighbour?.folder ?? folder, folderKey, titleKey: nameKey(title) };
}

export async function createDocument(context: MemberContext, document: NewDocument): Promise<void> {
  const { name, mime, sizeBytes } = found(await ownFiles(context, [document.filePath], 'filePath'));
  await context.tx.insert(documents).values({
    ...document,
    ...(await placeOf(context, document)),
    fileName: name,
    mime,
    sizeBytes,
    uploadedBy: context.memberId,
    uploadedAt: context.now.toISOString(),
  });
  await holdFiles(context, documents, document.id, [document.filePath], 'filePath');
}

export async function changeDocument(
  context: MemberContext,
  id: string,
  changes: DocumentChanges,
): Promise<void> {
  const stored = await lockRecord(context.tx, documents, id, changes.version);
  await context.tx
    .update(documents)
    .set({ ...changes, ...(await placeOf(context, { ...stored, ...changes })), version: stored.version + 1 })
    .where(eq(documents.id, id));
}

export async function removeDocument(context: MemberContext, id: string): Promise<void> {
  if (!mayDeleteDocument(context, await getDocument(context, id))) throw new Refusal('forbidden');
  await holdFiles(context, documents, id, [], 'filePath');
  await context.tx.delete(documents).where(eq(documents.id, id));
}
