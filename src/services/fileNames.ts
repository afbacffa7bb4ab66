// File systems allow 255 bytes; the remainder is for a suffix that the receiving app may add.
const MAX_FILE_NAME_BYTES = 240;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;
const SEPARATOR_OR_CONTROL_PATTERN = /[/\\\u0000-\u001f]/g;

/** `extension` includes its dot, and is empty when `fileName` has none. */
export function splitFileName(fileName: string): { stem: string; extension: string } {
  const stem = fileName.replace(EXTENSION_PATTERN, '');
  return { stem, extension: fileName.slice(stem.length) };
}

/** Turns another user's `fileName` into one valid path segment, keeping its extension. */
export function sanitizeFileName(fileName: string): string {
  const { stem, extension } = splitFileName(fileName.replace(SEPARATOR_OR_CONTROL_PATTERN, '_'));
  const visibleStem = stem.replace(/^\.+/, '') || 'File';
  return truncateToBytes(visibleStem, MAX_FILE_NAME_BYTES - extension.length) + extension;
}

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const codePoints = Array.from(text);
  while (encoder.encode(codePoints.join('')).byteLength > maxBytes) {
    codePoints.pop();
  }
  return codePoints.join('');
}
