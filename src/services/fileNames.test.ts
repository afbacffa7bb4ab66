import { sanitizeFileName } from './fileNames';

test.each([
  'Küche 50% #2 план.pdf',
  '12" tile.pdf',
  'a%20b.pdf',
  'PLAN.PDF',
  'Plan [2].pdf',
  'notes',
])('keeps %s unchanged', (fileName) => {
  expect(sanitizeFileName(fileName)).toBe(fileName);
});

test.each([
  ['3/4 plywood.pdf', '3_4 plywood.pdf'],
  ['..\\plan\n.pdf', '_plan_.pdf'],
  ['..', 'File'],
  ['.pdf', 'File.pdf'],
])('turns %j into the path segment %j', (fileName, expectedName) => {
  expect(sanitizeFileName(fileName)).toBe(expectedName);
});

test.each([
  ['a', 236],
  ['п', 118],
  ['🔨', 59],
])('shortens 300 × %s to %i and keeps the extension', (character, expectedCount) => {
  expect(sanitizeFileName(`${character.repeat(300)}.pdf`)).toBe(
    `${character.repeat(expectedCount)}.pdf`,
  );
});
