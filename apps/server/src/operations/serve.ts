import cluster from 'node:cluster';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { modules } from '../modules';
import { createApp } from '../platform/http/create-app';
import type { Settings } from '../platform/settings';
import { StartError } from '../platform/start-error';
import { blaming, openServices, WEB_ROOT } from '../server';
import { openControl } from './control';
import { keepUp } from './upkeep';

const STOP_DEADLINE_MS = 20_000;
const IDLE_CHECK_MS = 100;
const RESTART_PAUSE_MS = 1000;

function announce(address: string): void {
  process.stdout.write(`Factory Ops is running at ${address}\n`);
}

/** A terminal and a parent may both pass the same signal on, so a second one changes nothing. */
function stopSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => controller.abort());
  return controller.signal;
}

async function serveHere(settings: Settings): Promise<void> {
  const services = await openServices(settings);
  const app = await createApp({ services, modules, webRoot: WEB_ROOT });
  const closeControl = settings.DATABASE_URL ? undefined : await openControl(services, app.log);
  const address = await blaming('HOST or PORT', () =>
    app.listen({ host: settings.HOST, port: settings.PORT }),
  );
  const stop = stopSignal();
  if (cluster.worker) cluster.worker.send(address);
  else announce(address);
  void keepUp(services, app.log, stop);

  await once(stop, 'abort');
  // Requests under way may finish. A slow one is cut off, and its sender retries.
  setTimeout(() => app.server.closeAllConnections(), STOP_DEADLINE_MS);
  setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS);
  await app.close();
  await closeControl?.();
  await services.database.close();
}

/** Keeps `count` workers on the one port. One that fails at the start stops them all; one that dies later is replaced. */
async function supervise(count: number): Promise<void> {
  const stop = stopSignal();
  const signalAll = (): void =>
    Object.values(cluster.workers ?? {}).forEach((worker) => worker?.process.kill('SIGTERM'));
  stop.addEventListener('abort', signalAll);
  let hasServed = false;

  async function keepWorker(): Promise<void> {
    while (!stop.aborted) {
      const worker = cluster.fork().once('message', (address: string) => {
        if (!hasServed) announce(address);
        hasServed = true;
      });
      await once(worker, 'exit');
      if (stop.aborted) return;
      if (!hasServed) throw new StartError('The workers could not start.');
      await sleep(RESTART_PAUSE_MS);
    }
  }
  await Promise.all(Array.from({ length: count }, keepWorker));
}

export function serve(settings: Settings): Promise<void> {
  return settings.WORKERS > 1 && cluster.isPrimary ? supervise(settings.WORKERS) : serveHere(settings);
}
