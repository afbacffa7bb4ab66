import { normalizeInviteCode } from './invites';

test.each(['k7m-4qx', ' K7M 4QX\n', 'Ｋ７Ｍ４ＱＸ'])('reads %j as the same code', (input) => {
  expect(normalizeInviteCode(input)).toBe('K7M4QX');
});

test.each(['Smith Kitchen', 'Gate code: 4471'])('finds the code in an invite to %j', (name) => {
  const message = `Join ${name} on Chalkline: https://example.com/invite/abc\nInvite code: K7M4QX`;

  expect(normalizeInviteCode(message)).toBe('K7M4QX');
});
