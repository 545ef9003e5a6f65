import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import type { Display } from './device';

const LOCKS = { portrait: OrientationLock.PORTRAIT_UP, landscape: OrientationLock.LANDSCAPE };

let holds = 0;

export const display: Display = {
  lockOrientation: (orientation) => lockAsync(LOCKS[orientation]),
  keepAwake() {
    // A tag each, so that a screen that leaves does not release the hold of the one that came.
    const tag = `hold-${++holds}`;
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};
