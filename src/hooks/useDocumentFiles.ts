import { useStore } from 'zustand';

import type { Document } from '@/api/types';
import { getContentFile, getOfflineFiles, getThumbnailFile } from '@/sync/files/filePaths';

import { useCachedFile } from './useCachedFile';
import { useEntry } from './useEntry';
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
