// What a release leaves behind (a data folder, a backup and a device's queue), made and opened again.
import { deepEqual, equal } from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createWriteStream, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import zlib from 'node:zlib';

import { Outbox } from '@factory-ops/outbox/outbox';

import { runCoreJob } from './core-job';
import { formWith, plainImage } from './files';
import { signIn } from './people';
import { modules } from '../../src/modules';
import { streamBackup } from '../../src/operations/backup';
import { findFaults } from '../../src/operations/check';
import { restoreFrom } from '../../src/operations/commands';
import { createApp } from '../../src/platform/http/create-app';
import { readSettings } from '../../src/platform/settings';
import { openServices } from '../../src/server';

const CONTACT = 'admin@example.com';
const MONTH_MS = 30 * 86_400_000;
const readJson = (folder, name) => JSON.parse(readFileSync(path.join(folder, name), 'utf8'));
const writeJson = (folder, name, value) =>
  writeFileSync(path.join(folder, name), `${JSON.stringify(value, null, 2)}\n`);

async function inNewFolder(work) {
  const folder = mkdtempSync(path.join(tmpdir(), 'factory-ops-fixture-'));
  await work(folder).finally(() => rmSync(folder, { recursive: true }));
}

async function whileServing(DATA_DIR: string, now: number, work) {
  const services = { ...(await openServices(readSettings({ DATA_DIR }))), clock: () => new Date(now) };
  const app = await createApp({ services, modules });
  try {
    await work(await signIn({ app, services }, CONTACT), services);
  } finally {
    await app.close();
    await services.database.close();
  }
}

/** The real outbox on a device whose storage is `device.storage`, and whose photos are `device.files` in base64. */
function outboxOn({ storage, files }, person, onChange = (_view) => undefined) {
  const turns = {};
  const ports = {
    storage: {
      getAllKeys: async () => Object.keys(storage),
      getItem: async (key) => storage[key] ?? null,
      setItem: async (key, value) => void (storage[key] = value),
      removeItem: async (key) => void Reflect.deleteProperty(storage, key),
    },
    files: {
      keep: async (holder, file) => void (files[holder] = { ...files[holder], [file.id]: file.uri }),
      locate: async (holder, id) => files[holder]?.[id],
      release: async (holder) => void Reflect.deleteProperty(files, holder),
    },
    transport: {
      sendRecord: (_author, url, body) => person.send('POST', url, body),
      sendFile: (_author, { id, uri, name }) =>
        person.send('POST', '/files', formWith(Buffer.from(uri, 'base64'), name, { id })),
    },
    clock: { now: () => new Date(), schedule: () => () => undefined, random: () => 0 },
    exclusively: (name, work) => (turns[name] = (turns[name] ?? Promise.resolve()).then(work, work)),
  };
  return new Outbox(ports, { onChange, onApplied: () => undefined });
}

/** An Out whose reply was lost, an Out that was never sent, and a daily upload with its photo. */
async function fillQueue(admin, author, { productId, siteId }, queuedAt: string) {
  const device = { storage: {}, files: {} };
  const outbox = outboxOn(device, admin);
  async function queue(url, fields, files = []) {
    const body = { id: randomUUID(), siteId, at: queuedAt, ...fields };
    await outbox.add({ id: body.id, author, path: url, body, files, note: {} });
    return body;
  }
  const out = (quantity) =>
    queue('/stock/movements', { productId, type: 'out', quantity, reason: 'Sample', queuedAt });
  await admin.post('/stock/movements', await out(2));
  await out(0.5);
  const bytes = await plainImage().jpeg().toBuffer();
  const photo = {
    id: randomUUID(),
    uri: bytes.toString('base64'),
    name: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: bytes.length,
  };
  await queue('/uploads', { comment: 'Queued', photoPaths: [photo.id] }, [photo]);
  return device;
}

export function makeFixture(folder: string) {
  mkdirSync(folder, { recursive: true });
  return inNewFolder(async (dataDir) => {
    const madeAt = new Date();
    await whileServing(dataDir, madeAt.getTime(), async (admin, services) => {
      const siteId = randomUUID();
      const company = await admin.post('/companies', {
        name: 'Sample Paints',
        site: { id: siteId, name: 'Plant' },
      });
      const { order, product, document } = await runCoreJob(admin, siteId);
      const author = { server: 'https://ops.example.com', userId: company.ownerId, companyId: company.id };
      const device = await fillQueue(admin, author, { productId: product.id, siteId }, madeAt.toISOString());
      writeJson(folder, 'device.json', {
        ...device,
        author,
        madeAt,
        orderId: order.id,
        filePath: document.filePath,
      });
      await pipeline(streamBackup(services), createWriteStream(path.join(folder, 'backup.zip')));
    });
    const tar = execFileSync('tar', ['-cf', '-', '-C', dataDir, 'database', 'files'], { maxBuffer: 1e9 });
    // The cluster holds three near copies of the system tables, which a wide window stores once.
    const params = { [zlib.constants.BROTLI_PARAM_LGWIN]: 24, [zlib.constants.BROTLI_PARAM_QUALITY]: 9 };
    writeFileSync(path.join(folder, 'data.tar.br'), zlib.brotliCompressSync(tar, { params }));
  });
}

/** The ways in which an operator comes by a data folder. */
export const OPENERS = {
  'data folder': async (folder, DATA_DIR) =>
    execFileSync('tar', ['-xf', '-', '-C', DATA_DIR], {
      input: zlib.brotliDecompressSync(readFileSync(path.join(folder, 'data.tar.br'))),
    }),
  backup: (folder, DATA_DIR) => restoreFrom(readSettings({ DATA_DIR }), path.join(folder, 'backup.zip')),
};

/** Opens the fixture a month after it was made, reads its records, and delivers its queue. */
export function openFixture(folder: string, way: keyof typeof OPENERS) {
  const device = readJson(folder, 'device.json');
  return inNewFolder(async (dataDir) => {
    await OPENERS[way](folder, dataDir);
    await whileServing(dataDir, Date.parse(device.madeAt) + MONTH_MS, async (admin, services) => {
      const onHand = async () => (await admin.get('/stock')).items[0].onHand;
      equal((await admin.get(`/orders/${device.orderId}`)).status, 'closed');
      equal((await admin.get('/tests')).items[0].overallPass, true);
      equal(String(await admin.get(`/files/${device.filePath}`)), 'Wear gloves');
      equal(await onHand(), 10.5);

      const settled = await new Promise((resolve) => {
        const onChange = (view) =>
          void (view.reading === 'done' && view.entries.every(({ refusal }) => refusal) && resolve(view));
        outboxOn(device, admin, onChange).sendAs(device.author);
      });
      deepEqual([settled.entries, settled.unreadableCount], [[], 0]);
      equal(await onHand(), 10);
      equal((await admin.get('/uploads')).items.filter(({ comment }) => comment === 'Queued').length, 1);
      deepEqual(await findFaults(services), []);
    });
  });
}
