import type { Settings } from '../settings';
import { type Carrier, DELIVERY_TIMEOUT_MS } from './carrier';

/** One pass, so that a value which looks like a mark stays as it is. */
function fill(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (mark, name: string) => values[name] ?? mark);
}

/** Calls the gateway with GET, as Kannel's `sendsms` expects. Any 2xx means that it took the message. */
export function smsCarrier(
  url: string,
  { SMS_CODE_TEMPLATE, SMS_INVITE_TEMPLATE, PUBLIC_URL }: Settings,
): Carrier {
  async function send(to: string, text: string): Promise<void> {
    const reply = await fetch(fill(url, { to: encodeURIComponent(to), text: encodeURIComponent(text) }), {
      redirect: 'error',
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await reply.body?.cancel();
    if (!reply.ok) throw new Error(`The SMS gateway answered ${reply.status}`);
  }
  return {
    name: 'sms',
    sendCode: (contact, code) => send(contact, fill(SMS_CODE_TEMPLATE, { code })),
    // Carriers drop a text that matches no registered template, so there is no default for this one.
    sendInvite: SMS_INVITE_TEMPLATE
      ? (contact, { companyName }) =>
          send(contact, fill(SMS_INVITE_TEMPLATE, { company: companyName, url: PUBLIC_URL ?? '' }))
      : undefined,
  };
}
