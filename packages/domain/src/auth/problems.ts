export const authProblems = {
  email_or_phone: 'Enter an email address or a phone number',
  bad_code: 'Enter the 6-digit code',
  wrong_code: 'That code is wrong. Check it and try again',
  expired_code: 'That code has expired. Ask for a new one',
} as const;
