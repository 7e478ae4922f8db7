import { CODE_LIFE_SECONDS } from '@factory-ops/domain/auth/rules';
import nodemailer from 'nodemailer';

import type { Settings } from '../settings';
import { type Carrier, DELIVERY_TIMEOUT_MS } from './carrier';

/** Most mail servers send only as the account that signed in. */
function defaultSender(url: string): string {
  const { username, hostname } = new URL(url);
  const account = decodeURIComponent(username);
  return `Factory Ops <${account.includes('@') ? account : `factory-ops@${hostname}`}>`;
}

export function mailCarrier(url: string, { MAIL_FROM, PUBLIC_URL }: Settings): Carrier {
  const transport = nodemailer.createTransport({
    url,
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
    dnsTimeout: DELIVERY_TIMEOUT_MS,
  });
  const from = MAIL_FROM ?? defaultSender(url);
  const send = async (to: string, subject: string, ...paragraphs: string[]): Promise<void> => {
    await transport.sendMail({ from, to, subject, text: `${paragraphs.join('\n\n')}\n` });
  };
  return {
    name: 'email',
    sendCode: (contact, code) =>
      send(
        contact,
        `${code} is your Factory Ops sign-in code`,
        `Your Factory Ops sign-in code is ${code}. It works once, for ${CODE_LIFE_SECONDS / 60} minutes.`,
        'If you did not ask for it, ignore this mail. Do not share the code.',
      ),
    sendInvite: (contact, { companyName, inviterName }) =>
      send(
        contact,
        `Join ${companyName} on Factory Ops`,
        `${inviterName} has invited you to ${companyName} on Factory Ops.`,
        `Open ${PUBLIC_URL ?? 'the Factory Ops app'} and sign in with this email address to join.`,
      ),
  };
}
