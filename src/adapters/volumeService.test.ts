import { Platform } from 'react-native';
import { VolumeManager } from 'react-native-volume-manager';

import { createFakeDeviceServices } from '../../dev/fakes/fakeDeviceServices';
import { createVolumeService } from './volumeService';

jest.mock('react-native-volume-manager', () => ({
  RINGER_MODE: { silent: 0, vibrate: 1, normal: 2 },
  VolumeManager: {
    getVolume: jest.fn(),
    setVolume: jest.fn(),
    getRingerMode: jest.fn(),
    addVolumeListener: jest.fn(),
    addRingerListener: jest.fn(),
  },
}));

let phone;
let volume;

/** Mirrors the Android module, which truncates a 32-bit product to a step index. */
function mockSteppedVolume(stepCount) {
  VolumeManager.setVolume.mockImplementation(async (requestedVolume) => {
    const stepIndex = Math.trunc(Math.fround(Math.fround(requestedVolume) * stepCount));
    VolumeManager.getVolume.mockResolvedValue({ volume: Math.fround(stepIndex / stepCount) });
  });
}

function emitVolumeEvent(event) {
  VolumeManager.addVolumeListener.mock.calls.forEach(([listener]) => listener(event));
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  VolumeManager.getVolume.mockResolvedValue({ volume: 0.3 });
  const services = createFakeDeviceServices();
  phone = services.phone;
  volume = createVolumeService(services.lifecycle);
});

test.each([
  [0, 'silent'],
  [1, 'vibrate'],
  [2, 'normal'],
  [undefined, 'hidden'],
])('maps ringer code %s to %s', async (code, expectedMode) => {
  VolumeManager.getRingerMode.mockResolvedValue(code);

  expect(await volume.getRingerMode()).toBe(expectedMode);
});

test('notifies a subscriber of a ringer change', () => {
  const listener = jest.fn();
  volume.subscribe(listener);

  VolumeManager.addRingerListener.mock.calls[0][0]({ mode: 'SILENT' });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('notifies only the remaining subscriber after an unsubscribe', () => {
  const removedListener = jest.fn();
  const remainingListener = jest.fn();
  volume.subscribe(remainingListener);
  volume.subscribe(removedListener)();

  emitVolumeEvent({ volume: 0.8 });

  expect(remainingListener).toHaveBeenCalledTimes(1);
  expect(removedListener).not.toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test.each([
    [0.6, 15, 9],
    [0.61, 15, 10],
    [0.6, 7, 5],
    [0.6, 16, 10],
    [0.21, 5, 2],
    [0.99, 15, 15],
    [Math.fround(7 / 15), 15, 7],
  ])('setVolume(%d) with %d steps selects step %d', async (request, stepCount, expectedStep) => {
    mockSteppedVolume(stepCount);

    await volume.setVolume(request);

    expect((await volume.getVolume()) * stepCount).toBeCloseTo(expectedStep);
  });

  test('setVolume rejects when the system ignores the request', async () => {
    await expect(volume.setVolume(0.6)).rejects.toThrow('requested 0.6, read back 0.3');
  });

  test('reads the media volume after an event from another stream', async () => {
    emitVolumeEvent({ volume: 1, type: 'ring' });

    expect(await volume.getVolume()).toBe(0.3);
  });
}

if (Platform.OS === 'ios') {
  test('prefers a recent event to the stale slider', async () => {
    emitVolumeEvent({ volume: 0.8 });

    expect(await volume.getVolume()).toBe(0.8);
  });

  test('prefers a lower slider value to an old event', async () => {
    emitVolumeEvent({ volume: 0.8 });
    jest.advanceTimersByTime(500);

    expect(await volume.getVolume()).toBe(0.3);
  });

  test('prefers a lower old event to the slider', async () => {
    emitVolumeEvent({ volume: 0 });
    jest.advanceTimersByTime(60_000);

    expect(await volume.getVolume()).toBe(0);
  });

  test('discards events on return to the foreground, since a suspended app misses some', async () => {
    emitVolumeEvent({ volume: 0 });
    phone.setState({ isInForeground: false });

    phone.setState({ isInForeground: true });

    expect(await volume.getVolume()).toBe(0.3);
  });

  describe('setVolume', () => {
    /** Mirrors the iOS module, whose getVolume returns the value last assigned to its slider. */
    async function setVolume(requestedVolume, { isAccepted }) {
      VolumeManager.setVolume.mockImplementation(async (sliderValue) => {
        VolumeManager.getVolume.mockResolvedValue({ volume: sliderValue });
        if (isAccepted) emitVolumeEvent({ volume: Math.fround(sliderValue) });
      });
      await Promise.all([volume.setVolume(requestedVolume), jest.advanceTimersByTimeAsync(500)]);
    }

    test.each([
      [0.6, 0.6],
      [0.61, 0.65],
      [Math.fround(0.3), 0.3],
    ])('of %d selects %d', async (requestedVolume, expectedVolume) => {
      await setVolume(requestedVolume, { isAccepted: true });

      expect(await volume.getVolume()).toBeCloseTo(expectedVolume);
    });

    test('rejects when only the slider moves', async () => {
      await expect(setVolume(0.6, { isAccepted: false })).rejects.toThrow('read back 0.3');
    });
  });

  test('reads again when the first reading is 0', async () => {
    VolumeManager.getVolume.mockResolvedValueOnce({ volume: 0 });

    const reading = volume.getVolume();
    await jest.advanceTimersByTimeAsync(500);

    expect(await reading).toBe(0.3);
  });
}
