import { apiUrl } from '@/environment/environment';
import type { Device } from '@/services/device/device';
import { expoRuntime } from '@/services/expoRuntime';
import { createStore, type AppStore } from './store';
import { sendUnattended } from './sessionThunks';

let store: AppStore | undefined;

/** The app and the background task can share a JavaScript runtime, and must then share SQLite. */
export const appStore = (device: Device): AppStore =>
  (store ??= createStore(device, expoRuntime(apiUrl())));

/** The background task's whole job. It mounts no screen and never touches location. */
export const sendInBackground = (device: Device): Promise<void> =>
  appStore(device).dispatch(sendUnattended()).unwrap();
