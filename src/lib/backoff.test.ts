import { getBackoffMs } from './backoff';

test.each([
  [1, 1_000],
  [2, 2_000],
  [5, 16_000],
  [6, 30_000],
  [5_000, 30_000],
])('after %i failures the delay is at most %i ms', (failureCount, expectedMs) => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0);

  expect(getBackoffMs(failureCount)).toBe(expectedMs);
});

test('jitter shortens the delay by up to half', () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(1);

  expect(getBackoffMs(1)).toBe(500);
});
