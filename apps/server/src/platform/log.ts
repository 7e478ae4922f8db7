import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyServerOptions } from 'fastify';

import type { Settings } from './settings';

// Other programs' messages may quote an email address, a phone number or a code.
const PRIVATE = /\S+@\S+|\+?\d{6,}/g;
const CAUSES_SHOWN = 4;

function chainOf(error: unknown, depth: number = CAUSES_SHOWN): Error[] {
  if (!(error instanceof Error) || depth === 0) return [];
  // Drizzle's own message lists the query's values.
  return [...(error instanceof DrizzleQueryError ? [] : [error]), ...chainOf(error.cause, depth - 1)];
}

/** An error and its causes in one line. Their other properties, which hold rows and recipients, are left out. */
export function explain(error: unknown): string {
  return chainOf(error)
    .map((link: NodeJS.ErrnoException) => link.message || (link.code ?? link.name))
    .join(': ')
    .replace(PRIVATE, '[hidden]');
}

function describe(error: Error): { type: string; message: string; stack: string } {
  const { name, stack = '', message } = chainOf(error).at(-1) ?? error;
  const frames = stack.slice(stack.indexOf(message) + message.length).trim();
  return { type: name, message: explain(error), stack: frames };
}

/** JSON lines on standard error. A request is known by its route's pattern, since a URL may hold a search. */
export function loggerOptions({ LOG_LEVEL }: Settings): FastifyServerOptions['logger'] {
  return {
    level: LOG_LEVEL,
    stream: process.stderr,
    serializers: {
      req: (request) => ({ method: request.method, url: request.routeOptions?.url }),
      err: describe,
    },
  };
}
