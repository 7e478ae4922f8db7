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
