import { Refusal } from '@factory-ops/domain/common/refusal';
import { id } from '@factory-ops/domain/common/schemas';
import type { FastifyRequest } from 'fastify';

import type { Caller } from '../context';

/** Checks the token's signature and age. Whether its sign-in still stands is checked in the transaction. */
export function callerOf(request: FastifyRequest): Caller {
  const { signer, clock } = request.server.services;
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const claims = token === undefined ? undefined : signer.verify(token, 'access');
  if (!claims?.until || claims.until <= clock().getTime()) throw new Refusal('signed_out');
  const company = id.optional().safeParse(request.headers['x-company-id']);
  if (!company.success) throw new Refusal('not_a_member');
  return { sessionId: claims.sessionId, companyId: company.data };
}
