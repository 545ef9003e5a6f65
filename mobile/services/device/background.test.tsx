import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { background, defineBackgroundWork } from './background';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTestTask(work = async () => {}) {
  defineBackgroundWork(work);
  const [name, execute] = jest.mocked(defineTask).mock.lastCall;
  return { name, execute };
}

test('schedule registers the defined task with an interval of 15 minutes', async () => {
  const { name } = defineTestTask();
  await background.schedule();
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('cancel unregisters the defined task', async () => {
  const { name } = defineTestTask();
  await background.cancel();
  expect(unregisterTaskAsync).toHaveBeenCalledWith(name);
});

test('the task reports success when the work resolves', async () => {
  const { execute } = defineTestTask();
  expect(await execute()).toBe(BackgroundTaskResult.Success);
});

test('the task reports failure when the work rejects', async () => {
  const { execute } = defineTestTask(() => Promise.reject(new Error('database is locked')));
  expect(await execute()).toBe(BackgroundTaskResult.Failed);
});
