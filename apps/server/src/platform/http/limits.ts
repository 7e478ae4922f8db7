import { Refusal } from '@factory-ops/domain/common/refusal';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { DATABASE_RESERVE_BYTES, requireFreeSpace } from '../disk';

export const MAX_BODY_BYTES = 1_048_576;
const MAX_NESTING = 8;
const MAX_LIST_LENGTH = 1000;
const MAX_VALUES = 50_000;

/** Counts the values of a body, and refuses one whose checking alone would keep the server busy. */
function countValues(value: unknown, depth: number): number {
  if (typeof value !== 'object' || value === null) return 1;
  const members = Object.values(value);
  if (depth > MAX_NESTING || members.length > MAX_LIST_LENGTH) throw new Refusal('too_large');
  return members.reduce<number>((count, member) => count + countValues(member, depth + 1), 1);
}

/** One IPv6 customer holds a whole /64, so that counts as one address. */
export function addressOf(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

const isFromThisMachine = (request: FastifyRequest): boolean =>
  /^(::ffff:)?127\.|^::1$/.test(request.ip) && !request.headers['x-forwarded-for'];

export async function applyLimits(app: FastifyInstance): Promise<void> {
  const { settings } = app.services;
  // Its hook runs after the route's own, which has named the caller.
  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    keyGenerator: (request) => request.caller?.sessionId ?? addressOf(request),
    allowList: isFromThisMachine,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('too_many_requests', { params: { seconds: Math.ceil(ttl / 1000) } }),
  });
  app.addHook('preValidation', async ({ body, method, url }) => {
    if (countValues(body, 1) > MAX_VALUES) throw new Refusal('too_large');
    // The embedded engine stops when it cannot write its log. Signing in may use the reserve, so that reading goes on.
    const addsData = method !== 'GET' && method !== 'HEAD' && !url.startsWith('/auth/');
    if (addsData && !settings.DATABASE_URL) requireFreeSpace(settings.DATA_DIR, DATABASE_RESERVE_BYTES);
  });
}
