import { noop } from 'es-toolkit';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask, type TaskManagerTaskBody } from 'expo-task-manager';

import { defineBackgroundRefresh } from '../backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => {}),
}));

function runDefinedTask() {
  const [, executeTask] = jest.mocked(defineTask).mock.calls[0];
  return executeTask({} as TaskManagerTaskBody);
}

beforeEach(() => jest.clearAllMocks());

describe('defineBackgroundRefresh', () => {
  it('registers the task that it defines, with an interval in minutes', () => {
    defineBackgroundRefresh(async () => {});
    expect(defineTask).toHaveBeenCalledWith('refresh-outputs', expect.any(Function));
    expect(registerTaskAsync).toHaveBeenCalledWith('refresh-outputs', { minimumInterval: 60 });
  });

  it('defines the task before it registers it', () => {
    defineBackgroundRefresh(async () => {});
    expect(jest.mocked(defineTask).mock.invocationCallOrder[0]).toBeLessThan(
      jest.mocked(registerTaskAsync).mock.invocationCallOrder[0],
    );
  });

  it('reports success after refreshOutputs resolves', async () => {
    const refreshOutputs = jest.fn(async () => {});
    defineBackgroundRefresh(refreshOutputs);
    expect(await runDefinedTask()).toBe(BackgroundTaskResult.Success);
    expect(refreshOutputs).toHaveBeenCalledTimes(1);
  });

  it('reports failure when refreshOutputs rejects', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(noop);
    defineBackgroundRefresh(() => Promise.reject(new Error('Injected fault')));
    expect(await runDefinedTask()).toBe(BackgroundTaskResult.Failed);
    logError.mockRestore();
  });
});
