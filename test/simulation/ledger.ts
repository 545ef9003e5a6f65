import type { Step } from '@arriero/core/sync/items';

/** What the users were told is saved, kept apart from anything that the app or server stores. */
export class Ledger {
  /** A step is unconfirmed when the app died before saying whether it was saved. */
  readonly steps: { step: Step; confirmed: boolean }[] = [];
  private readonly writes = new Map<string, Map<string, unknown[]>>();

  /** A whole record was written: an expense's amount, a note's text or a saved signature. */
  wrote(recordId: string, phoneName: string, value: unknown, confirmed: boolean): void {
    const byPhone = this.writes.get(recordId) ?? new Map<string, unknown[]>();
    byPhone.set(phoneName, confirmed ? [value] : [...(byPhone.get(phoneName) ?? [null]), value]);
    this.writes.set(recordId, byPhone);
  }

  /** For each record, the values that it may end with: some phone's last write. Null is absent. */
  lastWrites(): [recordId: string, values: unknown[]][] {
    return [...this.writes].map(([recordId, byPhone]) => [recordId, [...byPhone.values()].flat()]);
  }
}
