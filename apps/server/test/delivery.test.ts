import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

import { createFactory } from './support/people';
import { useServer } from './support/use-server';
import { deliveryFor } from '../src/platform/delivery/delivery';
import { readSettings } from '../src/platform/settings';

const server = await useServer();
const mails = [];
const texts = [];
let isDown = false;

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  onRcptTo: ({ address }, _session, done) => done(isDown ? new Error(`No mailbox for <${address}>`) : null),
  async onData(message, { envelope }, done) {
    mails.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo.map(({ address }) => address),
      raw: await text(message),
    });
    done();
  },
});
const gateway = createServer((request, response) => {
  if (!isDown) texts.push(Object.fromEntries(new URL(request.url, 'http://gateway').searchParams));
  response.writeHead(isDown ? 503 : 202).end();
});
await Promise.all(
  [smtp.listen(0, '127.0.0.1'), gateway.listen(0, '127.0.0.1')].map((peer) => once(peer, 'listening')),
);
afterAll(() => [smtp, gateway].forEach((peer) => peer.close()));

const MAIL = { SMTP_URL: `smtp://ops%40example.com:p%40ss@127.0.0.1:${smtp.server.address().port}` };
const SMS = {
  SMS_URL: `http://127.0.0.1:${gateway.address().port}/cgi-bin/sendsms?username=ops&to={to}&text={text}`,
};

function configure(environment) {
  server.services.settings = readSettings({ ...environment, DATA_DIR: server.services.settings.DATA_DIR });
  server.services.delivery = deliveryFor(server.services.settings);
}
beforeEach(() => {
  mails.length = texts.length = 0;
  isDown = false;
  configure({});
});

const newEmail = () => `${randomUUID()}@example.com`;
const newPhone = () => `+9198${randomInt(10_000_000, 99_999_999)}`;
const post = (url, payload) => server.app.inject({ method: 'POST', url, payload });
const ask = (contact) => post('/auth/otp/request', contact);
const options = async () => (await server.app.inject('/auth/options')).json();

test('with nothing set, a code goes to standard output alone', async () => {
  const output = vi.spyOn(process.stdout, 'write').mockReturnValue(true);
  const reply = await ask({ email: 'stores@example.com' });
  const [[line]] = output.mock.calls;
  output.mockRestore();
  expect(line).toMatch(/^Sign-in code for stores@example\.com: \d{6}\n$/);
  expect(reply.json().deliveredBy).toBe('console');
  expect(await options()).toEqual({ email: true, phone: true });
});

test('a code sent over SMTP signs in, and with no gateway only email is offered', async () => {
  configure(MAIL);
  const email = newEmail();
  expect((await ask({ email })).json().deliveredBy).toBe('email');
  expect(mails).toMatchObject([{ from: 'ops@example.com', to: [email] }]);
  const [, code] = /code is (\d{6})/.exec(mails[0].raw)!;
  expect((await post('/auth/otp/verify', { contact: email, code })).statusCode).toBe(200);
  expect(await options()).toEqual({ email: true, phone: false });
  expect((await ask({ phone: newPhone() })).json()).toMatchObject({
    fieldProblems: { phone: { code: 'no_sms_delivery' } },
  });
});

test('an SMS is exactly its template, goes only to allowed countries, and stops at the day’s cap', async () => {
  configure({ ...SMS, SMS_CODE_TEMPLATE: '{code} आपका कोड है & more', SMS_DAILY_CAP: '2' });
  server.setClock('2030-03-31T18:00:00Z');
  const phone = newPhone();
  expect((await ask({ phone })).json().deliveredBy).toBe('sms');
  expect(texts).toEqual([
    { username: 'ops', to: phone, text: expect.stringMatching(/^\d{6} आपका कोड है & more$/) },
  ]);
  expect(
    (await post('/auth/otp/verify', { contact: phone, code: texts[0].text.slice(0, 6) })).statusCode,
  ).toBe(200);
  expect((await ask({ phone: '+442079460958' })).json().code).toBe('no_sms_to_country');
  expect((await ask({ phone: newPhone() })).statusCode).toBe(200);
  expect((await ask({ phone: newPhone() })).json().code).toBe('sms_cap');
  server.setClock('2030-03-31T18:31:00Z');
  expect((await ask({ phone: newPhone() })).statusCode).toBe(200);
  expect(texts).toHaveLength(3);
});

test('a failed delivery is told, logged without the contact, and can be tried again at once', async () => {
  configure({ ...MAIL, ...SMS });
  for (const contact of [{ email: newEmail() }, { phone: newPhone() }]) {
    isDown = true;
    const log = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    const failed = await ask(contact);
    const lines = log.mock.calls.map(([line]) => String(line));
    log.mockRestore();
    expect([failed.statusCode, failed.json().code]).toEqual([503, 'delivery_failed']);
    expect(lines.map((line) => JSON.parse(line).err.message)).toEqual([
      expect.stringMatching(/No mailbox|answered 503/),
    ]);
    expect(lines.join()).not.toContain(contact.email ?? contact.phone.slice(1));
    isDown = false;
    expect((await ask(contact)).statusCode).toBe(200);
  }
});

test('an invite is sent once, and a company’s name cannot add a header to it', async () => {
  const { admin } = await createFactory(server, 'Paints\r\nBcc: other@example.com');
  configure({ ...MAIL, PUBLIC_URL: 'https://ops.example.com' });
  const invite = { id: randomUUID(), name: 'Storekeeper', email: newEmail(), role: 'subordinate' };
  expect(await admin.post('/members', invite)).toMatchObject({ invitation: 'email' });
  await admin.post('/members', invite);
  expect(mails).toMatchObject([
    { to: [invite.email], raw: expect.stringContaining('https://ops.example.com') },
  ]);
  expect(mails[0].raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
  const byPhone = { name: 'Chemist', phone: newPhone(), role: 'subordinate' };
  expect(await admin.post('/members', byPhone)).toMatchObject({ invitation: 'none' });
});

test('an invite that fails still saves the member, and can be sent again a few times by an admin', async () => {
  const { admin, subordinate } = await createFactory(server);
  configure({ ...SMS, SMS_INVITE_TEMPLATE: 'Join {company}' });
  isDown = true;
  const member = await admin.post('/members', { name: 'Chemist', phone: newPhone(), role: 'subordinate' });
  expect(member).toMatchObject({ status: 'invited', invitation: 'failed' });
  isDown = false;
  const statuses = [];
  for (const sender of [subordinate, ...Array(6).fill(admin)]) {
    statuses.push((await sender.send('POST', `/members/${member.id}/invitation`)).status);
  }
  expect(statuses).toEqual([403, 200, 200, 200, 200, 200, 429]);
  expect(texts[0]).toMatchObject({ to: member.phone, text: 'Join Sample Paints' });
});
