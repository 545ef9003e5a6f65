import { configureStore } from '@reduxjs/toolkit';
import type { Device } from '@/services/device/device';
import type { Runtime } from '@/services/runtime';
import { Sessions } from '@/services/session/sessions';
import { dataChanged, loginChanged, reachChanged, userArrived, userLeft } from './events';
import { officeSlice } from './officeSlice';
import { rootReducer } from './rootReducer';
import type { ThunkExtra } from './thunk';

export type { RootState } from './rootReducer';

export function createStore(device: Device, runtime: Runtime) {
  const sessions: Sessions = new Sessions(device, runtime, {
    onUser: (user) => void store.dispatch(user ? userArrived(user) : userLeft()),
    onLogin: (state) => void store.dispatch(loginChanged(state)),
    onSnapshot: (snapshot) => void store.dispatch(dataChanged(snapshot)),
    onReach: (reached) => void store.dispatch(reachChanged(reached)),
  });
  const extraArgument: ThunkExtra = { device, runtime, sessions };
  const store = configureStore({
    reducer: rootReducer,
    // Thunks pass drawings and photos around as bytes, which never enter the state.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument }, serializableCheck: { ignoreActions: true } }).concat(
        officeSlice.middleware,
      ),
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
