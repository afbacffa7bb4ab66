import type { Document } from '@/api/types';
import { getPageFiles } from '@/sync/files/filePaths';

import { useAppNavigation } from './useAppNavigation';
import { useSession } from './useSession';
import { useShareDocument } from './useShareDocument';

/** Returns a function that opens a document in the viewer, or in the share sheet without a preview. */
export function useOpenDocument(): (document: Document) => void {
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const sharing = useShareDocument();
  return (document) => {
    // A plan always passes through the viewer, which warns when it is outdated.
    const isViewable =
      document.kind === 'plan' ||
      document.previewState === 'pending' ||
      getPageFiles(userId, document).length > 0;
    if (isViewable) {
      navigation.navigate('DocumentViewer', { projectId: document.projectId, document });
    } else {
      sharing.run(document);
    }
  };
}
