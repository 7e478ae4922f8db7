import { randomUUID } from 'node:crypto';

import type { StandIn } from './stand-in';
import { openSession } from '../../src/modules/auth/sessions';
import { asMember } from '../../src/platform/context';

/** A signed-in user of the API. `get`, `post` and the like give the body, and throw unless it is a success. */
export async function signIn(server: StandIn, contact = `${randomUUID()}@example.com`) {
  const { services } = server;
  const tokens = await services.database.transaction((tx) => openSession(tx, services, contact));
  const { sessionId } = services.signer.verify(tokens.accessToken, 'access')!;
  // Signed anew for each request, so that a test may move the clock.
  const headers = () => ({
    authorization: `Bearer ${services.signer.sign({ use: 'access', sessionId, until: services.clock().getTime() + 600_000 })}`,
  });

  /** Gives `{status, body}` whatever the status. A POST gets a new `id` unless it has one. */
  async function send(method: string, url: string, body?: object, extraHeaders = {}) {
    const payload = method === 'POST' && !(body instanceof FormData) ? { id: randomUUID(), ...body } : body;
    const reply = await server.app.inject({
      method,
      url,
      payload,
      headers: { ...headers(), ...extraHeaders },
    });
    const isJson = String(reply.headers['content-type']).startsWith('application/json') && reply.body !== '';
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: isJson ? reply.json() : reply.rawPayload,
    };
  }

  const succeed = (method: string) => async (url: string, body?: object) => {
    const reply = await send(method, url, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${url}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  };

  return {
    contact,
    tokens,
    headers,
    send,
    get: succeed('GET'),
    post: succeed('POST'),
    patch: succeed('PATCH'),
    put: succeed('PUT'),
    delete: succeed('DELETE'),
    /** Runs SQL as this person's role, with no route in between, and gives the rows. */
    query: (statement: string) =>
      asMember(services, { sessionId }, async ({ tx }) => (await tx.execute(statement)).rows),
  };
}

export type Person = Awaited<ReturnType<typeof signIn>>;

/** A new company with one site, Plant, and a member in each role. */
export async function createFactory(server: StandIn, name = 'Sample Paints') {
  const owner = await signIn(server);
  const siteId = randomUUID();
  const company = await owner.post('/companies', {
    name,
    ownerName: 'Admin',
    site: { id: siteId, name: 'Plant' },
  });
  const admin = { ...owner, memberId: (await owner.get('/me')).memberships[0].memberId };

  async function join(role: string, fields = {}) {
    const email = `${randomUUID()}@example.com`;
    const member = await admin.post('/members', {
      name: role.replace(/^./, (first) => first.toUpperCase()),
      email,
      role,
      ...fields,
    });
    return { ...(await signIn(server, email)), memberId: member.id };
  }

  return {
    companyId: company.id,
    siteId,
    admin,
    subordinate: await join('subordinate'),
    viewer: await join('viewer'),
    join,
    addProduct: (fields = {}) =>
      admin.post('/products', { name: 'Titanium dioxide', type: 'raw', unit: 'kg', ...fields }),
    addPartner: (fields = {}) =>
      admin.post('/partners', { name: 'Sample Builders', type: 'customer', ...fields }),
  };
}

export type Factory = Awaited<ReturnType<typeof createFactory>>;
