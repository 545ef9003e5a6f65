import NetInfo from '@react-native-community/netinfo';
import {
  INITIAL_SWITCHES,
  SWITCHES_KEY,
  type PhoneCommand,
  type PhoneEvent,
  type Switches,
} from './protocol';
import { resumeUserSwitch, switchUser } from './switchUser';

/** Kept in storage, so that a phone restarted with no coverage still has none. */
export const switches = (): Switches => ({
  ...INITIAL_SWITCHES,
  ...JSON.parse(localStorage.getItem(SWITCHES_KEY) ?? '{}'),
});

export const report = (event: PhoneEvent) => window.parent.postMessage(event, '*');

export async function flip(changes: Partial<Switches>) {
  localStorage.setItem(SWITCHES_KEY, JSON.stringify({ ...switches(), ...changes }));
  if ('foreground' in changes) document.dispatchEvent(new Event('visibilitychange'));
  if ('coverage' in changes) {
    await applyCoverage();
    await NetInfo.refresh();
  }
  report({ kind: 'switches', switches: switches() });
}

const applyCoverage = () =>
  fetch('/phone/coverage', { method: switches().coverage ? 'PUT' : 'DELETE' });

/** Lets the workbench (by message), and a test or the console (by `flip`), set the switches. */
export function connectSwitches() {
  // react-native-web's AppState reads this.
  Object.defineProperty(document, 'visibilityState', {
    get: () => (switches().foreground && !document.hidden ? 'visible' : 'hidden'),
    configurable: true,
  });
  Object.assign(window, { flip });
  window.addEventListener('message', ({ source, data }: MessageEvent<PhoneCommand>) => {
    if (source !== window.parent) return;
    if (data.kind === 'flip') void flip(data.changes);
    if (data.kind === 'signIn') void switchUser(data.values);
  });
  report({ kind: 'launch' });
  resumeUserSwitch();
  void applyCoverage();
  void flip({ foreground: true });
}
