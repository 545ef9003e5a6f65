import { z } from 'zod';
import { sessionSchema, type LoginRequest, type Session } from '@arriero/core/accounts/account';
import type { AuditEntry } from '@arriero/core/audit/event';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { AmendRequest, CreateRequest } from '@arriero/core/consignment/officeRequests';
import { termsOf, type Terms } from '@arriero/core/consignment/terms';
import { toCalendarDate } from '@arriero/core/time';
import { ApiClient, type ApiRequest } from '@/services/api/apiClient';
import { axiosHttp, type Http } from '@/services/api/http';
import { FakeApi } from '../fake-api/fakeApi';
import { sampleTerms } from '../samples/consignments';
import type { TestCompany } from '../support/company';
import { TestPhone } from './phone';

/** Someone who calls the API with the app's own client, but with no phone around it. */
export function callerWith(http: Http, session: Session) {
  const api = new ApiClient((request) => http({ ...request, accessToken: session.accessToken }));
  const send = (method: ApiRequest['method'], path: string, json?: object) =>
    api.request({ method, path, json }, z.any());
  const get = (path: string, query?: ApiRequest['query']) =>
    api.request({ method: 'GET', path, query }, z.any());
  return { ...session, api, send, get };
}

export async function caller(http: Http, login: LoginRequest) {
  const request = { method: 'POST', path: '/auth/login', json: login } as const;
  return { ...callerWith(http, await new ApiClient(http).request(request, sessionSchema)), login };
}
export type Caller = Awaited<ReturnType<typeof caller>>;

/** What an admin does in the panel, each time on the consignment's latest version. */
export function panelOf({ get, send }: Pick<Caller, 'get' | 'send'>) {
  const read = (id: string): Promise<Consignment> => get(`/consignments/${id}`);
  const decide = async (id: string, decision: string, detail = {}): Promise<Consignment> =>
    send('POST', `/admin/consignments/${id}/${decision}`, {
      version: (await read(id)).version,
      reason: 'Asked by the client',
      ...detail,
    });
  return {
    read,
    audit: async (id: string): Promise<AuditEntry[]> =>
      (await get(`/consignments/${id}/audit`)).events,
    create: (request: Partial<CreateRequest>): Promise<Consignment> =>
      send('POST', '/admin/consignments', {
        ...sampleTerms({ plannedDate: toCalendarDate(new Date()) }),
        ...request,
      }),
    async edit(id: string, changes: Partial<Terms>): Promise<Consignment> {
      const current = await read(id);
      const edited = { ...termsOf(current), ...changes, version: current.version };
      return send('PUT', `/admin/consignments/${id}`, edited);
    },
    amend: (id: string, amendment: Partial<AmendRequest>) => decide(id, 'amend', amendment),
    assign: (id: string, driverId: string) => decide(id, 'assign', { driverId }),
    cancel: (id: string) => decide(id, 'cancel'),
  };
}

const PEOPLE = ['admin', 'driver', 'otherDriver', 'office', 'supervisor'] as const;
type Person = (typeof PEOPLE)[number];

/** A company as its people meet it through the API, whichever API that is. */
async function haulier(http: Http, loginOf: (person: Person) => LoginRequest) {
  const entries = PEOPLE.map(async (person) => [person, await caller(http, loginOf(person))]);
  const people: Record<Person, Caller> = Object.fromEntries(await Promise.all(entries));
  const panel = panelOf(people.admin);
  return {
    ...people,
    http,
    panel,
    /** Assigns a new consignment to `driver`, and returns its id. */
    newJob: async (request: Partial<CreateRequest> = {}) =>
      (await panel.create({ driverId: people.driver.user.id, ...request })).id,
    phoneOf: (person: Person) => TestPhone.signedIn(http, people[person].login),
  };
}
export type Haulier = Awaited<ReturnType<typeof haulier>>;

export async function haulierOnFake() {
  const api = new FakeApi();
  const loginOf = (person: Person) =>
    api.addUser(person === 'otherDriver' ? 'driver' : person, `The ${person}`);
  return { ...(await haulier(api.http, loginOf)), api };
}

export const haulierOnServer = (url: string, company: TestCompany) =>
  haulier(axiosHttp(url), (person) => company[person].login);

/** The usual start: on the fake API, a driver's phone that holds one assigned consignment. */
export async function driverWithJob() {
  const company = await haulierOnFake();
  const id = await company.newJob();
  return { ...company, id, phone: await company.phoneOf('driver') };
}
