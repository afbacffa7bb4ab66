import Autolinker from 'autolinker';

interface LinkSegment {
  text: string;
  /** A web, `mailto:` or `tel:` URL; absent for plain text. */
  url?: string;
}

const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

// Autolinker knows only numbers with separators in the US style or with a country code.
const NATIONAL_NUMBER_PATTERN = /\b([2-9]\d{9}|0\d{2,4} ?\d{3,4} ?\d{3,4})\b/;

function splitByNationalNumbers(text: string): LinkSegment[] {
  // `split` puts the captured separators, here the numbers, at the odd indexes.
  return text
    .split(NATIONAL_NUMBER_PATTERN)
    .map((part, index) =>
      index % 2 === 1 ? { text: part, url: `tel:${part.replaceAll(' ', '')}` } : { text: part },
    );
}

/** Splits `text` into links, e-mail addresses, phone numbers and the plain text between them. */
export function splitByLinks(text: string): LinkSegment[] {
  // Autolinker parses HTML, and would skip an address written between angle brackets.
  const matches = Autolinker.parse(text.replace(/[<>]/g, ' '), { urls: { ipV4Matches: false } });
  const segments: LinkSegment[] = [];
  let offset = 0;
  for (const match of matches) {
    const url = match.getAnchorHref();
    if (!OPENABLE_URL_PATTERN.test(url)) continue;
    segments.push(...splitByNationalNumbers(text.slice(offset, match.getOffset())));
    segments.push({ text: match.getMatchedText(), url });
    offset = match.getOffset() + match.getMatchedText().length;
  }
  segments.push(...splitByNationalNumbers(text.slice(offset)));
  return segments.filter((segment) => segment.text !== '');
}
