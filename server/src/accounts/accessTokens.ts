import { createSecretKey, type KeyObject } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';

const LIFETIME = '15 minutes';

export interface SessionKey {
  companyId: string;
  sessionId: string;
}

type Claims = SessionKey & { exp: number };

export class AccessTokens {
  private readonly key: KeyObject;
  /** Spares only the signature check: the session is looked up on every request. */
  private readonly verified = new LRUCache<string, Claims>({ max: 10_000 });

  constructor(secret: string) {
    this.key = createSecretKey(secret, 'utf8');
  }

  issue({ companyId, sessionId }: SessionKey): Promise<string> {
    return new SignJWT({ companyId, sessionId })
      .setProtectedHeader({ alg: 'HS256' })
      .setIssuedAt()
      .setExpirationTime(LIFETIME)
      .sign(this.key);
  }

  /** Null for a token that is forged or has expired. */
  async read(token: string): Promise<SessionKey | null> {
    const claims = this.verified.get(token) ?? (await this.verify(token));
    return claims && claims.exp * 1000 > Date.now() ? claims : null;
  }

  private async verify(token: string): Promise<Claims | null> {
    try {
      const { payload } = await jwtVerify<Claims>(token, this.key, { algorithms: ['HS256'] });
      this.verified.set(token, payload);
      return payload;
    } catch {
      return null;
    }
  }
}
