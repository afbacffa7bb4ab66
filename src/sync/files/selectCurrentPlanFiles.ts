import { buildPlansQuery } from '@/api/queries';
import { selectActiveProjectIds } from '@/store/projectActivity';

import type { SyncContext } from '../context';
import { getPageFiles, getThumbnailFile, type RemoteFile } from './filePaths';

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
