import type { MultipartRequest, TextReply } from './multipart-request';

/** `fetch` does not report how much of a body has been sent. */
export async function postMultipart({
  url,
  headers,
  file,
  texts,
  onProgress,
  signal,
}: MultipartRequest): Promise<TextReply> {
  const form = new FormData();
  for (const [name, value] of Object.entries(texts)) form.append(name, value);
  form.append('file', await (await fetch(file.uri, { signal })).blob(), file.name);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('The file could not be sent'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}
