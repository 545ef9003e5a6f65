import { createAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import {
  passwordChangeSchema,
  type LoginRequest,
  type PasswordChange,
} from '@arriero/core/accounts/account';
import type { Language } from '@arriero/core/language';
import { parseOrRefuse } from '@arriero/core/refusal';
import { createAppThunk, createUserThunk } from './thunk';

export const languageChosen = createAction<Language | null>('session/languageChosen');

export const launch = createAppThunk('session/launch', async (_, { sessions, dispatch }) => {
  dispatch(languageChosen(await sessions.vault.readLanguage()));
  await sessions.restore();
});

/** Sends what a phone holds while nobody is looking at it. */
export const sendUnattended = createAppThunk(
  'session/sendUnattended',
  async (_, { sessions, getState }): Promise<void> => {
    await sessions.restore();
    if (getState().session.user) await sessions.services.sync.syncNow();
  },
);

export const signIn = createAppThunk('session/signIn', (request: LoginRequest, { sessions }) =>
  sessions.signIn(request),
);

export const resumeLogin = createAppThunk('session/resume', (password: string, { sessions }) =>
  sessions.resume(password),
);

export const signOut = createAppThunk('session/signOut', (_, { sessions }) => sessions.signOut());

export const chooseLanguage = createAppThunk(
  'session/chooseLanguage',
  async (language: Language, { sessions, dispatch }) => {
    dispatch(languageChosen(language));
    await sessions.vault.writeLanguage(language);
  },
);

export const changePassword = createUserThunk(
  'session/changePassword',
  async (change: PasswordChange, { services }) => {
    const json = parseOrRefuse(passwordChangeSchema, change);
    await services.api.request({ method: 'POST', path: '/auth/password', json }, z.literal(''));
  },
);

/** Null deletes it. */
export const saveSignature = createUserThunk(
  'session/saveSignature',
  async (png: Uint8Array | null, { services: { files, work } }) =>
    work.setSavedSignature(png && (await files.store(png, 'image/png'))),
);
