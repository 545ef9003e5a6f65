import type { AuditAction, AuditEntry } from '../audit/event';
import type { Consignment, Flag } from './consignment';

/** What a rule decides: the consignment as it now stands, and what to add to its audit trail. */
export interface Change {
  consignment: Consignment;
  events: AuditEntry[];
}

/** Gathers one rule's effects without touching the consignment that it started from. */
export class ChangeBuilder {
  private readonly events: AuditEntry[] = [];

  constructor(
    public consignment: Consignment,
    /** When it happened, by the clock of whoever did it. */
    readonly at: string,
  ) {}

  set(fields: Partial<Consignment>): this {
    this.consignment = { ...this.consignment, ...fields };
    return this;
  }

  reach(milestone: keyof Consignment['timeline']): this {
    return this.set({ timeline: { ...this.consignment.timeline, [milestone]: this.at } });
  }

  moveTo(status: Consignment['status']): this {
    return this.set({ status }).reach(status);
  }

  flag(flag: Flag): this {
    return this.set({ flags: [...new Set([...this.consignment.flags, flag])] });
  }

  unflag(...flags: Flag[]): this {
    return this.set({ flags: this.consignment.flags.filter((flag) => !flags.includes(flag)) });
  }

  record(action: AuditAction, payload: AuditEntry['payload']): this {
    this.events.push({ action, at: this.at, payload });
    return this;
  }

  /** A change that recorded nothing leaves the version alone. */
  finish(now = this.at): Change {
    if (this.events.length > 0) this.set({ version: this.consignment.version + 1, updatedAt: now });
    return { consignment: this.consignment, events: this.events };
  }
}
