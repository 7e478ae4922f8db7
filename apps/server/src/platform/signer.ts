import { createHmac, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createSigner, createVerifier } from 'fast-jwt';

export interface TokenClaims {
  use: 'access' | 'refresh';
  sessionId: string;
  /** A refresh token's place in its chain. */
  generation?: number;
  /** When an access token ends, in milliseconds. */
  until?: number;
}

export interface Signer {
  /** The same claims always give the same token. */
  sign(claims: TokenClaims): string;
  verify(token: string, use: TokenClaims['use']): TokenClaims | undefined;
  keyedHash(text: string): string;
}

export function signerFor(secret: string): Signer {
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], cache: true });
  return {
    sign: createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true }),
    verify(token: string, use: TokenClaims['use']): TokenClaims | undefined {
      try {
        const claims = verify(token) as TokenClaims;
        return claims.use === use ? claims : undefined;
      } catch {
        return undefined;
      }
    },
    keyedHash: (text) => createHmac('sha256', secret).update(`hash:${text}`).digest('base64url'),
  };
}

/** Kept outside the database, so that a copy of the database can neither forge tokens nor reveal codes. */
export function secretOf(dataDir: string): string {
  const file = path.join(dataDir, 'secret.key');
  if (!existsSync(file)) {
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    try {
      // Unlike a rename, a link cannot replace the key that another process has just made.
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8');
}
