import { randomUUID } from 'node:crypto';
import type { LoginRequest } from '@arriero/core/accounts/account';
import type { Http } from '@/services/api/http';
import type { Device } from '@/services/device/device';
import { createNativeDevice } from '@/services/device/nativeDevice';
import { searchHistory } from '@/store/historySlice';
import { markNoticeRead } from '@/store/locationSlice';
import { signIn } from '@/store/sessionThunks';
import { createStore } from '@/store/store';
import { sendNow } from '@/store/syncSlice';
import { PhoneClock } from '../phone/clock';
import { PhoneStorage } from '../phone/storage';
import { digestOf } from '../samples/consignments';

/** The app's real store and native views, with storage in memory and `http` as its network. */
export function createApp(http: Http) {
  const storage = new PhoneStorage();
  const clock = new PhoneClock();
  const device: Device = {
    ...createNativeDevice(),
    secrets: storage.secrets,
    files: storage.files,
    location: {
      access: async () => 'granted',
      requestAccess: async () => 'granted',
      watch: async () => () => {},
    },
  };
  const store = createStore(device, {
    http,
    openDatabase: async (name) => storage.connect(name),
    deleteDatabase: async (name) => void storage.databases.delete(name),
    newId: randomUUID,
    sha256: async (bytes) => digestOf(bytes),
    now: clock.now,
    after: clock.after,
    isForeground: () => false,
    onChanceToSync: () => () => {},
  });
  return { device, store };
}

/** After the first pull, past the location notice and with the history loaded. */
export async function createSignedInApp(http: Http, login: LoginRequest) {
  const app = createApp(http);
  const { dispatch } = app.store;
  await dispatch(signIn(login)).unwrap();
  await dispatch(sendNow()).unwrap();
  await dispatch(markNoticeRead()).unwrap();
  await dispatch(searchHistory('')).unwrap();
  return app;
}
