import type { Tokens } from '@factory-ops/domain/auth/schemas';
import type { ErrorBody } from '@factory-ops/domain/common/refusal';

import { type Failure, localFailure, toFailure } from '@/lib/failure';

import { readTokens, saveTokens } from './tokens';

const TIMEOUT_MS = 20_000;

export type Query = Record<string, string | number | boolean | null | undefined>;

export interface Call {
  method?: 'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE';
  path: string;
  query?: Query;
  body?: unknown;
  /** The Idempotency-Key of a PATCH, PUT or DELETE. */
  key?: string;
}

export interface Target {
  server: string;
  companyId?: string | null;
}

export type AuthHeaders = Record<string, string>;

export function urlOf(server: string, { path, query = {} }: Pick<Call, 'path' | 'query'>): string {
  const given = Object.entries(query).filter(([, value]) => (value ?? '') !== '');
  const search = given.map(([name, value]) => `${name}=${encodeURIComponent(String(value))}`).join('&');
  return `${server}${path}${search && `?${search}`}`;
}

/** Reads a reply. One that is not our JSON came from something in between, such as a Wi-Fi login page. */
export function answerOf<Answer>(status: number, text: string): Answer {
  if (status === 204) return null as Answer;
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch {
    throw localFailure('unreachable');
  }
  if (status < 300) return body as Answer;
  const error = body as ErrorBody | null;
  throw typeof error?.code === 'string'
    ? ({ ...error, status } satisfies Failure)
    : localFailure('unreachable');
}

/** One exchange with no sign-in. Rejects with a Failure. */
export async function exchange<Answer>(
  server: string,
  call: Call,
  headers: AuthHeaders = {},
): Promise<Answer> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
  const [status, text] = await fetch(urlOf(server, call), {
    method: call.method ?? 'GET',
    signal: abort.signal,
    body: JSON.stringify(call.body),
    headers: {
      ...headers,
      ...(call.body !== undefined && { 'content-type': 'application/json' }),
      ...(call.key && { 'idempotency-key': call.key }),
    },
  })
    .then(async (reply) => [reply.status, await reply.text()] as const)
    .catch(() => Promise.reject(localFailure('unreachable')))
    .finally(() => clearTimeout(timer));
  return answerOf(status, text);
}

let refreshing: Promise<void> | undefined;

async function refresh(server: string, { refreshToken }: Tokens): Promise<void> {
  const stillHeld = async (): Promise<boolean> => (await readTokens(server))?.refreshToken === refreshToken;
  if (!(await stillHeld())) return;
  const tokens = await exchange<Tokens>(server, {
    method: 'POST',
    path: '/auth/refresh',
    body: { refreshToken },
  });
  // Someone may have signed out, or another tab refreshed, while the reply was on its way.
  if (await stillHeld()) await saveTokens(server, tokens);
}

/** Runs `attempt` with the sign-in's headers, and once more with new tokens if it rejects with a 401. */
export async function withAuth<Result>(
  { server, companyId }: Target,
  attempt: (headers: AuthHeaders) => Promise<Result>,
): Promise<Result> {
  const headersFor = (tokens: Tokens | undefined): AuthHeaders => {
    if (!tokens) throw { ...localFailure('signed_out'), status: 401 };
    return { authorization: `Bearer ${tokens.accessToken}`, ...(companyId && { 'x-company-id': companyId }) };
  };
  const tokens = await readTokens(server);
  try {
    return await attempt(headersFor(tokens));
  } catch (error) {
    if (!tokens || toFailure(error).status !== 401) throw error;
    await (refreshing ??= refresh(server, tokens).finally(() => (refreshing = undefined)));
    return attempt(headersFor(await readTokens(server)));
  }
}

export function request<Answer>(target: Target, call: Call): Promise<Answer> {
  return withAuth(target, (headers) => exchange<Answer>(target.server, call, headers));
}
