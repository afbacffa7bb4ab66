import type { DocumentListItem } from '@/api/types';
import { shortenFileName } from '@/lib/files';

export function getItemTitle({ type, body, document, measurementLink }: DocumentListItem): string {
  if (type === 'photo') return body || 'Photo';
  return measurementLink?.name ?? document?.planName ?? shortenFileName(document?.fileName ?? '');
}
