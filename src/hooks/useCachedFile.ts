import { useEffect, useState } from 'react';

import type { RemoteFile } from '@/sync/files/filePaths';

import { useEntry } from './useEntry';
import { useSession } from './useSession';

interface CachedFileState {
  /** Set once the file is on the device. */
  uri: string | undefined;
  /** Why the last download failed, if it did. */
  error: unknown;
}

/** Downloads `file` unless it is cached. A failed download is repeated after each full sync. */
export function useCachedFile(file: RemoteFile | undefined): CachedFileState {
  const { services, stores, sync, handleBackgroundError } = useSession();
  const { path, urlPath } = file ?? {};
  const isCached = useEntry(stores.cachedFiles, path) !== undefined;
  const [failure, setFailure] = useState<{ path: string; error: unknown } | null>(null);

  // `isCached` is a dependency so that a file evicted while it is on screen is downloaded again.
  useEffect(() => {
    if (!path || !urlPath) return;
    const fetchFile = (): void => {
      sync.fileCache.fetchFile({ path, urlPath }).catch((error) => {
        setFailure({ path, error });
        handleBackgroundError(error);
      });
    };
    fetchFile();
    return sync.fullSync.projectListRefreshed.subscribe(() => {
      setFailure(null);
      fetchFile();
    });
  }, [path, urlPath, isCached, sync, handleBackgroundError]);

  return {
    uri: path && isCached ? services.fileStore.getUri(path) : undefined,
    error: failure?.path === path ? failure?.error : undefined,
  };
}
