import type { Change } from '@arriero/core/consignment/change';
import { Refusal, type Problem } from '@arriero/core/refusal';
import { applyStep, keepRefusedStep, type StepContext } from '@arriero/core/sync/applyStep';
import { checkAttachments } from '@arriero/core/sync/attachments';
import { filesOfItem, type Step } from '@arriero/core/sync/items';
import type { PushResult } from '@arriero/core/sync/push';
import type { Outcome } from '../consignments/write';
import type { SyncState } from './state';

/** Puts a batch of steps to the rules in memory, and gathers what must then be saved. */
export class Judgement {
  readonly outcomes = new Map<string, Outcome>();
  readonly receipts = new Map<string, PushResult>();

  constructor(
    private readonly state: SyncState,
    private readonly context: StepContext,
  ) {}

  answer(step: Step): PushResult {
    const earlier = this.receipts.get(step.id) ?? this.state.receipts.get(step.id);
    if (earlier && earlier.outcome !== 'refused') return earlier;
    try {
      return this.apply(step);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return this.refuse(step, error.problem, { isKept: earlier !== undefined });
    }
  }

  private apply(step: Step): PushResult {
    checkAttachments(step, this.state.ownFiles);
    const { outcome, ...change } = applyStep(this.subjectOf(step), step, this.context);
    const { version, status } = change.consignment;
    return this.keep(step, change, { id: step.id, outcome, version, status });
  }

  /** A refusal's receipt says only that the audit trail has the step already. */
  private refuse(step: Step, problem: Problem, { isKept }: { isKept: boolean }): PushResult {
    const result = { id: step.id, outcome: 'refused', error: problem } as const;
    const consignment = this.subjectOf(step);
    if (isKept || !consignment) return result;
    const change = keepRefusedStep(consignment, step, problem, this.context);
    return change.events.length > 0 ? this.keep(step, change, result) : result;
  }

  private subjectOf({ payload: { consignmentId } }: Step) {
    return (this.outcomes.get(consignmentId) ?? this.state.consignments.get(consignmentId))
      ?.consignment;
  }

  private keep(step: Step, { consignment, events }: Change, result: PushResult): PushResult {
    const soFar = this.outcomes.get(consignment.id);
    const fileIds = filesOfItem(step).filter((fileId) => this.state.ownFiles.has(fileId));
    this.outcomes.set(consignment.id, {
      before: this.state.consignments.get(consignment.id),
      decaToken: step.entity === 'consignment' ? step.payload.decaToken : null,
      ...soFar,
      consignment,
      events: [...(soFar?.events ?? []), ...events],
      keptFileIds: [...(soFar?.keptFileIds ?? []), ...fileIds],
    });
    this.receipts.set(step.id, result);
    return result;
  }
}
