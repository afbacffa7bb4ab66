/** Counts code points, as the server's limits do. `String.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Trims typed or pasted text, and drops the NULs and zero-width spaces that come from PDFs. */
export function cleanText(text: string): string {
  return text.replace(/[\0\u200B]/g, '').trim();
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString()} ${count === 1 ? singular : plural}`;
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count);
}

/** Joins the parts that are present, as in "Marco · 9:20 AM · 1.2 MB". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Dana", "Dana and Sam", "Dana, Sam and Lee". */
export function formatList(items: string[]): string {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** `{ photo: 2, file: 1, plan: 0 }` becomes "2 photos and 1 file". */
export function joinCounts(countsByNoun: Record<string, number>): string {
  const nonzeroCounts = Object.entries(countsByNoun).filter(([, count]) => count > 0);
  return formatList(nonzeroCounts.map(([noun, count]) => formatCount(count, noun)));
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0] ?? name;
}

export function getInitials(name: string): string {
  const initials = splitWords(name).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase() || (Array.from(name.trim())[0] ?? '');
}

/** Replaces the typographic quotes and dashes that phone keyboards insert. Keeps the length. */
export function toPlainPunctuation(text: string): string {
  return text.replace(/[“”″]/g, '"').replace(/[‘’′]/g, "'").replace(/[–—]/g, '-');
}
