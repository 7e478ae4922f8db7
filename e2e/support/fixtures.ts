import path from 'node:path';

import { type BrowserContextOptions, expect, type Page, test as base } from '@playwright/test';

import { createFactory, type Factory } from '../../apps/server/test/support/people';
import { type StandIn, startStandIn } from '../../apps/server/test/support/stand-in';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

type Server = StandIn & { url: string };

interface OpenOptions extends BrowserContextOptions {
  /** Opens the app signed in as this person. */
  as?: { tokens: object };
  /** Another server than the stand-in. */
  url?: string;
}

/** Opens a screen on a device of its own, a phone by default: `open('orders', { as: factory.admin })`. */
export type Open = (screen?: string, options?: OpenOptions) => Promise<Page>;

export const test = base.extend<{ factory: Factory; open: Open }, { server: Server }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startStandIn({
        webRoot: path.resolve(import.meta.dirname, '../../apps/mobile/dist'),
      });
      await use({ ...server, url: await server.app.listen({ host: '127.0.0.1', port: 0 }) });
      server.app.server.closeAllConnections();
      await server.close();
    },
    { scope: 'worker' },
  ],

  factory: ({ server }, use) => createFactory(server).then(use),

  // Every journey also fails on an uncaught error, and on any request to another host.
  open: async ({ browser, server }, use) => {
    const mishaps: string[] = [];
    const contexts = [];
    await use(async (screen = '', { as, url = server.url, ...options } = {}) => {
      const localStorage = as
        ? [{ name: 'tokens', value: JSON.stringify({ ...as.tokens, server: url }) }]
        : [];
      const context = await browser.newContext({
        viewport: PHONE,
        baseURL: `${url}/app/`,
        // Not IST, so that a date taken from the device's zone shows up.
        timezoneId: 'America/Los_Angeles',
        serviceWorkers: 'block',
        storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (error) => mishaps.push(String(error.error().stack)));
      context.on('request', (request) => {
        if (/^https?:/.test(request.url()) && !request.url().startsWith(url))
          mishaps.push(`request to ${request.url()}`);
      });
      const page = await context.newPage();
      await page.goto(screen);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    server.faults.length = 0;
    server.setClock();
    expect(mishaps).toEqual([]);
  },
});

export { expect };
