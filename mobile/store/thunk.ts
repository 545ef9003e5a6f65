import {
  createAsyncThunk,
  type AsyncThunk,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Device } from '@/services/device/device';
import { failureOf, type Failure } from '@/services/failure';
import type { Runtime } from '@/services/runtime';
import type { Sessions } from '@/services/session/sessions';
import type { UserServices } from '@/services/session/userServices';
import type { RootState } from './rootReducer';

export interface ThunkExtra {
  device: Device;
  runtime: Runtime;
  sessions: Sessions;
}

interface ThunkTools extends ThunkExtra {
  dispatch: ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
  getState(): RootState;
  signal: AbortSignal;
}

export interface UserThunkTools extends ThunkTools {
  services: UserServices;
}

// It leaves the state's type out, so that a slice can name its own thunks without a type cycle.
interface ThunkConfig {
  extra: ThunkExtra;
  serializedErrorType: Failure;
}

/** An async thunk whose `unwrap()` rejects with a `Failure`. */
export function createAppThunk<Result, Argument = void>(
  type: string,
  run: (argument: Argument, tools: ThunkTools) => Promise<Result>,
): AsyncThunk<Result, Argument, ThunkConfig> {
  return createAsyncThunk<Result, Argument, ThunkConfig>(
    type,
    (argument, { extra, dispatch, getState, signal }) =>
      run(argument, { ...extra, dispatch, getState, signal } as ThunkTools),
    { serializeError: failureOf },
  );
}

/** The same, for the signed-in user. A result that comes after they have left is dropped. */
export const createUserThunk = <Result, Argument = void>(
  type: string,
  run: (argument: Argument, tools: UserThunkTools) => Promise<Result>,
) =>
  createAppThunk<Result, Argument>(type, async (argument, tools) => {
    const { services } = tools.sessions;
    const result = await run(argument, { ...tools, services });
    if (tools.sessions.services !== services) throw new Error('Another user has signed in');
    return result;
  });
