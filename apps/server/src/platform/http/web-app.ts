import path from 'node:path';

import { Refusal } from '@factory-ops/domain/common/refusal';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the browser build under /app/. Every screen has a URL, so any path that is not a file gets the page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  for (const entry of ['/', '/app']) {
    app.get(entry, { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  }
  await app.register(
    async (scope) => {
      // The files below say for themselves how long they keep.
      scope.addHook('onRequest', async (_request, reply) => {
        reply.removeHeader('cache-control');
      });
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        setHeaders: (response, file) =>
          response.setHeader(
            'cache-control',
            HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      scope.setNotFoundHandler((request, reply) => {
        if (path.extname(request.url.split('?')[0] ?? '')) throw new Refusal('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
