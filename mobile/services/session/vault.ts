import { z } from 'zod';
import { sessionSchema } from '@arriero/core/accounts/account';
import { LANGUAGES, type Language } from '@arriero/core/language';
import type { Secrets } from '@/services/device/device';
import type { Runtime } from '@/services/runtime';

const storedSessionSchema = sessionSchema.extend({ companyCode: z.string() });
export type StoredSession = z.infer<typeof storedSessionSchema>;

const READ_RETRY_DELAYS_MS = [100, 500, 1500];

/** What the phone keeps in secure storage, outside any user's database. */
export class Vault {
  constructor(
    private readonly secrets: Secrets,
    private readonly runtime: Runtime,
  ) {}

  async readSession(): Promise<StoredSession | null> {
    const json = await this.read('session');
    return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
  }

  writeSession(session: StoredSession): Promise<void> {
    return this.secrets.write('session', JSON.stringify(session));
  }

  removeSession(): Promise<void> {
    return this.secrets.remove('session');
  }

  async readLanguage(): Promise<Language | null> {
    const stored = await this.read('language');
    return LANGUAGES.find((language) => language === stored) ?? null;
  }

  writeLanguage(language: Language): Promise<void> {
    return this.secrets.write('language', language);
  }

  /** Names this installation on the signatures that it takes. */
  async deviceId(): Promise<string> {
    const known = await this.read('deviceId');
    if (known) return known;
    const id = this.runtime.newId();
    await this.secrets.write('deviceId', id);
    return id;
  }

  /** The keystore fails now and then. That is never taken to mean that nobody is signed in. */
  private async read(key: string): Promise<string | null> {
    for (const delay of READ_RETRY_DELAYS_MS) {
      try {
        return await this.secrets.read(key);
      } catch {
        await new Promise<void>((resolve) => this.runtime.after(delay, resolve));
      }
    }
    return this.secrets.read(key);
  }
}
