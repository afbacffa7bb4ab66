import { countCharacters, formatBadgeCount, getInitials, joinCounts } from './text';

test('countCharacters counts an emoji once', () => {
  expect(countCharacters('a🔨')).toBe(2);
});

test('formatBadgeCount stops at 99', () => {
  expect([99, 100].map(formatBadgeCount)).toEqual(['99', '99+']);
});

test('joinCounts omits zero counts and pluralizes the others', () => {
  expect(joinCounts({ photo: 2, file: 1, link: 0, plan: 3 })).toBe('2 photos, 1 file and 3 plans');
});

test.each([
  ['Smith Kitchen Floor', 'SK'],
  [' élan ', 'É'],
  ['#12 (Oak)', '1O'],
  ['🔨', '🔨'],
])('the initials of "%s" are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
