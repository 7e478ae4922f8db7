import { File, UploadType } from 'expo-file-system';

import type { MultipartRequest, TextReply } from './multipart-request';

/** Streams the file from the disk. Gives any reply, and rejects if there is none. */
export function postMultipart({
  url,
  headers,
  file,
  texts,
  onProgress,
  signal,
}: MultipartRequest): Promise<TextReply> {
  return new File(file.uri).upload(url, {
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mime,
    parameters: texts,
    headers,
    signal,
    // A background session waits for a connection without a word, and the queue must hear of a failure.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
}
