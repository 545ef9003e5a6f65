import { parseOrRefuse } from '@arriero/core/refusal';
import { z } from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

const required = z.string({ error: 'not set' });

const publicUrl = z
  .url({ protocol: /^https?$/, error: 'expected an https address', abort: true })
  .refine((address) => {
    const { protocol, hostname } = new URL(address);
    return protocol === 'https:' || LOOPBACK.test(hostname);
  }, 'must be https, except on loopback')
  .refine((address) => new URL(address).pathname === '/', 'must have no path')
  .overwrite((address) => new URL(address).origin);

const addressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected an IP address or a CIDR range',
});
const addressList = z
  .string()
  .transform((list) => list.split(',').map((entry) => entry.trim()))
  .pipe(z.array(addressOrRange));

export const environmentSchema = z.object({
  DATABASE_URL: required.min(1, 'not set'),
  PUBLIC_URL: required.pipe(publicUrl),
  AUTH_SECRET: required.min(32, 'must be at least 32 characters'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed, comma-separated. */
  TRUSTED_PROXIES: addressList.default([]),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Throws an error that names every setting that is missing or wrong. */
export function readConfig(environment: Record<string, string | undefined>) {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const settings = parseOrRefuse(environmentSchema, Object.fromEntries(nonEmptyEntries));
  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl: settings.PUBLIC_URL,
    authSecret: settings.AUTH_SECRET,
    port: settings.PORT,
    host: settings.HOST,
    trustedProxies: settings.TRUSTED_PROXIES,
    poolSize: settings.DATABASE_POOL_SIZE,
    logLevel: settings.LOG_LEVEL,
  };
}
export type Config = ReturnType<typeof readConfig>;
