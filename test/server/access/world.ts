import type { Role } from '@arriero/core/accounts/account';
import { buildApp } from '@arriero/server/app';
import { vi } from 'vitest';
import type { Actor } from '../../support/client';
import { createTestCompany } from '../../support/company';
import type { TestServer } from '../../support/server';
import { LOADING, UNLOADING } from '../../samples/consignments';
import { expenseItem, push, work } from '../../support/work';

/** The home company, with records of `driver` that no request may change. */
export async function createWorld(server: TestServer) {
  const company = await createTestCompany(server);
  const { driver, createConsignment } = company;
  const inTransit = await work(driver, await createConsignment(), LOADING);
  const domestic = await createConsignment({ unloadCountry: 'ES', plannedDate: '2026-11-02' });
  const isIssued = async () => (await driver.get(`/consignments/${domestic.id}`)).decaUrl;
  await vi.waitUntil(isIssued, { timeout: 50_000, interval: 200 });
  const delivered = await work(driver, domestic, [...LOADING, ...UNLOADING]);
  // No later job falls due, so from here on only requests change anything.
  await server.database.query(`alter table deca_job alter not_before set default 'infinity'`);
  await push(driver, [await expenseItem(driver)]);
  return { ...company, server, inTransit, delivered };
}
export type World = Awaited<ReturnType<typeof createWorld>>;

export interface SampleRequest {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: any;
  headers?: Record<string, string>;
}

export interface Row {
  roles: Role[] | 'anyone';
  /**
   * A request that succeeds, made anew for each caller. `params` name a record of the home
   * company and of its `driver`, so another company or driver must get 404.
   */
  sample?: (world: World, caller: Actor) => SampleRequest | Promise<SampleRequest>;
  /** The sample names something that need not exist, so 404 counts as being let in. */
  mayBeAbsent?: boolean;
}

/** By method and route, as in 'GET /files/:id'. */
export type Rows = Record<string, Row>;

export const STAFF: Role[] = ['office', 'supervisor', 'admin'];
export const EVERY_ROLE: Role[] = ['driver', ...STAFF];

export const deliveredNote = ({ delivered: { id } }: World) => ({ params: { id } });

export function pathOf(route: string, { params = {}, query }: SampleRequest): string {
  const path = route.replace(/:(\w+)|\*/g, (_, name = '*') => params[name]);
  return query ? `${path}?${new URLSearchParams(query)}` : path;
}

/** Every route that the server registers, with its schemas. */
export async function routeTable({ app: { config, database } }: TestServer) {
  const routes = new Map<string, any>();
  const app = buildApp(config, database).addHook('onRoute', ({ method, url, schema }) => {
    if (method !== 'HEAD') routes.set(`${method} ${url}`, schema ?? {});
  });
  await app.ready();
  await app.close();
  return routes;
}
