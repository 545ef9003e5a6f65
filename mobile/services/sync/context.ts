import type { User } from '@arriero/core/accounts/account';
import type { StepContext } from '@arriero/core/sync/applyStep';
import { toInstant } from '@arriero/core/time';
import type { ApiClient } from '@/services/api/apiClient';
import type { Database, Sql } from '@/services/database/database';
import { readProfile } from '@/services/database/keyValues';
import type { FileStore } from '@/services/files/fileStore';
import type { Runtime } from '@/services/runtime';

/** What every part of sync works with. */
export interface SyncContext {
  /** As at sign-in. The stored profile has any later change of name or saved signature. */
  user: User;
  runtime: Runtime;
  database: Database;
  api: ApiClient;
  files: FileStore;
}

export async function stepContextOf(
  { user, runtime }: SyncContext,
  sql: Sql,
): Promise<StepContext> {
  const profile = await readProfile(sql);
  return {
    driver: profile?.user ?? user,
    companyId: user.companyId,
    publicUrl: profile?.publicUrl ?? '',
    now: toInstant(runtime.now()),
  };
}
