import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { simulate } from './simulate';
import { useServer } from '../../../apps/server/test/support/use-server';
import type { Ports } from '../src/ports';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const SEEDS = Number(process.env.SEEDS ?? 6);

const server = await useServer();

async function runSeeds(tamper?: (ports: Ports) => Ports) {
  const totals: Record<string, number> = {};
  for (let seed = FIRST_SEED; seed < FIRST_SEED + SEEDS; seed++) {
    const counts = await simulate(server, seed, tamper).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  }
  return totals;
}

test(
  'every saved entry is applied exactly once or is visibly refused',
  { timeout: SEEDS * 20_000 },
  async () => {
    const totals = await runSeeds();
    if (process.env.SEEDS) console.table(totals);
    expect(totals.applied).toBeGreaterThan(totals.saved / 2);
  },
);

const brokenRules: [string, RegExp, (ports: Ports) => Partial<Ports>][] = [
  [
    'a new id for each attempt',
    /is doubled/,
    ({ transport }) => ({
      transport: {
        ...transport,
        async sendRecord(author, path, body) {
          if (path !== '/stock/movements') return transport.sendRecord(author, path, body);
          const reply = await transport.sendRecord(author, path, { ...body, id: randomUUID() });
          return reply.body?.id ? { ...reply, body: { ...reply.body, id: body.id } } : reply;
        },
      },
    }),
  ],
  [
    'trusting any 200',
    /is lost/,
    ({ transport }) => ({
      transport: {
        ...transport,
        async sendRecord(author, path, body) {
          const reply = await transport.sendRecord(author, path, body);
          return reply.status === 200 ? { status: 200, body } : reply;
        },
      },
    }),
  ],
  [
    'saying "Saved" when the write failed',
    /is lost/,
    ({ storage }) => ({
      storage: { ...storage, setItem: (key, value) => storage.setItem(key, value).catch(() => {}) },
    }),
  ],
];

test.for(brokenRules)('the simulation catches %s', async ([, finding, breakRule]) => {
  await expect(runSeeds((ports) => ({ ...ports, ...breakRule(ports) }))).rejects.toThrow(finding);
});
