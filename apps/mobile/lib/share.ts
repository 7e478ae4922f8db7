import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { type FileContent, type FileDownload, type NamedFile, safeFileName } from './shared-file';

const outgoing = (): Directory => new Directory(Paths.cache, 'shared');

// The receiving app may read the file after the sheet has closed, so it stays until sign-out or the system clears it.
async function shareAs({ name, mimeType }: NamedFile, fill: (file: File) => unknown): Promise<void> {
  const folder = outgoing();
  folder.create({ idempotent: true });
  const file = new File(folder, safeFileName(name));
  if (file.exists) file.delete();
  await fill(file);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Writes a file and opens the share sheet. A browser downloads it. */
export function shareContent({ content, ...named }: FileContent): Promise<void> {
  return shareAs(named, (file) => {
    file.create();
    file.write(content);
  });
}

/** Fetches a file from the server and shares it. Rejects unless the server answers with a success. */
export function shareDownload({ url, headers, ...named }: FileDownload): Promise<void> {
  return shareAs(named, (file) => File.downloadFileAsync(url, file, { headers }));
}

/** Shares a file that is on the device already, under a name that means something to the receiver. */
export function shareLocalFile(uri: string, named: NamedFile): Promise<void> {
  return shareAs(named, (file) => new File(uri).copy(file));
}

/** Phones are shared, so the next person must not find these. */
export function clearSharedFiles(): void {
  const folder = outgoing();
  if (folder.exists) folder.delete();
}
