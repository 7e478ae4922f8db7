import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { useServer } from './support/use-server';

const server = await useServer();
const MINUTE = 60_000;
const newEmail = () => `${randomUUID()}@example.com`;
const later = (ms) => server.setClock(server.services.clock().getTime() + ms);

async function post(url, payload, options = {}) {
  const reply = await server.app.inject({ method: 'POST', url, payload, ...options });
  return { status: reply.statusCode, headers: reply.headers, body: reply.body && reply.json() };
}
const ask = (email, options?) => post('/auth/otp/request', { email }, options);
const enter = (contact, code = server.codes.get(contact)) => post('/auth/otp/verify', { contact, code });
const guess = (contact) => enter(contact, server.codes.get(contact) === '000000' ? '111111' : '000000');
const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });
const me = (token) => server.app.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } });

async function signIn(email = newEmail()) {
  await ask(email);
  return (await enter(email)).body;
}

test('a code has 6 digits, works once even when sent twice together, and is stored only as a hash', async () => {
  const email = newEmail();
  const asked = await ask(email);
  const code = server.codes.get(email)!;
  expect(code).toMatch(/^\d{6}$/);
  expect(asked.body).toEqual({ deliveredBy: 'console', resendAfterSeconds: 30 });
  const { rows } = await server.services.database.pool.query(
    'select concat(contact_hash, code_hash) as text from sign_in_codes union all select key from rate_counters',
  );
  expect(rows.filter(({ text }) => text.includes(code) || text.includes(email))).toEqual([]);
  const replies = await Promise.all([enter(email), enter(email)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('any spelling of a contact reaches the same account, and no reply tells that it exists', async () => {
  const email = newEmail();
  const first = await signIn(email);
  later(MINUTE);
  expect((await ask(email.toUpperCase())).body).toEqual((await ask(newEmail())).body);
  const second = (await enter(` ${email.toUpperCase()}`, server.codes.get(email))).body;
  expect((await me(second.accessToken)).json()).toEqual((await me(first.accessToken)).json());

  await post('/auth/otp/request', { phone: '098765 43210' });
  const byPhone = await enter('९८७६५४३२१०', server.codes.get('+919876543210'));
  expect((await me(byPhone.body.accessToken)).json()).toMatchObject({ phone: '+919876543210', email: null });
});

test('a code lasts 10 minutes', async () => {
  const [early, late] = [newEmail(), newEmail()];
  await Promise.all([ask(early), ask(late)]);
  later(9.5 * MINUTE);
  expect((await enter(early)).status).toBe(200);
  later(MINUTE);
  expect((await enter(late)).body.code).toBe('expired_code');
});

test('five guesses are allowed, also when made together; Resend gives no more, and time does', async () => {
  const email = newEmail();
  await ask(email);
  const replies = await Promise.all(Array.from({ length: 8 }, () => guess(email)));
  expect(replies.map(({ status }) => status).sort()).toEqual([422, 422, 422, 422, 422, 429, 429, 429]);
  later(MINUTE);
  await ask(email);
  expect((await enter(email)).status).toBe(429);
  later(9.5 * MINUTE);
  expect((await enter(email)).status).toBe(200);
});

test('a code gets no sixth guess when the count of failures lapses during its life', async () => {
  const email = newEmail();
  await guess(email);
  later(9 * MINUTE);
  await ask(email);
  for (let count = 0; count < 4; count++) await guess(email);
  later(2 * MINUTE);
  expect((await guess(email)).body.code).toBe('wrong_code');
  expect((await enter(email)).body.code).toBe('expired_code');
});

test('Resend opens after 30 seconds, and a contact gets 10 codes an hour', async () => {
  const email = newEmail();
  await ask(email);
  const tooSoon = await ask(email);
  expect(tooSoon.status).toBe(429);
  expect(Number(tooSoon.headers['retry-after'])).toBeLessThanOrEqual(30);
  const statuses = [];
  for (let count = 0; count < 10; count++) {
    later(31_000);
    statuses.push((await ask(email)).status);
  }
  expect(statuses).toEqual([...Array(9).fill(200), 429]);
});

test('an address has room for 100 people, and a forwarded address counts for nothing unless trusted', async () => {
  const from = (index) => ({
    remoteAddress: '192.0.2.7',
    headers: { 'x-forwarded-for': `198.51.100.${index % 250}` },
  });
  const statuses = [];
  for (let index = 0; index < 501; index++) statuses.push((await ask(newEmail(), from(index))).status);
  expect(statuses).toEqual([...Array(500).fill(200), 429]);
  expect((await ask(newEmail(), { remoteAddress: '192.0.2.8' })).status).toBe(200);
});

test('an access token lasts 15 minutes, and each token serves only its own use', async () => {
  const tokens = await signIn();
  expect((await me(tokens.refreshToken)).statusCode).toBe(401);
  expect((await refresh({ refreshToken: tokens.accessToken })).status).toBe(401);
  expect((await me(`${tokens.accessToken.slice(0, -10)}AAAAAAAAAA`)).statusCode).toBe(401);
  expect((await server.app.inject(`/me?access_token=${tokens.accessToken}`)).statusCode).toBe(401);
  later(14 * MINUTE);
  expect((await me(tokens.accessToken)).statusCode).toBe(200);
  later(2 * MINUTE);
  expect((await me(tokens.accessToken)).statusCode).toBe(401);
  expect((await me((await refresh(tokens)).body.accessToken)).statusCode).toBe(200);
});

test('the previous refresh token gives the same successor until that is used, and then ends the sign-in', async () => {
  const first = await signIn();
  const [second, again] = (await Promise.all([refresh(first), refresh(first)])).map(({ body }) => body);
  expect(second.refreshToken).not.toBe(first.refreshToken);
  expect(again.refreshToken).toBe(second.refreshToken);
  const third = (await refresh(second)).body;
  expect((await refresh(first)).status).toBe(401);
  expect((await refresh(third)).status).toBe(401);
  expect((await me(third.accessToken)).statusCode).toBe(401);
});

test('signing out ends that sign-in at once, and no other', async () => {
  const email = newEmail();
  const phone = await signIn(email);
  later(MINUTE);
  const tablet = await signIn(email);
  expect((await post('/auth/signout', { refreshToken: phone.refreshToken })).status).toBe(204);
  expect((await me(phone.accessToken)).statusCode).toBe(401);
  expect((await refresh(phone)).status).toBe(401);
  expect((await me(tablet.accessToken)).statusCode).toBe(200);
  await post('/auth/signout', undefined, { headers: { authorization: `Bearer ${tablet.accessToken}` } });
  expect((await refresh(tablet)).status).toBe(401);
});
