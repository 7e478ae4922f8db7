import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { crc32 } from 'node:zlib';

import { MAX_FILE_BYTES } from '@factory-ops/domain/files/rules';
import sharp from 'sharp';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { formWith, plainImage } from './support/files';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();
const address = await server.app.listen({ port: 0, host: '127.0.0.1' });
afterEach(() => vi.restoreAllMocks());

const PDF = '%PDF-1.4\nHandle acids with gloves';
const refusal = (status, code) => ({ status, body: { code } });

/** A PNG whose header claims any size. */
async function pngClaiming(width, height) {
  const png = await plainImage().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

describe('files', async () => {
  const { admin, subordinate, viewer } = await createFactory(server);

  test('a file comes back byte for byte under its own name, to its uploader alone', async () => {
    const name = 'सुरक्षा "नियम" மஞ்சள்.pdf';
    const stored = await subordinate.post('/files', formWith(PDF, 'local-copy', { name }));
    expect(stored).toMatchObject({
      name: 'सुरक्षा _नियम_ மஞ்சள்.pdf',
      mime: 'application/pdf',
      sizeBytes: PDF.length,
    });
    const { body, headers } = await subordinate.send('GET', `/files/${stored.path}`);
    expect(body.toString()).toBe(PDF);
    expect(decodeURIComponent(headers['content-disposition'])).toContain(stored.name);
    expect((await subordinate.post('/files', formWith(PDF, 'क्षार.pdf'))).name).toBe('क्षार.pdf');

    const stranger = (await createFactory(server)).admin;
    for (const person of [admin, viewer, stranger])
      expect(await person.send('GET', `/files/${stored.path}`)).toMatchObject(refusal(404, 'not_found'));
    expect(await admin.send('GET', '/files/..%2Fsecret.key')).toMatchObject(refusal(404, 'not_found'));
  });

  test('a retry stores nothing twice, and other bytes cannot take its id', async () => {
    const id = randomUUID();
    const written = vi.spyOn(server.services.files, 'write');
    const removed = vi.spyOn(server.services.files, 'remove');
    const send = (bytes, person = admin) => person.send('POST', '/files', formWith(bytes, 'a.pdf', { id }));
    const replies = await Promise.all([send(PDF), send(PDF), send(PDF)]);
    expect(replies.map(({ body }) => body.path)).toEqual([id, id, id]);
    expect(await send('other')).toMatchObject({ status: 409, body: { code: 'id_reused', id } });
    expect(await send(PDF, subordinate)).toMatchObject(refusal(409, 'id_reused'));
    expect(written.mock.calls.length - removed.mock.calls.length).toBe(1);
    expect((await admin.get(`/files/${id}`)).toString()).toBe(PDF);
  });

  test('25 MB is taken whole, and anything larger gets 413', async () => {
    const post = (size) =>
      fetch(`${address}/files`, {
        method: 'POST',
        headers: admin.headers(),
        body: formWith(Buffer.alloc(size, 'a')),
      });
    expect(await (await post(MAX_FILE_BYTES)).json()).toMatchObject({ sizeBytes: MAX_FILE_BYTES });
    for (const size of [MAX_FILE_BYTES + 1, 30 * 2 ** 20]) {
      const reply = await post(size);
      expect([reply.status, (await reply.json()).message]).toEqual([413, 'This file is larger than 25 MB']);
    }
  });

  test('a stalled upload holds up no other request, and a dropped one leaves no file', async () => {
    const id = randomUUID();
    const whole = new Response(formWith(randomBytes(200_000), 'a.bin', { id }));
    const bytes = Buffer.from(await whole.arrayBuffer());
    const headers = { ...admin.headers(), 'content-type': whole.headers.get('content-type') };
    const stalled = httpRequest(`${address}/files`, { method: 'POST', headers }).on('error', () => undefined);
    stalled.write(bytes.subarray(0, 100_000));
    await once(server.app.server, 'request');
    expect((await admin.get('/sites')).items).toHaveLength(1);
    stalled.destroy();

    const cut = await fetch(`${address}/files`, {
      method: 'POST',
      headers,
      body: bytes.subarray(0, 100_000),
    });
    expect(cut.status).toBe(400);
    expect(await admin.query(`select from files where id = '${id}'`)).toEqual([]);
    const retry = await fetch(`${address}/files`, { method: 'POST', headers, body: bytes });
    expect(await retry.json()).toMatchObject({ id, sizeBytes: 200_000 });
  });

  test('a photo is turned upright, loses its metadata and gets a thumbnail', async () => {
    const original = await plainImage(1600, 1200)
      .jpeg()
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Private-name' }, IFD3: { GPSLatitude: '19/1 4/1 0/1' } })
      .toBuffer();
    expect(original.includes('Private-name')).toBe(true);
    const { path, mime } = await admin.post(
      '/files',
      formWith(Buffer.concat([original, Buffer.from('Private-name')]), 'a.txt'),
    );
    expect(mime).toBe('image/jpeg');
    for (const [query, width, height] of [
      ['', 1200, 1600],
      ['?size=thumbnail', 480, 640],
    ]) {
      const bytes = await admin.get(`/files/${path}${query}`);
      const { exif, ...size } = await sharp(bytes).metadata();
      expect([exif, size.width, size.height, bytes.includes('Private-name')]).toEqual([
        undefined,
        width,
        height,
        false,
      ]);
    }
  });

  test('what cannot be stored is refused with the reason and the id', async () => {
    const noise = await sharp(randomBytes(300 * 300 * 3), { raw: { width: 300, height: 300, channels: 3 } })
      .jpeg()
      .toBuffer();
    const written = vi.spyOn(server.services.files, 'write');
    for (const [person, bytes, status, code] of [
      [admin, '', 422, 'file_empty'],
      [admin, noise.subarray(0, noise.length / 2), 422, 'photo_damaged'],
      [admin, noise.subarray(0, 20), 422, 'photo_damaged'],
      [admin, await pngClaiming(15_000, 15_000), 422, 'photo_too_large'],
      [admin, await pngClaiming(900_000, 2), 422, 'photo_too_large'],
      [viewer, PDF, 403, 'forbidden'],
    ]) {
      const id = randomUUID();
      expect(await person.send('POST', '/files', formWith(bytes, 'a.jpg', { id }))).toMatchObject({
        status,
        body: { code, id },
      });
    }
    const two = formWith(PDF);
    two.append('file', new Blob([PDF]), 'b.pdf');
    expect(await admin.send('POST', '/files', two)).toMatchObject(refusal(400, 'unreadable'));
    expect(await admin.send('POST', '/files', {})).toMatchObject(refusal(422, 'file_missing'));
    expect(await admin.send('POST', '/files', formWith(PDF, 'a', { id: '7' }))).toMatchObject(
      refusal(422, 'invalid'),
    );
    expect(written).not.toHaveBeenCalled();
  });

  test.each([
    ['page.html', '<!doctype html><script>alert(1)</script>'],
    ['logo.svg', '<svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
    ['logo.png', '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>'],
  ])('%s is served as an inert download', async (name, markup) => {
    const { path } = await admin.post('/files', formWith(markup, name));
    expect((await admin.send('GET', `/files/${path}`)).headers).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': `attachment; filename="${name}"`,
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    });
  });
});
