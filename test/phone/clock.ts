/** A phone's time. Timers run only when a test lets time pass, and the clock can be set wrong. */
export class PhoneClock {
  /** How far the phone's clock is from the real one. Timers take no notice of it. */
  skewMs = 0;
  elapsedMs = 0;
  private readonly timers = new Set<{ dueAt: number; callback: () => void }>();

  readonly now = () => new Date(Date.now() + this.skewMs + this.elapsedMs);

  readonly after = (milliseconds: number, callback: () => void) => {
    const timer = { dueAt: this.elapsedMs + milliseconds, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** `settle` lets the work that each timer starts run to its end, which may set more timers. */
  async advance(milliseconds: number, settle: () => Promise<void>): Promise<void> {
    const end = this.elapsedMs + milliseconds;
    for (;;) {
      await settle();
      const [next] = [...this.timers].sort((a, b) => a.dueAt - b.dueAt);
      if (!next || next.dueAt > end) break;
      this.timers.delete(next);
      this.elapsedMs = next.dueAt;
      next.callback();
    }
    this.elapsedMs = end;
  }

  clearTimers(): void {
    this.timers.clear();
  }
}
