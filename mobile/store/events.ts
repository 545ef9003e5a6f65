import { createAction } from '@reduxjs/toolkit';
import type { User } from '@arriero/core/accounts/account';
import type { LoginState } from '@/services/session/login';
import type { Snapshot } from '@/services/sync/snapshot';

// What the services tell the store.

export const userArrived = createAction<User>('services/userArrived');
/** Nobody is signed in any more. The store forgets all that it held for them. */
export const userLeft = createAction('services/userLeft');
export const loginChanged = createAction<LoginState>('services/loginChanged');
export const reachChanged = createAction<boolean>('services/reachChanged');
export const dataChanged = createAction<Snapshot>('services/dataChanged');
