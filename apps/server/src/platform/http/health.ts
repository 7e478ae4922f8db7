import type { FastifyInstance } from 'fastify';

export function addHealthRoutes(app: FastifyInstance): void {
  const { database, files } = app.services;
  app.get('/healthz', { schema: { summary: 'The process is up' } }, async () => ({ status: 'ok' }));
  app.get(
    '/readyz',
    { schema: { summary: 'The database answers; also tells of the file store' } },
    async () => {
      await database.transaction(async () => undefined);
      // Orders and stock work without the store, so its failure must not take every server out of service.
      const store = await files.probe().then(
        () => 'ok',
        () => 'unavailable',
      );
      return { status: 'ok', files: store };
    },
  );
}
