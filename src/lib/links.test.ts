import { splitByLinks } from './links';

function getUrls(text: string) {
  return splitByLinks(text).flatMap(({ url }) => url ?? []);
}

test.each([
  ['See https://example.com/tile?size=12x24.', 'https://example.com/tile?size=12x24'],
  ['Write to Dana <dana@example.com>', 'mailto:dana@example.com'],
  ['Call (415) 555-0134 first', 'tel:4155550134'],
])('finds the link in "%s"', (text, expectedUrl) => {
  expect(getUrls(text)).toEqual([expectedUrl]);
});

test.each(['12x24 tile, 3/8" gap', 'Total 1,240.50', 'See plan.pdf', 'file:///plans/level-1'])(
  'finds no link in "%s"',
  (text) => {
    expect(getUrls(text)).toEqual([]);
  },
);

test('the segments add up to the text', () => {
  const text = '🔨 A &amp; B <b>example.com</b>&nbsp;or dana@example.com, thanks';

  expect(
    splitByLinks(text)
      .map((segment) => segment.text)
      .join(''),
  ).toBe(text);
});

test.each([
  ['5035550142', 'tel:5035550142'],
  ['07700 900123', 'tel:07700900123'],
])('links the national number %s', (text, url) => {
  expect(splitByLinks(text)).toEqual([{ text, url }]);
});
