import { randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, get, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import type { FastifyBaseLogger } from 'fastify';

import { streamBackup } from './backup';
import { findFaults } from './check';
import type { Services } from '../platform/context';
import { StartError } from '../platform/start-error';

/** What the command line can ask of the data. */
export const TASKS = {
  backup: async (services: Services): Promise<Readable> => streamBackup(services),
  check: async (services: Services): Promise<Readable> =>
    Readable.from([JSON.stringify(await findFaults(services))]),
};
export type Task = keyof typeof TASKS;

const addressFile = (dataDir: string): string => path.join(dataDir, 'control.json');

/**
 * Only the running server can open the embedded database, so it does these tasks for the command line.
 * It listens on loopback, and its key is in a file that only the data's owner can read.
 */
export async function openControl(services: Services, log: FastifyBaseLogger): Promise<() => Promise<void>> {
  const { signer, settings } = services;
  const key = randomBytes(32).toString('base64url');
  const digest = (text: string): Buffer => Buffer.from(signer.keyedHash(text));
  const server = createServer(({ url, headers }, response) => {
    const task = Object.entries(TASKS).find(([name]) => url === `/${name}`)?.[1];
    if (!task || !timingSafeEqual(digest(headers.authorization ?? ''), digest(key))) {
      return void response.writeHead(404).end();
    }
    task(services)
      .then((output) => pipeline(output, response))
      .catch((error: unknown) => {
        log.error({ err: error }, 'task failed');
        response.destroy();
      });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const file = addressFile(settings.DATA_DIR);
  await writeFile(file, JSON.stringify({ port: (server.address() as AddressInfo).port, key }), {
    mode: 0o600,
  });
  return async () => {
    server.close().closeAllConnections();
    await rm(file, { force: true });
  };
}

export async function askRunningServer(dataDir: string, task: Task): Promise<Readable> {
  const { port, key } = JSON.parse(await readFile(addressFile(dataDir), 'utf8')) as {
    port: number;
    key: string;
  };
  const request = get({
    host: '127.0.0.1',
    port,
    path: `/${task}`,
    headers: { authorization: key },
    agent: false,
  });
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  if (response.statusCode !== 200) throw new StartError(`The running server refused the ${task}.`);
  return response;
}
