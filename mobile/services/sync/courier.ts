import type { Runtime } from '@/services/runtime';

const FIRST_DELAY_MS = 5_000;
const LONGEST_DELAY_MS = 600_000;

export interface Errands {
  /** What there is to do now, most urgent first. Asked again after each errand. */
  list(): Promise<string[]>;
  /** Rejects when the errand should be tried again later. */
  run(errand: string): Promise<void>;
  longestDelayMs?: number;
}

/** Stands for `list` itself, which rests like any errand when it fails. */
const LISTING = '';

/**
 * Runs errands one at a time. One that fails rests for 5 s, then twice as long each time, while the
 * others go on. Rests are timers rather than times of day, so a jump of the clock delays nothing.
 */
export class Courier {
  private readonly failures = new Map<string, number>();
  private readonly resting = new Map<string, () => void>();
  private round: Promise<void> | null = null;
  private lookAgain = false;
  private hurried = false;
  private stopped = false;

  constructor(
    private readonly runtime: Pick<Runtime, 'after'>,
    private readonly errands: Errands,
  ) {}

  get isBusy(): boolean {
    return this.round !== null;
  }

  /** Resolves when every errand is done or resting. It never rejects. */
  wake(): Promise<void> {
    this.lookAgain = true;
    return (this.round ??= Promise.resolve().then(() => this.makeRound()));
  }

  /** Like `wake`, but ends every rest first, also that of an errand which is about to fail. */
  hurry(): Promise<void> {
    this.hurried = true;
    return this.wake();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.round;
    this.endRests();
  }

  private async makeRound(): Promise<void> {
    while (this.lookAgain && !this.stopped) {
      if (this.hurried) this.endRests();
      this.lookAgain = this.hurried = false;
      await this.attempt(LISTING, () => this.runNext());
    }
    this.round = null;
  }

  private async runNext(): Promise<void> {
    const errand = (await this.errands.list()).find((listed) => !this.resting.has(listed));
    if (errand === undefined || this.stopped) return;
    await this.attempt(errand, () => this.errands.run(errand));
    this.lookAgain = true;
  }

  private async attempt(errand: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
      this.failures.delete(errand);
    } catch {
      this.rest(errand);
    }
  }

  private rest(errand: string): void {
    const { longestDelayMs = LONGEST_DELAY_MS } = this.errands;
    const failures = this.failures.get(errand) ?? 0;
    this.failures.set(errand, failures + 1);
    this.resting.get(errand)?.();
    this.resting.set(
      errand,
      this.runtime.after(Math.min(FIRST_DELAY_MS * 2 ** failures, longestDelayMs), () => {
        this.resting.delete(errand);
        void this.wake();
      }),
    );
  }

  private endRests(): void {
    this.resting.forEach((cancel) => cancel());
    this.resting.clear();
    this.failures.clear();
  }
}
