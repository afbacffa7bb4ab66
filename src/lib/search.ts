import { splitWords, toPlainPunctuation } from './text';

const EXCERPT_LEAD_LENGTH = 24;

interface TextSegment {
  text: string;
  isMatch: boolean;
}

/** Folds case, accents and typographic punctuation. Keeps the length. */
function foldText(text: string): string {
  return toPlainPunctuation(text)
    .replace(/[À-ӿḀ-ỿ]/g, (character) => character.normalize('NFD').charAt(0))
    .toLowerCase();
}

function getSearchTerms(query: string): string[] {
  return splitWords(foldText(query.normalize()));
}

/** Whether every word of `query` occurs in `text`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text.normalize());
  return getSearchTerms(query).every((term) => foldedText.includes(term));
}

/** Splits `text` into the parts that match a word of `query` and the parts between them. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const normalizedText = text.normalize();
  const patterns = getSearchTerms(query).map((term) => term.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  if (patterns.length === 0) return [{ text, isMatch: false }];

  let offset = 0;
  return foldText(normalizedText)
    .split(new RegExp(`(${patterns.join('|')})`))
    .map((part, index) => {
      offset += part.length;
      // `split` puts the captured separators, here the matches, at the odd indexes.
      return { text: normalizedText.slice(offset - part.length, offset), isMatch: index % 2 === 1 };
    });
}

/** Puts `text` on one line and shortens its start, so that the first match is visible in a row. */
export function getExcerpt(text: string, query: string): string {
  const line = splitWords(text.normalize()).join(' ');
  const [lead, firstMatch] = splitByMatches(line, query);
  if (!lead || !firstMatch) return line;
  const spaceIndex = line.lastIndexOf(' ', lead.text.length - EXCERPT_LEAD_LENGTH);
  return spaceIndex < 0 ? line : `…${line.slice(spaceIndex + 1)}`;
}
