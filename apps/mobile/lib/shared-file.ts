export interface NamedFile {
  /** With its extension. Characters that a file system refuses are replaced. */
  name: string;
  mimeType: string;
}

export interface FileContent extends NamedFile {
  content: string | Uint8Array<ArrayBuffer>;
}

export interface FileDownload extends NamedFile {
  url: string;
  /** The token travels here, never in the URL. */
  headers: Record<string, string>;
}

// Indian scripts take three bytes a character, and file systems allow 255 bytes.
const MAX_STEM_LENGTH = 60;

/** `WO/26-27/0001.pdf` becomes `WO-26-27-0001.pdf`. */
export function safeFileName(name: string): string {
  const cleaned = name.replace(/[\u0000-\u001f/\\:*?"<>|%#[\]^]/g, '-');
  const extension = /\.\w{1,8}$/.exec(cleaned)?.[0] ?? '';
  const stem = cleaned.slice(0, cleaned.length - extension.length).replace(/^[.\s]+/, '');
  return `${Array.from(stem).slice(0, MAX_STEM_LENGTH).join('') || 'file'}${extension}`;
}
