import { useEffect, useState } from 'react';

import type { RemoteFile } from '@/sync/files/filePaths';

import { useEntry } from './useEntry';
import { useSession } from './useSession';

export interface CachedFileState {
  /** Set once the file is on the device. */
  uri: string | undefined;
  hasFailed: boolean;
}

/** Downloads `file` unless it is cached. A failed download is repeated after each full sync. */
export function useCachedFile(file: RemoteFile | undefined): CachedFileState {
  const { services, stores, sync, handleBackgroundError } = useSession();
  const { path, urlPath } = file ?? {};
  const isCached = useEntry(stores.cachedFiles, path) !== undefined;
  const [failedPath, setFailedPath] = useState<string | null>(null);

  useEffect(() => {
    if (!path || !urlPath) return;
    const fetchFile = (): void => {
      sync.fileCache.fetchFile({ path, urlPath }).catch((error) => {
        setFailedPath(path);
        handleBackgroundError(error);
      });
    };
    fetchFile();
    return sync.fullSync.projectListRefreshed.subscribe(() => {
      setFailedPath(null);
      fetchFile();
    });
  }, [path, urlPath, isCached, sync, handleBackgroundError]);

  return {
    uri: path && isCached ? services.fileStore.getUri(path) : undefined,
    hasFailed: !isCached && failedPath === path,
  };
}
