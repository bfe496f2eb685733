import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import BackgroundActions from 'react-native-background-actions';

import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { defineBackgroundTask } from './backgroundTask';

jest.mock('expo-background-task', () => ({ BackgroundTaskResult: { Success: 1, Failed: 2 } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-background-actions', () => ({ isRunning: jest.fn() }));

let phone;

/** Defines the task in a process that starts with the given visibility. */
function launchProcess(isInForeground, runCycle = () => Promise.resolve()) {
  const services = createFakeDeviceServices();
  phone = services.phone;
  phone.setState({ isInForeground });
  defineBackgroundTask(runCycle, services.lifecycle);
}

/** Returns a mock that receives the task's result. */
async function executeTask() {
  const onResult = jest.fn();
  const [, runTask] = defineTask.mock.lastCall;
  runTask().then(onResult);
  await jest.runAllTimersAsync();
  return onResult;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
});

test.each([
  ['Success', () => Promise.resolve(), 1],
  ['Failed', () => Promise.reject(new Error('Storage unavailable')), 2],
])('returns %s according to the cycle', async (_name, runCycle, expectedResult) => {
  launchProcess(false, runCycle);

  expect(await executeTask()).toHaveBeenCalledWith(expectedResult);
});

if (Platform.OS === 'android') {
  describe('while the foreground service runs', () => {
    beforeEach(() => {
      BackgroundActions.isRunning.mockReturnValue(true);
    });

    test('stays pending in a process that has had no activity', async () => {
      launchProcess(false);

      expect(await executeTask()).not.toHaveBeenCalled();
    });

    test('ends when the app is opened', async () => {
      launchProcess(false);
      const onResult = await executeTask();

      phone.setState({ isInForeground: true });
      await jest.runAllTimersAsync();

      expect(onResult).toHaveBeenCalled();
    });

    test('ends at once in a process that has had an activity', async () => {
      launchProcess(true);
      phone.setState({ isInForeground: false });

      expect(await executeTask()).toHaveBeenCalled();
    });
  });
}
