import { expect, test } from 'vitest';
import { readConfig } from './config';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://arriero@localhost/arriero',
  PUBLIC_URL: 'https://cmr.example.com',
  AUTH_SECRET: 'x'.repeat(32),
};

test('by default the server listens on loopback and trusts no proxy', () => {
  expect(readConfig(VALID_ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', trustedProxies: [] });
});

test('PUBLIC_URL loses its trailing slash', () => {
  const config = readConfig({ ...VALID_ENVIRONMENT, PUBLIC_URL: 'http://localhost:3000/' });
  expect(config.publicUrl).toBe('http://localhost:3000');
});

test('TRUSTED_PROXIES is a comma-separated list of addresses and ranges', () => {
  const config = readConfig({ ...VALID_ENVIRONMENT, TRUSTED_PROXIES: '::1, 10.0.0.0/8' });
  expect(config.trustedProxies).toEqual(['::1', '10.0.0.0/8']);
});

test('an empty variable counts as not set', () => {
  const config = readConfig({ ...VALID_ENVIRONMENT, HOST: '', PORT: '' });
  expect(config).toMatchObject({ host: '127.0.0.1', port: 3000 });
});

test.each([
  ['PUBLIC_URL', 'http://cmr.example.com'],
  ['PUBLIC_URL', 'cmr.example.com'],
  ['PUBLIC_URL', 'https://example.com/cmr'],
  ['AUTH_SECRET', 'short'],
  ['PORT', 'eighty'],
  ['TRUSTED_PROXIES', 'true'],
  ['DATABASE_POOL_SIZE', '0'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readConfig({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(name);
});
