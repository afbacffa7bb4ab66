import { useStore } from 'zustand';

import { ServerUnreachableError } from '@/api/errors';
import type { Document } from '@/api/types';
import { showToast } from '@/store/toastStore';
import {
  getContentFile,
  getOfflineFiles,
  getPageFiles,
  getThumbnailFile,
} from '@/sync/files/filePaths';

import { useAction, type UserAction } from './useAction';
import { useAppNavigation } from './useAppNavigation';
import { useCachedFile } from './useCachedFile';
import { useEntry } from './useEntry';
import { useServices } from './useServices';
import { useSession } from './useSession';

/** Until the thumbnail is on the device, a photo that the user sent stands in for it. */
export function useThumbnailUri(document: Document): string | undefined {
  const { userId, services, stores } = useSession();
  const { uri } = useCachedFile(
    document.previewState === 'ready' ? getThumbnailFile(userId, document) : undefined,
  );
  const { path } = getContentFile(userId, document);
  const hasOriginalPhoto = useEntry(stores.cachedFiles, path) && document.kind === 'photo';
  return uri ?? (hasOriginalPhoto ? services.fileStore.getUri(path) : undefined);
}

export function useIsAvailableOffline(document: Document): boolean {
  const { userId, stores } = useSession();
  return useStore(stores.cachedFiles, (cachedFiles) =>
    getOfflineFiles(userId, document).every(({ path }) => path in cachedFiles),
  );
}

/** The completed fraction while the document's content is downloading. */
export function useDownloadProgress(document: Document): number | undefined {
  const { userId, stores } = useSession();
  return useEntry(stores.transferProgress, getContentFile(userId, document).path);
}

/** Downloads a document unless it is cached, then opens it in the share sheet. */
export function useShareDocument(): UserAction<[Document]> {
  const navigation = useAppNavigation();
  const { sharing } = useServices();
  const { userId, sync } = useSession();
  return useAction(
    async (document: Document) => {
      const file = getContentFile(userId, document);
      await sync.fileCache.fetchFile(file);
      // A long download must not interrupt whatever the user has moved on to.
      if (!navigation.isFocused()) return;
      await sharing.shareFile({
        path: file.path,
        fileName: document.fileName,
        mimeType: document.mimeType,
      });
    },
    {
      showError: (message, error) =>
        showToast(
          error instanceof ServerUnreachableError
            ? "This file isn't saved on your phone. Connect to download it."
            : message,
        ),
    },
  );
}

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
    if (isViewable)
      navigation.navigate('DocumentViewer', { projectId: document.projectId, document });
    else sharing.run(document);
  };
}
