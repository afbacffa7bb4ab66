import type { ReactNode } from 'react';

import type { Document } from '@/api/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDownloadProgress, useThumbnailUri } from '@/hooks/useDocumentFiles';
import { useOpenDocument } from '@/hooks/useOpenDocument';

import { FileCard } from './FileCard';
import { describeDocumentSize } from './fileTypes';
import { PhotoBubble } from './PhotoBubble';
import { PlanCard } from './PlanCard';
import { PlanThumbnail } from './PlanThumbnail';
import { VersionPill } from './VersionPill';

interface DocumentBubbleProps {
  document: Document;
  body: string;
}

/** The photo bubble, file card or plan card of a document that the server has. */
export function DocumentBubble({ document, body }: DocumentBubbleProps): ReactNode {
  const navigation = useAppNavigation();
  const imageUri = useThumbnailUri(document);
  const downloadFraction = useDownloadProgress(document);
  const openDocument = useOpenDocument();
  const onOpen = (): void => openDocument(document);

  switch (document.kind) {
    case 'photo':
      return (
        <PhotoBubble
          imageUri={imageUri}
          aspectRatio={(document.width ?? 1) / (document.height ?? 1)}
          caption={body}
          hasNoPreview={document.previewState === 'unavailable'}
          onOpen={onOpen}
        />
      );
    case 'file':
      return (
        <FileCard
          fileName={document.fileName}
          details={describeDocumentSize(document)}
          imageUri={imageUri}
          caption={body}
          downloadFraction={downloadFraction}
          onOpen={onOpen}
        />
      );
    case 'plan':
      return (
        <PlanCard
          planName={document.planName ?? document.fileName}
          note={body}
          image={<PlanThumbnail document={document} />}
          versionPill={<VersionPill document={document} />}
          onOpen={onOpen}
          onOpenHistory={() =>
            navigation.navigate('PlanHistory', { projectId: document.projectId, document })
          }
        />
      );
  }
}
