import {BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync} from 'expo-background-task';
import {defineTask} from 'expo-task-manager';

import {defineBackgroundTask, setBackgroundTaskEnabled} from 'services/native/backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager', () => ({defineTask: jest.fn()}));

test.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Task failed'))],
])('the task reports %s', async (expectedResult, runTask) => {
  defineBackgroundTask(runTask);
  const [, executor] = defineTask.mock.lastCall;

  expect(BackgroundTaskResult[await executor()]).toBe(expectedResult);
});

test('the task is registered with an interval of 15 min', async () => {
  await setBackgroundTaskEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith('update-notifications', {minimumInterval: 15});
});

test('disabling the task unregisters it', async () => {
  await setBackgroundTaskEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith('update-notifications');
});
