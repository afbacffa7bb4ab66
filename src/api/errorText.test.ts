import { ApiError, ServerUnreachableError } from './errors';
import { describeError } from './errorText';

test.each([
  [
    'no response',
    new ServerUnreachableError(),
    "Can't reach Chalkline. Check your signal and try again.",
  ],
  [
    'a known code',
    new ApiError(409, [{ code: 'project_archived', detail: 'status is archived', attr: null }]),
    'This project is archived.',
  ],
  ['a rate limit', new ApiError(429, [], 61_000), 'Too many tries. Wait 2 minutes and try again.'],
  ['a server error', new ApiError(500), 'Something went wrong. Try again.'],
  ['a defect', new TypeError('value is undefined'), 'Something went wrong. Try again.'],
])('words %s for the user', (_, error, expectedText) => {
  expect(describeError(error)).toBe(expectedText);
});
