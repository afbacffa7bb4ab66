const FILE_NAME_HEAD_LENGTH = 26;
const FILE_NAME_TAIL_LENGTH = 12;
const NO_BREAK_SPACE = '\u00A0';

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  if (kilobytes < 1000) return `${kilobytes}${NO_BREAK_SPACE}KB`;
  const megabytes = (kilobytes / 1024).toLocaleString(undefined, { maximumFractionDigits: 1 });
  return `${megabytes}${NO_BREAK_SPACE}MB`;
}

/** Shortens a long name in the middle, so that its extension stays visible. */
export function shortenFileName(fileName: string): string {
  const characters = Array.from(fileName);
  if (characters.length <= FILE_NAME_HEAD_LENGTH + FILE_NAME_TAIL_LENGTH + 1) return fileName;
  return [
    ...characters.slice(0, FILE_NAME_HEAD_LENGTH),
    '…',
    ...characters.slice(-FILE_NAME_TAIL_LENGTH),
  ].join('');
}
