import { afterAll, beforeAll, beforeEach } from 'vitest';
import { createTestCompany, type TestCompany } from '../support/company';
import { startTestServer, type TestServer } from '../support/server';

export let server: TestServer;
export let company: TestCompany;

/** One server for the test file, and a new company for each test. */
export function useServer(env: Record<string, string> = {}) {
  beforeAll(async () => void (server = await startTestServer({ env })));
  beforeEach(async () => void (company = await createTestCompany(server)));
  afterAll(() => server.stop());
}

export const refusal = (status: number, code: string) => ({ status, body: { error: { code } } });
export const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);
