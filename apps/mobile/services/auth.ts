import { contactKind } from '@factory-ops/domain/auth/rules';
import type { CodeEntry, CodeSent, Tokens } from '@factory-ops/domain/auth/schemas';

import { signedOut } from '@/store/session';
import { store } from '@/store/store';

import { exchange } from './request';
import { identify } from './session-request';
import { forgetTokens, readTokens, saveTokens } from './tokens';

const currentServer = (): string => store.getState().session.server;

export function requestCode(contact: string): Promise<CodeSent> {
  return exchange(currentServer(), {
    method: 'POST',
    path: '/auth/otp/request',
    body: { [contactKind(contact)]: contact },
  });
}

export async function signIn(entry: CodeEntry): Promise<void> {
  const server = currentServer();
  await saveTokens(
    server,
    await exchange<Tokens>(server, { method: 'POST', path: '/auth/otp/verify', body: entry }),
  );
  await store.dispatch(identify());
}

/** Works offline too: the device forgets the tokens whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  const server = currentServer();
  const tokens = await readTokens(server);
  await forgetTokens();
  store.dispatch(signedOut());
  if (!tokens) return;
  exchange(server, {
    method: 'POST',
    path: '/auth/signout',
    body: { refreshToken: tokens.refreshToken },
  }).catch(() => undefined);
}

/** Picks up new invites and changes of role. With no connection, what is known stands. */
export function refreshIdentity(): Promise<void> {
  return store.dispatch(identify()).catch(() => undefined);
}
