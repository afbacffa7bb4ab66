import type { ReactNode } from 'react';

import type { Document } from '@/api/types';
import { useThumbnailUri } from '@/hooks/useDocumentFiles';
import { isOutdated } from '@/store/plans';

import { PlanImage } from './PlanImage';

export function PlanThumbnail({ document }: { document: Document }): ReactNode {
  const placeholders = {
    pending: 'Preparing preview…',
    ready: document.fileName,
    unavailable: 'No preview',
  };
  return (
    <PlanImage
      imageUri={useThumbnailUri(document)}
      placeholder={placeholders[document.previewState]}
      isFaded={isOutdated(document)}
    />
  );
}
