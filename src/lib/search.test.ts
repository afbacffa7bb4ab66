import { getExcerpt, matchesQuery, splitByMatches } from './search';

describe('matchesQuery', () => {
  test.each([
    ['Café Küche', 'KUCHE cafe'],
    ['Extra underlayment', 'underlay'],
    ['A 3/8” gap', '3/8"'],
  ])('finds "%s" by "%s"', (text, query) => {
    expect(matchesQuery(text, query)).toBe(true);
  });

  test('requires every word', () => {
    expect(matchesQuery('Smith Kitchen', 'smith bath')).toBe(false);
  });
});

test.each([
  ['İzmir Küche', 'kuche', 'Küche'],
  ['Tile (12x24)', '(12x24', '(12x24'],
])('in "%s", the query "%s" highlights "%s"', (text, query, expectedText) => {
  const matches = splitByMatches(text, query).filter(({ isMatch }) => isMatch);

  expect(matches).toMatchObject([{ text: expectedText }]);
});

test('getExcerpt starts at a word shortly before the first match', () => {
  const text =
    'The crew pulled up the old vinyl this morning and\nfound that the underlayment is wet';

  expect(getExcerpt(text, 'underlay')).toBe('…morning and found that the underlayment is wet');
});
