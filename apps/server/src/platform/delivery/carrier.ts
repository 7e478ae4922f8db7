import type { CodeSent } from '@factory-ops/domain/auth/schemas';

/** How long a mail server or gateway may keep a user waiting at each step. */
export const DELIVERY_TIMEOUT_MS = 10_000;

export interface Invite {
  companyName: string;
  inviterName: string;
}

/** One way to reach people. A message that is not accepted throws. */
export interface Carrier {
  name: CodeSent['deliveredBy'];
  sendCode(contact: string, code: string): Promise<void>;
  sendInvite?(contact: string, invite: Invite): Promise<void>;
}
