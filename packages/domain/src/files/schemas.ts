import { z } from 'zod';

import { id } from '../common/schemas';

/** How a record names a file: what `POST /files` answered with. */
export const filePath = id;

export const storedFile = z.object({
  id: z.guid(),
  path: z.string(),
  name: z.string(),
  mime: z.string(),
  sizeBytes: z.int(),
});
export type StoredFile = z.output<typeof storedFile>;

/** The text parts of `POST /files`. `name` stands in for the file part's own, which a phone cannot choose. */
export const fileParts = z.object({ id: id.optional(), name: z.string().optional() });

export const fileParams = z.object({ path: z.string() });
export const fileQuery = z.object({ size: z.enum(['thumbnail']).optional() });
