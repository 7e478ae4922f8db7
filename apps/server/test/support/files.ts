import sharp from 'sharp';

import type { Person } from './people';

export function plainImage(width = 80, height = 60, background = '#c2410c') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function formWith(bytes: Uint8Array | string, name = 'file.bin', texts: Record<string, string> = {}) {
  const form = new FormData();
  for (const [field, value] of Object.entries(texts)) form.append(field, value);
  form.append('file', new Blob([bytes]), name);
  return form;
}

/** Stores a small JPEG as this person, and gives its path. */
export async function sendPhoto(person: Pick<Person, 'post'>): Promise<string> {
  return (await person.post('/files', formWith(await plainImage().jpeg().toBuffer(), 'photo.jpg'))).path;
}
