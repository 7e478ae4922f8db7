import type { Tokens } from '@factory-ops/domain/auth/schemas';

import { secrets } from '@/lib/secrets';

const KEY = 'tokens';

/** Tokens are handed out only for the server that issued them. */
export async function readTokens(server: string): Promise<Tokens | undefined> {
  const stored = JSON.parse((await secrets.read(KEY)) ?? 'null') as (Tokens & { server: string }) | null;
  return stored?.server === server ? stored : undefined;
}

export function saveTokens(server: string, tokens: Tokens): Promise<void> {
  return secrets.write(KEY, JSON.stringify({ ...tokens, server }));
}

export function forgetTokens(): Promise<void> {
  return secrets.remove(KEY);
}
