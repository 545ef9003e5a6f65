import { z } from 'zod';
import { Unreachable } from '@/services/failure';
import type { UserServices } from '@/services/session/userServices';

/**
 * GETs `path` and stores the response under `cacheKey`, which holds one response at a time.
 * When the server is unreachable, resolves to the stored response if it is for the same `path`.
 */
export async function fetchWithCache<Data>(
  { api, cache }: Pick<UserServices, 'api' | 'cache'>,
  cacheKey: string,
  path: string,
  schema: z.ZodType<Data>,
): Promise<Data> {
  try {
    const data = await api.request({ method: 'GET', path }, schema);
    // Full storage must not fail a successful read.
    await cache.set(cacheKey, { path, data }).catch(() => undefined);
    return data;
  } catch (error) {
    if (!(error instanceof Unreachable)) throw error;
    const cached = await cache.get(cacheKey, z.object({ path: z.literal(path), data: schema }));
    if (!cached) throw error;
    return cached.data;
  }
}
