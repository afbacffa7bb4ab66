import type { ReactNode } from 'react';

import type { Document } from '@/api/types';
import { useThumbnailUri } from '@/hooks/useDocumentFiles';

import { FileThumbnail } from './FileThumbnail';

export function DocumentThumbnail({ document }: { document: Document }): ReactNode {
  return <FileThumbnail fileName={document.fileName} imageUri={useThumbnailUri(document)} />;
}
