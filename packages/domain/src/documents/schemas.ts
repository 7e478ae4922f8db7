import { z } from 'zod';

import { flag, id, listQuery, storedRecord, text, version } from '../common/schemas';
import { filePath } from '../files/schemas';

const folder = text(100);

export const documentFields = z.object({
  folder,
  title: text(150),
  isSop: z.boolean().optional(),
  hazardous: z.boolean().optional(),
});

export const newDocument = documentFields.extend({ id, filePath });
export type NewDocument = z.output<typeof newDocument>;

export const documentChanges = documentFields.partial().extend({ version });
export type DocumentChanges = z.output<typeof documentChanges>;

export const filedDocument = storedRecord.extend({
  folder: z.string(),
  title: z.string(),
  isSop: z.boolean(),
  hazardous: z.boolean(),
  filePath: z.string(),
  fileName: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
  uploadedBy: z.guid(),
  uploadedByName: z.string(),
  uploadedAt: z.string(),
});
export type FiledDocument = z.output<typeof filedDocument>;

export const documentQuery = listQuery.extend({
  folder: folder.optional(),
  isSop: flag.optional(),
  hazardous: flag.optional(),
});
export type DocumentQuery = z.output<typeof documentQuery>;

export const documentFolder = z.object({ name: z.string(), count: z.int() });
export type DocumentFolder = z.output<typeof documentFolder>;
