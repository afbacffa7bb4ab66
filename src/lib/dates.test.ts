import { getCalendars } from 'expo-localization';

import { formatDay, formatExpiry, formatListTime, formatPeriod, formatTime } from './dates';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));

beforeEach(() => jest.setSystemTime(new Date('2025-01-15T00:05')));

test.each([
  ['2025-01-16T09:00', 'Today'],
  ['2025-01-15T00:00', 'Today'],
  ['2025-01-14T23:59', 'Yesterday'],
  ['2025-01-09T09:00', 'Thursday'],
  ['2025-01-08T09:00', 'Jan 8'],
  ['2024-03-21T09:00', 'Mar 21'],
  ['2024-03-20T09:00', 'Mar 20, 2024'],
])('formatDay writes %s as %s', (timestamp, expectedText) => {
  expect(formatDay(timestamp)).toBe(expectedText);
});

test('formatListTime shows the time for today only', () => {
  expect(formatListTime('2025-01-15T00:01')).toMatch(/^12:01\sAM$/);
  expect(formatListTime('2025-01-13T00:01')).toBe('Mon');
});

test("formatTime follows the phone's 24-hour setting", () => {
  const [calendar] = getCalendars();
  jest.mocked(getCalendars).mockReturnValueOnce([{ ...calendar, uses24hourClock: true }]);

  expect(formatTime('2025-01-14T21:38')).toBe('21:38');
});

test.each([
  ['2025-01-12T09:00', 'This week'],
  ['2025-01-02T09:00', 'January 2025'],
])('formatPeriod writes %s as %s', (timestamp, expectedText) => {
  expect(formatPeriod(timestamp)).toBe(expectedText);
});

test.each([
  ['2025-01-15T09:00', 'expires today'],
  ['2025-01-16T09:00', 'expires tomorrow'],
  ['2025-01-22T00:05', 'expires in 7 days'],
])('an invite that ends at %s %s', (timestamp, expectedText) => {
  expect(formatExpiry(timestamp)).toBe(expectedText);
});
