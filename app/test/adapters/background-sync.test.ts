import { getStatusAsync, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundSync } from '../../src/adapters/native/background-sync.ts';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: {},
  BackgroundTaskStatus: { Available: 'available' },
  getStatusAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('the registered task syncs when the system runs it', async () => {
  const syncNow = jest.fn();
  getStatusAsync.mockResolvedValue('available');
  await registerBackgroundSync(syncNow);
  const [registeredName] = registerTaskAsync.mock.lastCall;
  const runTask = Object.fromEntries(defineTask.mock.calls)[registeredName];

  await runTask();

  expect(syncNow).toHaveBeenCalledTimes(1);
});

test('nothing is registered where the system restricts background work', async () => {
  getStatusAsync.mockResolvedValue('restricted');

  await registerBackgroundSync(jest.fn());

  expect(registerTaskAsync).not.toHaveBeenCalled();
});
