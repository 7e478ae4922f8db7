import { contactKind } from '@factory-ops/domain/auth/rules';
import type { SignInOptions } from '@factory-ops/domain/auth/schemas';
import { Refusal } from '@factory-ops/domain/common/refusal';

import type { Settings } from '../settings';
import type { Carrier } from './carrier';
import { mailCarrier } from './mail';
import { smsCarrier } from './sms';

/** The carrier for each kind of contact that this server can reach. */
export type Delivery = Partial<Record<keyof SignInOptions, Carrier>>;

const standardOutput: Carrier = {
  name: 'console',
  async sendCode(contact: string, code: string): Promise<void> {
    process.stdout.write(`Sign-in code for ${contact}: ${code}\n`);
  },
};

export function deliveryFor(settings: Settings): Delivery {
  const { SMTP_URL, SMS_URL } = settings;
  if (!SMTP_URL && !SMS_URL) return { email: standardOutput, phone: standardOutput };
  return {
    email: SMTP_URL ? mailCarrier(SMTP_URL, settings) : undefined,
    phone: SMS_URL ? smsCarrier(SMS_URL, settings) : undefined,
  };
}

export function carrierFor(delivery: Delivery, contact: string): Carrier {
  const kind = contactKind(contact);
  const carrier = delivery[kind];
  if (!carrier)
    throw new Refusal(kind === 'email' ? 'no_email_delivery' : 'no_sms_delivery', { field: kind });
  return carrier;
}
