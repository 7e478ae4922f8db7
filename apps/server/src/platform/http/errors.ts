import type { ProblemCode } from '@factory-ops/domain/common/problems';
import { Refusal } from '@factory-ops/domain/common/refusal';
import { toCamelCase } from 'drizzle-orm/casing';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type pg from 'pg';

import {
  databaseErrorOf,
  DISK_FULL,
  FOREIGN_KEY_VIOLATION,
  INSUFFICIENT_PRIVILEGE,
  OUT_OF_RANGE,
  UNIQUE_VIOLATION,
} from '../database/sql-errors';
import { isDiskFull } from '../disk';
import type { ConstraintProblems } from '../module';
import { Outage } from '../outage';

/** Any other refusal is a 422. */
const STATUS_BY_CODE: Partial<Record<ProblemCode, number>> = {
  unreadable: 400,
  signed_out: 401,
  not_a_member: 403,
  forbidden: 403,
  site_not_yours: 403,
  not_found: 404,
  stale: 409,
  id_reused: 409,
  too_large: 413,
  file_too_large: 413,
  storage_quota: 413,
  too_many_requests: 429,
  server_error: 500,
  database_unavailable: 503,
  files_unavailable: 503,
  delivery_failed: 503,
  sms_cap: 503,
  disk_full: 507,
};

export function statusOf(refusal: Refusal): number {
  return STATUS_BY_CODE[refusal.body.code] ?? 422;
}

function fromDatabase(
  { code = '', constraint = '' }: pg.DatabaseError,
  method: string,
  known: ConstraintProblems,
): Refusal | undefined {
  const declared = known[constraint];
  if (declared) return new Refusal(declared.code, { field: declared.field });
  if (code === UNIQUE_VIOLATION && constraint.endsWith('_pkey')) return new Refusal('id_reused');
  if (code === FOREIGN_KEY_VIOLATION) {
    return method === 'DELETE'
      ? new Refusal('in_use')
      : new Refusal('unknown_reference', { field: toCamelCase(constraint.split('__')[1] ?? '') });
  }
  if (code === INSUFFICIENT_PRIVILEGE) return new Refusal('forbidden');
  if (code === DISK_FULL) return new Refusal('disk_full');
  if (code === OUT_OF_RANGE) return new Refusal('number_too_large');
  // Class 22 is a value that its column cannot take, such as the contents of a made-up cursor.
  return code.startsWith('22') ? new Refusal('invalid') : undefined;
}

/** The refusal that an error stands for, or undefined for a fault of the server. */
export function refusalOf(error: unknown, request: FastifyRequest): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error instanceof Outage) return new Refusal(error.problem);
  if (isDiskFull(error)) return new Refusal('disk_full');
  const databaseError = databaseErrorOf(error);
  if (databaseError) return fromDatabase(databaseError, request.method, request.server.constraintProblems);
  const { statusCode = 500, code } = error as FastifyError;
  if (statusCode === 413)
    return new Refusal(code === 'FST_REQ_FILE_TOO_LARGE' ? 'file_too_large' : 'too_large');
  return statusCode < 500 ? new Refusal(statusCode === 404 ? 'not_found' : 'unreadable') : undefined;
}

/** The client's id for a write: a POST's `id`, or else the Idempotency-Key. */
export function writeIdOf(request: FastifyRequest): string | undefined {
  const given =
    request.method === 'POST'
      ? (request.body as { id?: unknown } | null | undefined)?.id
      : request.headers['idempotency-key'];
  return typeof given === 'string' ? given : undefined;
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalOf(error, request) ?? new Refusal('server_error');
  if (statusOf(refusal) >= 500) request.log.error({ req: request, err: error }, 'request failed');
  if (refusal.body.code === 'too_many_requests') reply.header('retry-after', refusal.body.params?.seconds);
  reply
    .code(statusOf(refusal))
    .type('application/json')
    .removeHeader('content-disposition')
    .removeHeader('content-length')
    .send(JSON.stringify({ ...refusal.body, id: writeIdOf(request) }));
}
