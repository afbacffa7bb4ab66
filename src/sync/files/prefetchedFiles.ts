import { buildPlansQuery } from '@/api/queries';
import { selectActiveProjectIds } from '@/store/projectActivity';

import type { SyncContext } from '../context';
import { getPageFiles, getThumbnailFile, type RemoteFile } from './filePaths';

// Limits automatic photo downloads to about 2 MB per project.
const RECENT_PHOTO_COUNT = 20;

/** The images of each plan's latest version in active projects, most recently active first. */
export function selectCurrentPlanFiles({
  userId,
  api,
  stores,
  queryClient,
}: SyncContext): RemoteFile[] {
  return selectActiveProjectIds(stores)
    .flatMap((id) => queryClient.getQueryData(buildPlansQuery(api, id).queryKey) ?? [])
    .flatMap(({ document }) =>
      document?.previewState === 'ready'
        ? [getThumbnailFile(userId, document), ...getPageFiles(userId, document)]
        : [],
    );
}

/** The thumbnails of each active project's newest photos. */
export function selectRecentPhotoFiles({ userId, stores }: SyncContext): RemoteFile[] {
  return selectActiveProjectIds(stores).flatMap((projectId) =>
    (stores.timelines.getEntry(projectId)?.messages ?? [])
      .flatMap(({ document }) =>
        document?.kind === 'photo' && document.previewState === 'ready'
          ? getThumbnailFile(userId, document)
          : [],
      )
      .slice(-RECENT_PHOTO_COUNT),
  );
}
