import type { ReactNode } from 'react';

import { DarkScreen } from '@/components/documents/DarkScreen';
import { FileViewer } from '@/components/documents/FileViewer';
import { PhotoViewer } from '@/components/documents/PhotoViewer';
import { useCurrentDocument } from '@/hooks/useCurrentDocument';
import { useSession } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/routes';
import { getPageFiles } from '@/sync/files/filePaths';

export function DocumentViewerScreen({
  navigation,
  route,
}: ScreenProps<'DocumentViewer'>): ReactNode {
  const { userId } = useSession();
  const document = useCurrentDocument(route.params.document);
  const isViewablePhoto = document.kind === 'photo' && getPageFiles(userId, document).length > 0;
  return (
    <DarkScreen>
      {isViewablePhoto ? (
        <PhotoViewer document={document} />
      ) : (
        <FileViewer
          document={document}
          onOpenLatest={(latestDocument) => navigation.setParams({ document: latestDocument })}
        />
      )}
    </DarkScreen>
  );
}
