import Autolinker from 'autolinker';

export interface LinkSegment {
  text: string;
  /** A web, `mailto:` or `tel:` URL; absent for plain text. */
  url?: string;
}

const OPENABLE_URL_PATTERN = /^(https?|mailto|tel):/i;

/** Splits `text` into links, e-mail addresses, phone numbers and the plain text between them. */
export function splitByLinks(text: string): LinkSegment[] {
  // Autolinker parses HTML, and would skip an address written between angle brackets.
  const matches = Autolinker.parse(text.replace(/[<>]/g, ' '), { urls: { ipV4Matches: false } });
  const segments: LinkSegment[] = [];
  let offset = 0;
  for (const match of matches) {
    const url = match.getAnchorHref();
    if (!OPENABLE_URL_PATTERN.test(url)) continue;
    segments.push({ text: text.slice(offset, match.getOffset()) });
    segments.push({ text: match.getMatchedText(), url });
    offset = match.getOffset() + match.getMatchedText().length;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
