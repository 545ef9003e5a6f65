import { expect, test } from 'vitest';
import { company, useServer } from './harness';

useServer();

test('a JSON reply is neither sniffed nor cached', async () => {
  const { headers } = await company.driver.request('GET', '/consignments');
  expect(Object.fromEntries(headers)).toMatchObject({
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('an HTML page has a content security policy and sends no referrer', async () => {
  const { copyUrl } = await company.createConsignment();
  const { headers } = await fetch(copyUrl!);
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': expect.stringContaining('text/html'),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'referrer-policy': 'no-referrer',
  });
});
