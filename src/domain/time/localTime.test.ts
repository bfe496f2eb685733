import { formatDayAndTime, formatMinuteOfDay, getLocalMinuteOfDay } from './localTime';

const parseLocalTime = (text: string) => new Date(text).getTime();

afterEach(() => jest.restoreAllMocks());

test.each([
  ['2027-01-11T00:05', 5],
  ['2027-07-11T22:30', 1350],
])('returns the local minute of day for %s', (time, expected) => {
  expect(getLocalMinuteOfDay(parseLocalTime(time))).toBe(expected);
});

test.each([
  ['22.30', 1350],
  ['24:05', 5],
  ['10:30\u202fpm', 1350],
  ['12:05 AM', 5],
  ['12:05 p.m.', 725],
])('returns the minute of day when Intl formats the time as "%s"', (text, expected) => {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockReturnValueOnce({ format: () => text } as Intl.DateTimeFormat);

  expect(getLocalMinuteOfDay(0)).toBe(expected);
});

test.each([
  [5, true, '00:05'],
  [5, false, '12:05 AM'],
  [720, false, '12:00 PM'],
  [1265, false, '9:05 PM'],
])('formats minute %i with uses24HourClock %s as "%s"', (minute, uses24HourClock, expected) => {
  expect(formatMinuteOfDay(minute, uses24HourClock)).toBe(expected);
});

test.each([
  ['2027-01-11T19:40', 'today 19:40'],
  ['2027-01-10T23:59', 'yesterday 23:59'],
  ['2027-01-12T09:30', 'tomorrow 09:30'],
  ['2027-01-13T21:00', 'Wednesday 21:00'],
  ['2027-01-02T08:00', '2 January 08:00'],
  ['2026-12-25T08:00', '25 December 2026 08:00'],
])('formats %s as "%s" on 11 January 2027', (time, expected) => {
  const now = parseLocalTime('2027-01-11T21:00');
  expect(formatDayAndTime(parseLocalTime(time), now, true)).toBe(expected);
});
