import { randomUUID } from 'node:crypto';

import { type Served, until } from './processes';

/** Calls a real server over HTTP. `url` may be changed, as after a restart. */
export function clientOf(url: string) {
  const client = {
    url,
    accessToken: '',
    async send(method: string, path: string, body?: object, at = client.url) {
      const isJson = body && !(body instanceof FormData);
      const reply = await fetch(at + path, {
        method,
        headers: {
          authorization: `Bearer ${client.accessToken}`,
          ...(isJson && { 'content-type': 'application/json' }),
        },
        body: isJson ? JSON.stringify({ id: randomUUID(), ...body }) : body,
        signal: AbortSignal.timeout(60_000),
      });
      const answersJson = reply.headers.get('content-type')?.startsWith('application/json');
      return {
        status: reply.status,
        body: answersJson ? await reply.json() : Buffer.from(await reply.arrayBuffer()),
      };
    },
    get: (path: string) => succeed('GET', path),
    post: (path: string, body: object) => succeed('POST', path, body),
    async all(path: string) {
      const items = [];
      for (let cursor = ''; cursor !== null;) {
        const page = await client.get(`${path}?limit=200${cursor && `&cursor=${cursor}`}`);
        items.push(...page.items);
        cursor = page.nextCursor;
      }
      return items;
    },
  };
  async function succeed(method: string, path: string, body?: object) {
    const reply = await client.send(method, path, body);
    if (reply.status >= 300)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`);
    return reply.body;
  }
  return client;
}

export async function signIn(server: Served, email = `${randomUUID()}@example.com`) {
  const client = clientOf(server.url);
  await client.post('/auth/otp/request', { email });
  const code = await until(() => server.output.split(`Sign-in code for ${email}: `)[1]?.slice(0, 6));
  const tokens = await client.post('/auth/otp/verify', { contact: email, code });
  return Object.assign(client, tokens, { email });
}

/** An admin with a company, a site and a product. */
export async function openFactory(server: Served, email?: string) {
  const admin = await signIn(server, email);
  const siteId = randomUUID();
  const company = await admin.post('/companies', {
    name: 'Sample Paints',
    site: { id: siteId, name: 'Plant' },
  });
  const product = await admin.post('/products', { name: 'Titanium dioxide', type: 'raw', unit: 'kg' });
  const receipt = (id = randomUUID()) => ({
    id,
    productId: product.id,
    siteId,
    type: 'in',
    quantity: 1,
    reason: 'Bought',
  });
  return Object.assign(admin, { companyId: company.id, siteId, productId: product.id, receipt });
}

export type RealFactory = Awaited<ReturnType<typeof openFactory>>;
