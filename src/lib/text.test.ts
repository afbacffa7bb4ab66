import {
  countCharacters,
  formatBadgeCount,
  formatFileSize,
  getInitials,
  isSamePlanName,
  joinCounts,
  shortenFileName,
} from './text';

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

describe('isSamePlanName', () => {
  test.each([
    ['Level 1', 'level  1 '],
    ['Level 1', 'LEVEL1'],
    ["Dana's bath", 'Dana’s bath'],
  ])('matches "%s" with "%s"', (name, variant) => {
    expect(isSamePlanName(name, variant)).toBe(true);
  });

  test('keeps the space between two numbers', () => {
    expect(isSamePlanName('Unit 1 2', 'Unit 12')).toBe(false);
  });
});

test.each([
  [1, '1 KB'],
  [999 * 1024, '999 KB'],
  [1_300_000, '1.2 MB'],
  [100 * 1024 * 1024, '100 MB'],
])('%i bytes are shown as %s', (sizeBytes, expectedText) => {
  expect(formatFileSize(sizeBytes)).toBe(expectedText);
});

describe('shortenFileName', () => {
  test.each(['Küche 50% #2 план.pdf', '12" tile.pdf', 'a%20b.pdf', 'PLAN.PDF'])(
    'leaves %s unchanged',
    (fileName) => {
      expect(shortenFileName(fileName)).toBe(fileName);
    },
  );

  test('keeps the extension of a long name and splits no emoji', () => {
    expect(shortenFileName(`${'🔨'.repeat(296)}.pdf`)).toBe(
      `${'🔨'.repeat(26)}…${'🔨'.repeat(8)}.pdf`,
    );
  });
});
