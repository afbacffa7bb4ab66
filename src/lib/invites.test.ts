import { normalizeInviteCode } from './invites';

test.each(['k7m-4qx', ' K7M 4QX\n', 'Ｋ７Ｍ４ＱＸ'])('reads %j as the same code', (input) => {
  expect(normalizeInviteCode(input)).toBe('K7M4QX');
});
