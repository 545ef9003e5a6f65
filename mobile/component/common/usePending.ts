import { useState } from 'react';

/** Wraps an action, and tells whether the promise that it returned, if any, is still pending. */
export function usePending(action: () => unknown) {
  const [isPending, setPending] = useState(false);

  function start() {
    const work = action();
    if (!(work instanceof Promise)) return;
    setPending(true);
    void work.finally(() => setPending(false));
  }

  return [isPending, start] as const;
}
