import { getCalendars } from 'expo-localization';

import { createClockService } from './clockService';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

const lifecycle = { subscribeToForeground: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
});

test('makes no native call when uses24HourClock is read', () => {
  const clock = createClockService(lifecycle);
  getCalendars.mockClear();

  expect(clock.uses24HourClock()).toBe(false);
  expect(getCalendars).not.toHaveBeenCalled();
});

test('reads the preference again on return to the foreground', () => {
  const clock = createClockService(lifecycle);
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);

  lifecycle.subscribeToForeground.mock.calls[0][0]();

  expect(clock.uses24HourClock()).toBe(true);
});
