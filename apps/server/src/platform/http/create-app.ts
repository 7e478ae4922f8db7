import { check } from '@factory-ops/domain/common/issues';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { MAX_FILE_BYTES } from '@factory-ops/domain/files/rules';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { z } from 'zod';

import type { Caller, Services } from '../context';
import { loggerOptions } from '../log';
import type { ConstraintProblems, Module } from '../module';
import { sendError } from './errors';
import { addHealthRoutes } from './health';
import { applyLimits, MAX_BODY_BYTES } from './limits';
import { serveWebApp } from './web-app';

declare module 'fastify' {
  interface FastifyInstance {
    services: Services;
    constraintProblems: ConstraintProblems;
  }
  interface FastifyRequest {
    caller: Caller;
  }
}

export interface AppOptions {
  services: Services;
  modules: Module[];
  /** The folder of the browser build. */
  webRoot?: string;
  /** Runs before the routes are added, so that its hooks reach all of them. */
  prepare?: (app: FastifyInstance) => void;
}

const SILENCE_MS = 120_000;
const LONGEST_UPLOAD_MS = 30 * 60_000;

function validateWith(schema: z.ZodType): (input: unknown) => { value?: unknown; error?: Error } {
  return (input) => {
    const { value, problems } = check(schema, input);
    if (!problems) return { value };
    const [first = { code: 'invalid' }] = Object.values(problems);
    return { error: new Refusal(first.code, { params: first.params, fieldProblems: problems }) };
  };
}

export async function createApp({
  services,
  modules,
  webRoot,
  prepare,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    logger: loggerOptions(services.settings),
    frameworkErrors: sendError,
    trustProxy: services.settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: SILENCE_MS,
    requestTimeout: LONGEST_UPLOAD_MS,
    // A request that arrives on an open connection during a stop is served, and the connection then closed.
    return503OnClosing: false,
  });
  app.decorate('services', services);
  app.decorate('constraintProblems', Object.assign({}, ...modules.map((module) => module.constraints)));
  app.decorateRequest('caller');
  app.setValidatorCompiler<z.ZodType>(({ schema }) => validateWith(schema));
  // Answers are typed by their schemas, and the tests parse every one, so they are not parsed again here.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(new Refusal('not_found'), request, reply));
  prepare?.(app);

  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'img-src': ["'self'", 'data:', 'blob:'],
        'connect-src': ["'self'", 'data:', 'blob:'],
        'media-src': ["'self'", 'blob:'],
        // A factory's own network may serve plain HTTP.
        'upgrade-insecure-requests': null,
      },
    },
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  await applyLimits(app);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false, respectNoTransform: true });
  await app.register(multipart, {
    limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10, fieldSize: 1000 },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Factory Ops', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  for (const route of modules.flatMap((module) => module.routes)) app.route(route);
  addHealthRoutes(app);
  app.get('/openapi.json', async () => app.swagger());
  if (webRoot) await serveWebApp(app, webRoot);
  return app;
}
