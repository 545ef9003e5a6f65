import { Refusal, REFUSAL_STATUS, type Problem, type RefusalCode } from '@arriero/core/refusal';

/** Why something that the user asked for did not happen, ready to be put into their words. */
export interface Failure extends Omit<Problem, 'code'> {
  code: RefusalCode | 'offline' | 'storage_full';
}

/** Our server did not answer: no coverage, a time-out, or a Wi-Fi portal answering in its place. */
export class Unreachable extends Error {
  override name = 'Unreachable';
}

// SQLite, Android and iOS report a full disk only in their messages.
const STORAGE_FULL = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** As thrown by the `unwrap()` of a thunk that another thunk dispatched. */
const isFailure = (error: unknown): error is Failure =>
  error instanceof Object && !(error instanceof Error) && 'code' in error && 'message' in error;

export function failureOf(error: unknown): Failure {
  if (isFailure(error)) return error;
  if (error instanceof Refusal) return error.problem;
  const message = error instanceof Error ? error.message : String(error);
  if (error instanceof Unreachable) return { code: 'offline', message };
  return { code: STORAGE_FULL.test(message) ? 'storage_full' : 'internal', message };
}

export const isRefusal = (error: unknown, code: RefusalCode): boolean =>
  error instanceof Refusal && error.problem.code === code;

const ABOUT_THE_SENDER: RefusalCode[] = ['unauthenticated', 'user_disabled', 'throttled'];

/** The answer is about the thing that was sent, so sending it again would change nothing. */
export const isVerdict = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  REFUSAL_STATUS[error.problem.code] < 500 &&
  !ABOUT_THE_SENDER.includes(error.problem.code);
