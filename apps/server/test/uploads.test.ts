import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { formWith, sendPhoto } from './support/files';
import { createFactory } from './support/people';
import { useServer } from './support/use-server';

const server = await useServer();

const statusOf = async (person, method, url, body?) => (await person.send(method, url, body)).status;
const idsIn = async (person, url) => (await person.get(url)).items.map((item) => item.id);

async function openFactory() {
  const factory = await createFactory(server);
  const draft = async (author, fields = {}) => ({
    siteId: factory.siteId,
    photoPaths: [await sendPhoto(author)],
    ...fields,
  });
  const product = await factory.addProduct();
  async function addOrder(customerId) {
    const order = await factory.admin.post('/orders', {
      customerId,
      dueDate: '2030-01-01',
      lines: [{ productId: product.id, quantity: 1 }],
    });
    return factory.admin.post(`/orders/${order.id}/status`, { from: 'draft', to: 'confirmed' });
  }
  return {
    ...factory,
    draft,
    addOrder,
    post: async (author, fields = {}) => author.post('/uploads', await draft(author, fields)),
  };
}

describe('daily uploads', () => {
  test('a post and its photos reach every role, and leave with it', async () => {
    const { admin, subordinate, viewer, post, addOrder, addPartner } = await openFactory();
    const order = await addOrder((await addPartner()).id);
    const photoPaths = [await sendPhoto(subordinate), await sendPhoto(subordinate)];
    const upload = await post(subordinate, {
      photoPaths,
      orderId: order.id,
      comment: ' पहला बैच <b>तैयार</b> ',
    });
    expect(upload).toMatchObject({
      photoPaths,
      comment: 'पहला बैच <b>तैयार</b>',
      authorName: 'Subordinate',
      siteName: 'Plant',
      orderNumber: order.number,
    });
    expect((await viewer.get(`/uploads?orderId=${order.id}`)).items).toEqual([upload]);
    expect(await statusOf(viewer, 'GET', `/files/${photoPaths[1]}?size=thumbnail`)).toBe(200);

    await admin.post(`/uploads/${upload.id}/comments`, { text: 'Good' });
    await admin.delete(`/uploads/${upload.id}`);
    expect(await statusOf(viewer, 'GET', `/files/${photoPaths[1]}`)).toBe(404);
    expect(await admin.query('select from upload_comments')).toEqual([]);
  });

  test('a viewer tied to a customer sees only the posts, comments and photos of its orders', async () => {
    const { subordinate, post, addOrder, addPartner, join } = await openFactory();
    const [ours, theirs] = [await addPartner(), await addPartner({ name: 'Other' })];
    const shown = await post(subordinate, { orderId: (await addOrder(ours.id)).id });
    const hidden = [
      await post(subordinate, { orderId: (await addOrder(theirs.id)).id }),
      await post(subordinate),
    ];
    for (const { id } of [shown, ...hidden])
      await subordinate.post(`/uploads/${id}/comments`, { text: 'Packed' });
    const tied = await join('viewer', { customerId: ours.id });

    expect(await idsIn(tied, '/uploads')).toEqual([shown.id]);
    expect(await tied.query('select upload_id from upload_comments')).toEqual([{ upload_id: shown.id }]);
    expect(await tied.query('select id from files')).toEqual([{ id: shown.photoPaths[0] }]);
    for (const { id } of hidden) expect(await statusOf(tied, 'GET', `/uploads/${id}/comments`)).toBe(404);
  });

  test('only the author corrects; the author or an admin deletes', async () => {
    const { admin, subordinate, viewer, post, join } = await openFactory();
    const colleague = await join('subordinate');
    const url = `/uploads/${(await post(subordinate, { comment: 'Frist' })).id}`;
    const comment = await subordinate.post(`${url}/comments`, { text: 'Mine' });
    const reply = await colleague.post(`${url}/comments`, { text: 'Seen' });
    expect(await idsIn(viewer, `${url}/comments`)).toEqual([reply.id, comment.id]);
    expect(await statusOf(viewer, 'POST', `${url}/comments`, { text: 'Hello' })).toBe(403);

    for (const person of [admin, colleague, viewer]) {
      expect(await statusOf(person, 'PATCH', url, { version: 1, comment: 'Theirs' })).toBe(403);
      expect(await person.query("update uploads set comment = 'Theirs' returning id")).toEqual([]);
    }
    for (const person of [colleague, viewer]) {
      expect(await statusOf(person, 'DELETE', url)).toBe(403);
      expect(await statusOf(person, 'DELETE', `${url}/comments/${comment.id}`)).toBe(403);
      expect(await person.query('delete from uploads returning id')).toEqual([]);
    }
    await admin.delete(`${url}/comments/${reply.id}`);
    expect(await subordinate.patch(url, { version: 1, comment: 'First' })).toMatchObject({
      comment: 'First',
      commentCount: 1,
    });
    expect(await statusOf(subordinate, 'PATCH', url, { version: 1, comment: 'Stale' })).toBe(409);
    expect(await statusOf(subordinate, 'DELETE', url)).toBe(204);
  });

  test('bad input is refused at its field, and writes nothing', async () => {
    const { admin, subordinate, draft, join } = await openFactory();
    const seven = await Promise.all(Array.from({ length: 7 }, () => sendPhoto(subordinate)));
    const text = await subordinate.post('/files', formWith('not a picture', 'photo.jpg'));
    for (const [field, value, code] of [
      ['photoPaths', seven, 'too_many'],
      ['photoPaths', [], 'too_few'],
      ['photoPaths', [seven[0], seven[0]], 'repeated'],
      ['photoPaths', [seven[0], text.path], 'not_a_photo'],
      ['photoPaths', [await sendPhoto(admin)], 'file_not_yours'],
      ['comment', 'a'.repeat(1001), 'too_long'],
      ['orderId', randomUUID(), 'unknown_reference'],
      ['date', '2099-01-01', 'upload_in_future'],
    ]) {
      expect(
        await subordinate.send('POST', '/uploads', await draft(subordinate, { [field]: value })),
      ).toMatchObject({
        status: 422,
        body: { fieldProblems: { [field]: { code } } },
      });
    }
    const elsewhere = await join('subordinate', {
      siteIds: [(await admin.post('/sites', { name: 'Depot' })).id],
    });
    expect((await elsewhere.send('POST', '/uploads', await draft(elsewhere))).body.code).toBe(
      'site_not_yours',
    );
    expect(await admin.query('select from uploads union all select from file_links')).toEqual([]);

    const fullest = await draft(subordinate, { photoPaths: seven.slice(1), comment: 'क'.repeat(1000) });
    expect(await statusOf(subordinate, 'POST', '/uploads', fullest)).toBe(201);
  });

  test('a queued post keeps its IST day, and the feed pages and filters by it', async () => {
    const { admin, subordinate, post } = await openFactory();
    const depot = await admin.post('/sites', { name: 'Depot' });
    server.setClock('2026-04-03T06:00:00Z');
    const april = await post(subordinate, { at: '2026-03-31T19:00:00Z', comment: 'Kiln Fired' });
    const ahead = await post(admin, { at: '2026-05-01T00:00:00Z', siteId: depot.id });
    const march = await post(subordinate, { at: '2026-03-31T18:29:00Z' });
    expect([ahead.date, april.date, march.date]).toEqual(['2026-04-03', '2026-04-01', '2026-03-31']);

    const first = await admin.get('/uploads?limit=2');
    expect(first.items).toEqual([ahead, april]);
    for (const [query, expected] of [
      [`cursor=${first.nextCursor}`, [march]],
      [`siteId=${depot.id}`, [ahead]],
      [`authorId=${subordinate.memberId}`, [april, march]],
      ['date=2026-04-01', [april]],
      ['from=2026-03-31&to=2026-04-01', [april, march]],
      ['q=fired+kiln', [april]],
    ])
      expect((await admin.get(`/uploads?${query}`)).items).toEqual(expected);
  });
});

describe('documents', () => {
  const add = async (person, fields) =>
    person.post('/documents', {
      filePath: (await person.post('/files', formWith('%PDF-1.4 acid', 'तेज़ाब.pdf'))).path,
      ...fields,
    });

  test('they are filed in folders, flagged and found', async () => {
    const { admin, subordinate } = await createFactory(server);
    const acid = await add(subordinate, {
      folder: 'Safety',
      title: 'Acids',
      isSop: true,
      hazardous: true,
      sizeBytes: 1,
    });
    const fire = await add(admin, { folder: ' safety ', title: 'Fire drill', isSop: true });
    const licence = await add(admin, { folder: 'Legal', title: 'Licence' });
    expect(acid).toMatchObject({
      fileName: 'तेज़ाब.pdf',
      mime: 'application/pdf',
      sizeBytes: 13,
      uploadedByName: 'Subordinate',
    });
    expect(fire.folder).toBe('Safety');
    const folders = await subordinate.get('/documents/folders?limit=1');
    expect(folders.items).toEqual([{ name: 'Legal', count: 1 }]);
    expect((await subordinate.get(`/documents/folders?cursor=${folders.nextCursor}`)).items).toEqual([
      { name: 'Safety', count: 2 },
    ]);
    for (const [query, expected] of [
      ['', [licence, acid, fire]],
      ['folder=SAFETY', [acid, fire]],
      ['hazardous=true', [acid]],
      ['isSop=false', [licence]],
      ['q=drill', [fire]],
    ])
      expect((await subordinate.get(`/documents?${query}`)).items).toEqual(expected);

    await admin.patch(`/documents/${fire.id}`, { version: 1, folder: 'legal' });
    expect(await idsIn(admin, '/documents?folder=Legal&isSop=true')).toEqual([fire.id]);
  });

  test('staff read all and delete their own; a viewer gets nothing', async () => {
    const { admin, subordinate, viewer } = await createFactory(server);
    const [own, other] = [
      await add(subordinate, { folder: 'A', title: 'Own' }),
      await add(admin, { folder: 'A', title: 'Other' }),
    ];
    expect((await subordinate.get(`/files/${other.filePath}`)).toString()).toBe('%PDF-1.4 acid');
    expect(await statusOf(viewer, 'GET', `/files/${other.filePath}`)).toBe(404);
    expect(await viewer.query('select from documents')).toEqual([]);

    const taken = await subordinate.send('POST', '/documents', {
      folder: 'A',
      title: 'Taken',
      filePath: other.filePath,
    });
    expect(taken.body.code).toBe('file_not_yours');
    expect(await statusOf(subordinate, 'DELETE', `/documents/${other.id}`)).toBe(403);
    expect(await subordinate.query(`delete from documents where id = '${other.id}' returning id`)).toEqual(
      [],
    );
    await subordinate.delete(`/documents/${own.id}`);
    expect(await idsIn(admin, '/documents')).toEqual([other.id]);
    expect(await statusOf(admin, 'GET', `/files/${own.filePath}`)).toBe(404);
  });
});
