export const authProblems = {
  email_or_phone: 'Enter an email address or a phone number',
  bad_code: 'Enter the 6-digit code',
  wrong_code: 'That code is wrong. Check it and try again',
  expired_code: 'That code has expired. Ask for a new one',
  no_email_delivery: 'This server cannot send email. Use a phone number',
  no_sms_delivery: 'This server cannot send SMS. Use an email address',
  no_sms_to_country: 'This server cannot send SMS to that country. Use an email address',
  sms_cap: 'No more SMS can be sent today. Use an email address, or try tomorrow',
  delivery_failed: 'The message could not be sent. Check the address or number, and try again',
} as const;
