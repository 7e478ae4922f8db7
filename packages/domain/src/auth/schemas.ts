import { z } from 'zod';

import { CODE_DIGITS, contactKind } from './rules';
import { email, phone } from '../common/contacts';
import { because, check, report } from '../common/issues';
import { freeText, text } from '../common/schemas';
import { toAsciiDigits } from '../common/typed-number';
import { ROLES } from '../company/permissions';

export const contact = z.string().transform((typed, context) => {
  const { value, problems } = check(contactKind(typed) === 'email' ? email : phone, typed);
  if (value !== undefined) return value;
  report(context, (typed.trim() && problems?.['']) || { code: 'email_or_phone' });
  return z.NEVER;
});

export const codeRequest = z
  .object({ email: email.optional(), phone: phone.optional() })
  .refine((body) => (body.email === undefined) !== (body.phone === undefined), because('email_or_phone'));
export type CodeRequest = z.input<typeof codeRequest>;

export const signInOptions = z.object({ email: z.boolean(), phone: z.boolean() });
export type SignInOptions = z.output<typeof signInOptions>;

export const codeSent = z.object({
  /** `console` means that the code went to the server's standard output. */
  deliveredBy: z.enum(['console', 'email', 'sms']),
  resendAfterSeconds: z.int(),
});
export type CodeSent = z.output<typeof codeSent>;

export const codeEntry = z.object({
  contact,
  code: z
    .string()
    .trim()
    .overwrite(toAsciiDigits)
    .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), because('bad_code')),
});
export type CodeEntry = z.output<typeof codeEntry>;

export const tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokens>;

export const refreshRequest = z.object({ refreshToken: z.string().max(1000) });

export const membership = z.object({
  companyId: z.guid(),
  companyName: z.string(),
  memberId: z.guid(),
  role: z.enum(ROLES),
  siteIds: z.array(z.guid()),
  customerId: z.guid().nullable(),
});
export type Membership = z.output<typeof membership>;

export const me = z.object({
  id: z.guid(),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  /** Oldest first. */
  memberships: z.array(membership),
});
export type Me = z.output<typeof me>;

export const personName = text(100);

export const profileChanges = z.object({ name: personName });
export type ProfileChanges = z.output<typeof profileChanges>;

/** `confirmation` names the companies that go with the account, as the refusal without it lists them. */
export const accountDeletion = z.object({ confirmation: freeText(5000).optional() });
export type AccountDeletion = z.output<typeof accountDeletion>;
