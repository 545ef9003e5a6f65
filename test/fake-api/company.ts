import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Company, Role, User } from '@arriero/core/accounts/account';
import type { AuditEntry } from '@arriero/core/audit/event';
import type { Change } from '@arriero/core/consignment/change';
import type { Consignment } from '@arriero/core/consignment/consignment';
import type { Expense } from '@arriero/core/expenses/expense';
import type { FileType } from '@arriero/core/files';
import type { Position } from '@arriero/core/location/position';
import type { Note } from '@arriero/core/notes/note';
import { Refusal } from '@arriero/core/refusal';
import type { OwnFile } from '@arriero/core/sync/attachments';
import type { PushResult } from '@arriero/core/sync/push';
import { sampleTerms } from '../samples/consignments';

export const PUBLIC_URL = 'https://arriero.example';

export interface Account {
  user: User;
  password: string;
  ownFiles: Map<string, OwnFile>;
}

export interface Call {
  company: FakeCompany;
  account: Account;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: any;
}

/** By method and path: who may call it, and what it answers. */
export type Routes = Record<string, [roles: Role[] | 'public', answer: (call: Call) => unknown]>;

export const STAFF: Role[] = ['office', 'supervisor', 'admin'];
export const EVERYONE: Role[] = ['driver', ...STAFF];

export function found<Value>(value: Value | undefined | false): Value {
  if (!value) throw new Refusal('not_found', 'No such record');
  return value;
}

/** All that the fake holds: one company. */
export class FakeCompany {
  readonly details: Company = {
    ...sampleTerms().carrier,
    id: randomUUID(),
    code: 'FAKE',
    timeZone: 'Europe/Madrid',
  };
  readonly accounts = new Map<string, Account>();
  /** Refresh token to user id, and access token to refresh token. */
  readonly logins = new Map<string, string>();
  readonly accessTokens = new Map<string, string>();
  readonly consignments = new Map<string, Consignment>();
  readonly auditTrails = new Map<string, AuditEntry[]>();
  readonly expenses = new Map<string, Expense>();
  /** Expense id to its driver's. */
  readonly deletedExpenses = new Map<string, string>();
  readonly notes = new Map<string, Note & { deleted?: true }>();
  readonly positions = new Map<string, Position>();
  readonly files = new Map<string, { type: FileType; bytes: Uint8Array }>();
  readonly receipts = new Map<string, PushResult>();

  /** The id of each record that changed, in order. A cursor is a place in it. */
  readonly feed: string[] = [];
  readonly news = new EventEmitter();
  epoch = randomUUID();

  announce(id: string): void {
    this.feed.push(id);
    this.news.emit('change');
  }

  save({ consignment, events }: Change): Consignment {
    const { id } = consignment;
    this.consignments.set(id, consignment);
    this.auditTrails.set(id, [...(this.auditTrails.get(id) ?? []), ...events]);
    if (events.length > 0) this.announce(id);
    return consignment;
  }
}

export const mayRead = ({ id, role }: User, { driverId }: Consignment) =>
  role !== 'driver' || id === driverId;
