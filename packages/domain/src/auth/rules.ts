export const CODE_DIGITS = 6;
export const CODE_LIFE_SECONDS = 600;
export const CODE_GUESSES = 5;
export const RESEND_SECONDS = 30;
export const ACCESS_TOKEN_SECONDS = 900;

export type ContactKind = 'email' | 'phone';

/** What a person meant to type: a phone number holds no letters. */
export function contactKind(contact: string): ContactKind {
  return /[@a-z]/i.test(contact) ? 'email' : 'phone';
}
