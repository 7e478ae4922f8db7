import { afterAll, afterEach } from 'vitest';

import { startStandIn } from './stand-in';

/** One server for a test file: `const server = await useServer()`. Each test makes its own company. */
export async function useServer(options?: Parameters<typeof startStandIn>[0]) {
  const server = await startStandIn(options);
  afterEach(() => {
    server.setClock();
    server.faults.length = 0;
  });
  afterAll(() => server.close());
  return server;
}
