import { deepStrictEqual } from 'node:assert';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { Refusal } from '@factory-ops/domain/common/refusal';

import { openTestDatabase } from './databases';
import { modules } from '../../src/modules';
import type { Delivery } from '../../src/platform/delivery/delivery';
import { diskStore } from '../../src/platform/file-store/disk-store';
import { createApp } from '../../src/platform/http/create-app';
import { readSettings } from '../../src/platform/settings';
import { signerFor } from '../../src/platform/signer';

/** Spoils the next `times` requests whose "METHOD /path" matches. */
export interface Fault {
  on: RegExp;
  times?: number;
  delayMs?: number;
  /** Answers 500 without running the request. */
  fail?: boolean;
  /** Answers with this problem code without running the request. */
  refuse?: string;
}

/** An answer must be exactly what its schema says: a field that the schema lacks could be a leak. */
function checkedAnswer({ schema }) {
  return (answer) => {
    const text = JSON.stringify(answer);
    deepStrictEqual(JSON.parse(text), JSON.parse(JSON.stringify(schema.parse(JSON.parse(text)))));
    return text;
  };
}

/** The real server on an in-memory database, with a clock that can be set and a switch for faults. */
export async function startStandIn({
  webRoot,
  environment,
}: { webRoot?: string; environment?: Record<string, string> } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'factory-ops-test-'));
  const codes = new Map<string, string>();
  const faults: Fault[] = [];
  let clockShift = 0;

  const carrier = {
    name: 'console' as const,
    sendCode: async (contact, code) => void codes.set(contact, code),
  };
  const services = {
    settings: readSettings({ ...environment, DATA_DIR: folder }),
    database: await openTestDatabase(),
    files: diskStore(folder),
    delivery: { email: carrier, phone: carrier } as Delivery,
    signer: signerFor('a key that only the tests ever use'),
    clock: () => new Date(Date.now() + clockShift),
  };

  async function applyFaults(request) {
    const fault = faults.find(({ on, times }) => times !== 0 && on.test(`${request.method} ${request.url}`));
    if (!fault) return;
    fault.times = (fault.times ?? Infinity) - 1;
    if (fault.delayMs) await sleep(fault.delayMs);
    if (fault.fail || fault.refuse) throw new Refusal(fault.refuse ?? 'server_error');
  }

  const app = await createApp({
    services,
    modules,
    webRoot,
    prepare: (instance) => instance.setSerializerCompiler(checkedAnswer).addHook('preHandler', applyFaults),
  });

  return {
    app,
    services,
    /** The last code sent to each contact. */
    codes,
    faults,
    /** Moves the server's clock, which then keeps running. With no time, it returns to the real one. */
    setClock(time?: string | number | Date) {
      clockShift = time === undefined ? 0 : new Date(time).getTime() - Date.now();
    },
    async close() {
      await app.close();
      await services.database.close();
      rmSync(folder, { recursive: true });
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
