import { Refusal } from '@factory-ops/domain/common/refusal';
import { isPhoto } from '@factory-ops/domain/files/rules';
import { and, eq, getTableName, inArray, notInArray, type Table } from 'drizzle-orm';

import { fileLinks, files } from './tables';
import type { MemberContext } from '../../platform/context';

export type FileRow = typeof files.$inferSelect;

/** The caller's own uploads, in the order of `paths`. Only its uploader can attach a file. */
export async function ownFiles(
  { tx, memberId }: MemberContext,
  paths: string[],
  field: string,
): Promise<FileRow[]> {
  const rows = await tx
    .select()
    .from(files)
    .where(and(inArray(files.id, paths), eq(files.uploadedBy, memberId)));
  return paths.map((path) => {
    const file = rows.find((row) => row.id === path);
    if (!file) throw new Refusal('file_not_yours', { field });
    return file;
  });
}

/** Refuses a path that is not a photo which the caller uploaded. */
export async function requirePhotos(context: MemberContext, paths: string[], field: string): Promise<void> {
  const uploaded = await ownFiles(context, paths, field);
  if (!uploaded.every((file) => isPhoto(file.mime))) throw new Refusal('not_a_photo', { field });
}

/** Makes `paths` the files that a record holds. Call it after inserting the record, and with none before deleting it. */
export async function holdFiles(
  context: MemberContext,
  table: Table,
  recordId: string,
  paths: string[],
  field: string,
): Promise<void> {
  const { tx } = context;
  const holder = getTableName(table);
  const ofRecord = and(eq(fileLinks.holder, holder), eq(fileLinks.recordId, recordId));
  await tx.delete(fileLinks).where(and(ofRecord, notInArray(fileLinks.fileId, paths)));
  const held = await tx.select().from(fileLinks).where(ofRecord);
  const added = [...new Set(paths)].filter((path) => !held.some((link) => link.fileId === path));
  if (added.length === 0) return;
  await ownFiles(context, added, field);
  await tx.insert(fileLinks).values(added.map((fileId) => ({ fileId, holder, recordId })));
}
