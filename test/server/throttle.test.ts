import { addMinutes } from 'date-fns';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { apiClient, type Actor } from '../support/client';
import { startTestServer } from '../support/server';
import { company, server, useServer } from './harness';

// The test is the proxy: it connects from loopback and names each client in X-Forwarded-For.
useServer({ TRUSTED_PROXIES: '127.0.0.1' });
afterEach(() => vi.useRealTimers());

const MAX_FAILURES = 10;
const CLIENT_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '198.51.100.9';

interface LoginOptions {
  password?: string;
  forwardedFor?: string;
  url?: string;
}

/** Returns the HTTP status. */
async function attemptLogin(
  { login }: Actor,
  { password = login.password, forwardedFor = CLIENT_ADDRESS, url = server.url }: LoginOptions = {},
): Promise<number> {
  const headers = { 'x-forwarded-for': forwardedFor };
  const body = { ...login, password };
  return (await apiClient(url).request('POST', '/auth/login', body, headers)).status;
}

const failLogins = (actor: Actor, count: number, options: LoginOptions = {}) =>
  Promise.all(
    Array.from({ length: count }, () => attemptLogin(actor, { ...options, password: 'wrong' })),
  );

async function startSecondInstance(env: Record<string, string>) {
  const instance = await startTestServer({ database: server.database, env });
  onTestFinished(instance.stop);
  return instance;
}

test('after 10 failures even the right password is throttled', async () => {
  await failLogins(company.driver, MAX_FAILURES);
  expect(await attemptLogin(company.driver)).toBe(429);
});

test('only 10 of 15 concurrent wrong passwords get a verdict', async () => {
  const statuses = await failLogins(company.driver, 15);
  expect(statuses.sort()).toEqual([...Array(MAX_FAILURES).fill(401), ...Array(5).fill(429)]);
});

test('the throttle expires after 15 minutes', async () => {
  await failLogins(company.driver, MAX_FAILURES);
  vi.setSystemTime(addMinutes(new Date(), 15));
  expect(await attemptLogin(company.driver)).toBe(200);
});

test('a successful sign-in resets the failure count', async () => {
  await failLogins(company.driver, MAX_FAILURES - 1);
  await attemptLogin(company.driver);
  await failLogins(company.driver, 1);
  expect(await attemptLogin(company.driver)).toBe(200);
});

test('failures from another address do not lock the account', async () => {
  await failLogins(company.driver, MAX_FAILURES, { forwardedFor: OTHER_ADDRESS });
  expect(await attemptLogin(company.driver)).toBe(200);
});

test('a fleet behind one address is not throttled as one user', async () => {
  await failLogins(company.driver, MAX_FAILURES);
  await failLogins(company.otherDriver, MAX_FAILURES - 1);
  expect(await attemptLogin(company.otherDriver)).toBe(200);
});

test('the addresses of one IPv6 /64 network share a failure count', async () => {
  await failLogins(company.driver, MAX_FAILURES, { forwardedFor: '2001:db8:0:1::1' });
  expect(await attemptLogin(company.driver, { forwardedFor: '2001:db8:0:1::2' })).toBe(429);
});

test("a client's own X-Forwarded-For entry, left of the proxy's, is ignored", async () => {
  await failLogins(company.driver, MAX_FAILURES);
  const forwardedFor = `${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`;
  expect(await attemptLogin(company.driver, { forwardedFor })).toBe(429);
});

test('without TRUSTED_PROXIES, X-Forwarded-For is ignored', async () => {
  const { url } = await startSecondInstance({});
  await failLogins(company.driver, MAX_FAILURES, { url });
  expect(await attemptLogin(company.driver, { url, forwardedFor: OTHER_ADDRESS })).toBe(429);
});

test('instances share the failure count', async () => {
  const { url } = await startSecondInstance({ TRUSTED_PROXIES: '127.0.0.1' });
  await failLogins(company.driver, MAX_FAILURES);
  expect(await attemptLogin(company.driver, { url })).toBe(429);
});
