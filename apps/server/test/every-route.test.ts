import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { modules } from '../src/modules';
import { createFactory } from './support/people';
import { companyRoutes, MARK, PUBLIC_ROUTES, USER_ROUTES } from './support/route-table';
import { useServer } from './support/use-server';

const server = await useServer();
const ours = await createFactory(server, MARK);
const { admin: outsider } = await createFactory(server);
const removed = await ours.join('admin');
await ours.admin.delete(`/members/${removed.memberId}`);
const table = await companyRoutes(ours);

const NO_TOKEN = { authorization: '' };
const AT_OUR_COMPANY = { 'x-company-id': ours.companyId };
const verdict = ({ status, body }) => (status < 300 ? 'allowed' : `${status} ${body.code}`);

test('the tables name every route of the server, and no other', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`),
  );
  const declared = modules.flatMap(({ routes }) => routes.map(({ method, url }) => `${method} ${url}`));
  const tried = [...PUBLIC_ROUTES, ...Object.keys(USER_ROUTES), ...Object.keys(table)];
  expect(tried.sort()).toEqual([...new Set([...described, ...declared])].sort());
});

test.each(Object.keys(table))('%s', async (route) => {
  const [roles, makeAttempt] = table[route];
  const [method, path] = route.split(' ');
  const prepare = async (uploader) => {
    const { ids = [], body } = (await makeAttempt?.(uploader)) ?? {};
    const unused = [...ids];
    const url = path.replace(/:\w+/g, () => unused.shift());
    const namesOurRecord =
      ids.length > 0 || /Ids?"/.test(JSON.stringify(body ?? {})) || Boolean(body?.filePath);
    return { namesOurRecord, sendAs: (person, headers?) => person.send(method, url, body, headers) };
  };

  // A company's own record answers as if it did not exist, whichever company the request names.
  const notAMember = route === 'GET /companies/:id' ? '404 not_found' : '403 not_a_member';
  const { namesOurRecord, sendAs } = await prepare(ours.admin);
  expect(verdict(await sendAs(ours.admin, NO_TOKEN))).toBe('401 signed_out');
  expect(verdict(await sendAs(removed))).toBe(notAMember);
  expect(verdict(await sendAs(removed, AT_OUR_COMPANY))).toBe(notAMember);
  expect(verdict(await sendAs(outsider, AT_OUR_COMPANY))).toBe(notAMember);

  if (namesOurRecord) {
    expect(verdict(await sendAs(outsider))).toMatch(
      /^(404 not_found|422 (unknown_reference|not_staff|file_not_yours))$/,
    );
  } else if (method === 'GET') {
    const { status, body } = await sendAs(outsider);
    expect(status).toBe(200);
    expect(Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body)).not.toMatch(
      new RegExp(`${MARK}|${ours.companyId}`),
    );
  }

  for (const role of ['viewer', 'subordinate', 'admin']) {
    const allowed = roles.includes(role);
    const reply = await (allowed ? (await prepare(ours[role])).sendAs : sendAs)(ours[role]);
    expect(verdict(reply), role).toBe(allowed ? 'allowed' : '403 forbidden');
  }
});

test.each(Object.entries(USER_ROUTES))('%s needs a token and no company', async (route, body) => {
  const [method, url] = route.split(' ');
  const people = await Promise.all(
    ['admin', 'subordinate', 'viewer', 'viewer'].map((role) => ours.join(role)),
  );
  await ours.admin.delete(`/members/${people.at(-1).memberId}`);
  expect(verdict(await people[0].send(method, url, body, NO_TOKEN))).toBe('401 signed_out');
  for (const person of people) expect(verdict(await person.send(method, url, body))).toBe('allowed');
});

test.each(PUBLIC_ROUTES)('%s needs no token', async (route) => {
  const [method, url] = route.split(' ');
  const email = `${randomUUID()}@example.com`;
  await server.app.inject({ method: 'POST', url: '/auth/otp/request', payload: { email } });
  const payload = {
    email: `other-${email}`,
    contact: email,
    code: server.codes.get(email),
    refreshToken: ours.viewer.tokens.refreshToken,
  };
  const reply = await server.app.inject({ method, url, payload: method === 'POST' ? payload : undefined });
  expect(reply.statusCode).toBe(200);
});
