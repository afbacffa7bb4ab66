import type { Document } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import { formatFileSize } from '@/lib/files';
import { formatCount, joinDetails } from '@/lib/text';
import type { Tone } from '@/theme/tokens';

interface FileIcon {
  icon: IconName;
  tone: Tone;
}

const FILE_ICONS: [RegExp, FileIcon][] = [
  [/\.pdf$/i, { icon: 'document-text', tone: 'error' }],
  [/\.(xlsx?|csv|ods|numbers)$/i, { icon: 'grid', tone: 'success' }],
  [/\.(docx?|odt|rtf|txt|pages)$/i, { icon: 'document-text', tone: 'info' }],
  [/\.(jpe?g|png|gif|webp|heic|tiff?)$/i, { icon: 'image', tone: 'neutral' }],
  [/\.(mp4|mov)$/i, { icon: 'videocam', tone: 'info' }],
  [/\.(zip|7z|rar)$/i, { icon: 'archive', tone: 'warning' }],
];

export function getFileIcon(fileName: string): FileIcon {
  const match = FILE_ICONS.find(([pattern]) => pattern.test(fileName));
  return match?.[1] ?? { icon: 'document', tone: 'neutral' };
}

export function isPdfOrImage(mimeType: string): boolean {
  return mimeType === 'application/pdf' || mimeType.startsWith('image/');
}

/** "3 pages", "184 KB", or for a damaged PDF "184 KB · No preview". */
export function describeDocumentSize({
  totalPageCount,
  sizeBytes,
  mimeType,
  previewState,
}: Document): string {
  if (totalPageCount && totalPageCount > 1) return formatCount(totalPageCount, 'page');
  const lacksExpectedPreview = previewState === 'unavailable' && isPdfOrImage(mimeType);
  return joinDetails(formatFileSize(sizeBytes), lacksExpectedPreview && 'No preview');
}
