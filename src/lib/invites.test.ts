import { normalizeInviteCode } from './invites';

test.each(['k7m-4qx', ' K7M 4QX\n', 'Ｋ７Ｍ４ＱＸ'])('reads %j as the same code', (input) => {
  expect(normalizeInviteCode(input)).toBe('K7M4QX');
});

test('takes the code from a pasted invite message', () => {
  const message =
    'Join Smith Kitchen on Chalkline: https://example.com/invite/abc Invite code: K7M4QX';

  expect(normalizeInviteCode(message)).toBe('K7M4QX');
});
