import { Refusal } from '@factory-ops/domain/common/refusal';
import type { Permission } from '@factory-ops/domain/company/permissions';
import type { FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';

import {
  asMember,
  asUser,
  type MemberContext,
  requirePermission,
  type Services,
  type UserContext,
} from '../context';
import { callerOf } from './caller';
import { refusalOf, statusOf, writeIdOf } from './errors';
import { writeOnce } from '../receipts/write-once';

export type Route = RouteOptions;

/** A permission, or `signedIn` for a route that concerns the user and no company. */
type Need = Permission | 'signedIn';
type ContextFor<Needs extends Need> = Needs extends 'signedIn' ? UserContext : MemberContext;

interface Contract<Params, Query, Body> {
  path: string;
  summary: string;
  params?: z.ZodType<Params>;
  query?: z.ZodType<Query>;
  body?: z.ZodType<Body>;
}

export interface Input<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
}

type Handler<Context, Params, Query, Body, Result> = (
  context: Context,
  input: Input<Params, Query, Body>,
) => Promise<Result>;
type Method = 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';

const MAX_IDEMPOTENCY_KEY_LENGTH = 200;

/** Runs `work` in the request's transaction, after checking that the caller may. */
export function inScope<Needs extends Need, Result>(
  request: FastifyRequest,
  needs: Needs,
  work: (context: ContextFor<Needs>) => Promise<Result>,
): Promise<Result> {
  return transactionFor(request, needs, (context) => {
    authorize(context, needs);
    return work(context);
  });
}

function transactionFor<Needs extends Need, Result>(
  request: FastifyRequest,
  needs: Needs,
  work: (context: ContextFor<Needs>) => Promise<Result>,
): Promise<Result> {
  const scope = needs === 'signedIn' ? asUser : asMember;
  return scope(request.server.services, request.caller, work as (context: UserContext) => Promise<Result>);
}

function authorize(context: UserContext, needs: Need): void {
  if (needs !== 'signedIn') requirePermission(context as MemberContext, needs);
}

/** A route that handles the request itself: sign-in, uploads, downloads. Others use `read` or `write`. */
export function custom<Params, Query, Body>(
  spec: Contract<Params, Query, Body> & {
    method: Method;
    /** Without a token, `public`. Otherwise the handler checks it, through `inScope` or `applyOnce`. */
    needs: Need | 'public';
    /** Schemas by status. */
    answers?: Record<number, z.ZodType>;
    handle: (
      request: FastifyRequest & Input<Params, Query, Body>,
      reply: FastifyReply,
      services: Services,
    ) => Promise<unknown>;
  },
): Route {
  const parts = { params: spec.params, querystring: spec.query, body: spec.body, response: spec.answers };
  return {
    method: spec.method,
    url: spec.path,
    schema: {
      summary: spec.summary,
      tags: [spec.path.split('/')[1] ?? ''],
      security: spec.needs === 'public' ? [] : [{ bearer: [] }],
      ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
    },
    // Before the body is read, so that a stranger's upload costs nothing.
    onRequest: async (request) => {
      if (spec.needs !== 'public') request.caller = callerOf(request);
    },
    handler: (request, reply) =>
      spec.handle(request as FastifyRequest & Input<Params, Query, Body>, reply, request.server.services),
  };
}

export function read<Needs extends Need, Params, Query, Answer>(
  spec: Contract<Params, Query, unknown> & {
    needs: Needs;
    answer: z.ZodType<Answer>;
    handle: Handler<ContextFor<Needs>, Params, Query, unknown, NoInfer<Answer>>;
  },
): Route {
  return custom({
    ...spec,
    method: 'GET',
    answers: { 200: spec.answer },
    handle: (request) => inScope(request, spec.needs, (context) => spec.handle(context, request)),
  });
}

interface Effect<Needs extends Need, Answer> {
  id: string | undefined;
  /** What tells this request from another with the same id. */
  content: unknown;
  apply: (context: ContextFor<Needs>) => Promise<unknown>;
  answer: (context: ContextFor<Needs>) => Promise<Answer>;
}

/** The one write path: applies an effect once for its id, and answers a retry with the same outcome. */
export function applyOnce<Needs extends Need, Answer>(
  request: FastifyRequest,
  needs: Needs,
  { id, content, apply, answer }: Effect<Needs, Answer>,
): Promise<Answer> {
  if (id === undefined)
    return inScope(request, needs, (context) => apply(context).then(() => answer(context)));
  if (id === '' || id.length > MAX_IDEMPOTENCY_KEY_LENGTH)
    throw new Refusal('invalid', { field: 'Idempotency-Key' });
  return writeOnce<ContextFor<Needs>, Answer>({
    id,
    request: [request.method, request.routeOptions.url, request.params, content],
    transaction: (work) => transactionFor(request, needs, work),
    authorize: (context) => authorize(context, needs),
    apply,
    answer,
    outcomeOf: (error) => {
      const refusal = refusalOf(error, request);
      const status = refusal ? statusOf(refusal) : 500;
      return status === 401 || status === 429 || status >= 500 ? undefined : refusal;
    },
  });
}

/** Reaches the outside world once the effect is safe, and may add to the answer. A replay skips it. */
export type AfterCommit<Answer> = (request: FastifyRequest, answer: Answer) => Promise<Answer>;

export function write<Needs extends Need, Params, Query, Body, Answer>(
  spec: Contract<Params, Query, Body> & {
    method: Exclude<Method, 'GET'>;
    needs: Needs;
    apply: Handler<ContextFor<Needs>, Params, Query, Body, unknown>;
    /** Without one the reply is a 204. */
    answer?: z.ZodType<Answer>;
    /** Reads the record back. A replay runs only this, so it sees what the caller may see today. */
    readBack?: Handler<ContextFor<Needs>, Params, Query, Body, NoInfer<Answer>>;
    afterCommit?: AfterCommit<NoInfer<Answer>>;
  },
): Route {
  const status = !spec.answer ? 204 : spec.method === 'POST' ? 201 : 200;
  return custom({
    ...spec,
    answers: { [status]: spec.answer ?? z.null() },
    handle: async (request, reply) => {
      let applied = false;
      const answer = await applyOnce(request, spec.needs, {
        id: writeIdOf(request),
        content: request.body,
        apply: (context) => spec.apply(context, request).then(() => (applied = true)),
        answer: async (context) => spec.readBack?.(context, request),
      });
      const followUp = applied ? spec.afterCommit : undefined;
      return reply.code(status).send(followUp && answer ? await followUp(request, answer) : answer);
    },
  });
}
