import type { Fix } from '@arriero/core/location/fix';
import type { Locator } from '@/services/device/device';

/** Keeps at most one of the system's watchers alive, however fast it is started and stopped. */
export function createWatcher(locator: Locator, onFix: (fix: Fix) => void, onError: () => void) {
  let turn = 0;
  let release = Promise.resolve<(() => void) | undefined>(undefined);

  function stop() {
    turn += 1;
    release = release.then((releaseWatcher) => void releaseWatcher?.());
  }

  function start() {
    stop();
    const ownTurn = turn;
    const isWanted = () => turn === ownTurn;
    release = release
      .then(() =>
        isWanted() ? locator.watch((fix) => isWanted() && onFix(fix), onError) : undefined,
      )
      .catch(() => void onError());
  }

  return { start, stop };
}
