const SETTLE_MS = 450;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

function setTimer(next: typeof timer) {
  clearTimeout(timer);
  timer = next;
  listeners.forEach((listener) => listener());
}

/**
 * A glove often lands twice, and by then another button, dialog or screen may be under it.
 * So there is one guard for the whole app: after a tap, no control takes another for a moment.
 */
export const tapGuard = {
  isUp: () => timer !== undefined,
  raise: () => setTimer(setTimeout(() => setTimer(undefined), SETTLE_MS)),
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
