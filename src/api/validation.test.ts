import { buildPickedFile } from '@dev/testing/documentBuilders';

import {
  buildRequiredTextRule,
  EMAIL_RULE,
  findFileProblem,
  MAX_FILE_BYTES,
  NEW_PASSWORD_RULE,
} from './validation';

describe('a required text', () => {
  const rule = buildRequiredTextRule({ maxLength: 80 }, 'Enter a name.');

  test('is limited in code points', () => {
    expect(rule.safeParse(`${'a'.repeat(79)}🔨`).success).toBe(true);
    expect(rule.safeParse(`${'a'.repeat(80)}🔨`).success).toBe(false);
  });

  test.each(['  ', '\u200B \0'])('cannot be the blank text %j', (text) => {
    expect(rule.safeParse(text).error?.issues).toMatchObject([{ message: 'Enter a name.' }]);
  });
});

test('an e-mail address loses its outer spaces', () => {
  expect(EMAIL_RULE.parse(' Dana@Example.com ')).toBe('Dana@Example.com');
});

test.each(['dana', 'dana@example', 'da na@example.com'])(
  '"%s" is not an e-mail address',
  (text) => {
    expect(EMAIL_RULE.safeParse(text).success).toBe(false);
  },
);

test('a password keeps its outer spaces', () => {
  expect(NEW_PASSWORD_RULE.parse(' oak plank ')).toBe(' oak plank ');
});

test.each([
  [0, 'This file is empty'],
  [MAX_FILE_BYTES, null],
  [MAX_FILE_BYTES + 1, 'This file is over the 100 MB limit'],
])('the problem of a file of %i bytes is %j', (sizeBytes, expectedProblem) => {
  expect(findFileProblem(buildPickedFile({ sizeBytes }))).toBe(expectedProblem);
});
