import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { because, report } from './issues';
import { toAsciiDigits } from './typed-number';

export const email = z.string().trim().toLowerCase().max(254).regex(z.regexes.email, because('bad_email'));

/** Any spelling of a phone number, as E.164. Without a country code it is Indian. */
export const phone = z
  .string()
  .trim()
  .max(40)
  .transform((typed, context) => {
    const parsed = parsePhoneNumberFromString(toAsciiDigits(typed), { defaultCountry: 'IN', extract: false });
    if (parsed?.isValid()) return parsed.number as string;
    report(context, { code: 'bad_phone' });
    return z.NEVER;
  });
