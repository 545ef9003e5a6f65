import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Background } from './device';

const TASK = 'send-outbox';
/** The shortest that Android allows. */
const INTERVAL_MINUTES = 15;

/** Call it as the bundle loads: the system may start the app for this task alone, with no screen. */
export function defineBackgroundWork(work: () => Promise<void>) {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const background: Background = {
  schedule: () => registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }),
  cancel: () => unregisterTaskAsync(TASK),
};
