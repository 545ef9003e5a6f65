import { createSlice } from '@reduxjs/toolkit';
import type { Profile, User } from '@arriero/core/accounts/account';
import type { Language } from '@arriero/core/language';
import type { LoginState } from '@/services/session/login';
import { dataChanged, loginChanged, userArrived, userLeft } from './events';
import { languageChosen, launch } from './sessionThunks';

interface SessionState {
  /** `failed`: storage could not be read. Nothing is lost, and `launch` can be tried again. */
  phase: 'starting' | 'failed' | 'signedOut' | 'signedIn';
  user: User | null;
  /** Null until the first pull. */
  profile: Profile | null;
  login: LoginState;
  /** Null follows the phone's language. */
  language: Language | null;
}

const initialState: SessionState = {
  phase: 'starting',
  user: null,
  profile: null,
  login: 'active',
  language: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(launch.rejected, (state) => {
        if (state.phase === 'starting') state.phase = 'failed';
      })
      .addCase(languageChosen, (state, { payload }) => {
        state.language = payload;
      })
      .addCase(userArrived, (state, { payload }) => {
        state.phase = 'signedIn';
        state.user = payload;
      })
      .addCase(userLeft, ({ language }) => ({ ...initialState, phase: 'signedOut', language }))
      .addCase(loginChanged, (state, { payload }) => {
        state.login = payload;
      })
      .addCase(dataChanged, (state, { payload: { account } }) => {
        if (account) state.profile = account.profile;
      }),
  selectors: {
    selectPhase: ({ phase }) => phase,
    selectUser: ({ user, profile }) => user && (profile?.user ?? user),
    selectProfile: ({ profile }) => profile,
    selectLogin: ({ login }) => login,
    selectLanguage: ({ language }) => language,
  },
});

export const { selectPhase, selectUser, selectProfile, selectLogin, selectLanguage } =
  sessionSlice.selectors;
