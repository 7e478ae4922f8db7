import path from 'node:path';

import { fileTypeFromFile } from 'file-type';

const UNKNOWN = 'application/octet-stream';

/** Plain text has no signature, and the older Office formats share one. */
const BY_EXTENSION: Record<string, string> = {
  '.txt': 'text/plain',
  '.csv': 'text/csv',
  '.doc': 'application/msword',
  '.xls': 'application/vnd.ms-excel',
  '.ppt': 'application/vnd.ms-powerpoint',
};

/** The type that the bytes show, whatever the sender claims. It is never one in which a browser runs scripts. */
export async function sniffType(file: string, name: string): Promise<string> {
  // A file that ends inside its own header makes the parser throw.
  const sniffed = (await fileTypeFromFile(file).catch(() => undefined))?.mime;
  if (!sniffed || sniffed === 'application/x-cfb')
    return BY_EXTENSION[path.extname(name).toLowerCase()] ?? UNKNOWN;
  return /[/+]xml$/.test(sniffed) ? UNKNOWN : sniffed;
}
