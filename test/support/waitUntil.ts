import { vi } from 'vitest';

/** Polls `condition`, with a timeout long enough for a loaded CI machine. */
export const waitUntil = (condition: () => unknown) =>
  vi.waitUntil(condition, { timeout: 45_000, interval: 20 });
