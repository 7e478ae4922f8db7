import { type FileContent, type FileDownload, type NamedFile, safeFileName } from './shared-file';

// The browser starts reading the address some time after the click.
const KEEP_ADDRESS_MS = 60_000;

function download(content: BlobPart, { name, mimeType }: NamedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
}

export async function shareContent({ content, ...named }: FileContent): Promise<void> {
  download(content, named);
}

export async function shareDownload({ url, headers, ...named }: FileDownload): Promise<void> {
  const reply = await fetch(url, { headers });
  if (!reply.ok) throw new Error(`The download failed with status ${reply.status}`);
  download(await reply.blob(), named);
}

export function shareLocalFile(uri: string, named: NamedFile): Promise<void> {
  return shareDownload({ ...named, url: uri, headers: {} });
}

/** A browser keeps no copy of its own. */
export function clearSharedFiles(): void {}
