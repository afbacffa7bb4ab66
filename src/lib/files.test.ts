import { formatFileSize, shortenFileName } from './files';

test.each([
  [1, '1\u00A0KB'],
  [999 * 1024, '999\u00A0KB'],
  [1_300_000, '1.2\u00A0MB'],
  [100 * 1024 * 1024, '100\u00A0MB'],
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
