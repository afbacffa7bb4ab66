import { type ReactNode, useState } from 'react';

import { RetryRow } from '@/components/ui/RetryRow';
import { Spinner } from '@/components/ui/Spinner';
import { useAction } from '@/hooks/useAction';
import { useProjectId } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import type { PageDirection } from '@/store/timeline';

interface PageLoader {
  /** Undefined when there is no further page. */
  loadPage?: () => void;
  /** A spinner or a Retry row for that end of the list. */
  status?: ReactNode;
}

export function usePageLoader({
  direction,
  hasPage,
}: {
  direction: PageDirection;
  hasPage: boolean;
}): PageLoader {
  const projectId = useProjectId();
  const { sync } = useSession();
  const [hasFailed, setHasFailed] = useState(false);
  const { run: loadPage } = useAction(
    () => {
      setHasFailed(false);
      return sync.timelines.loadAdjacentPage(projectId, direction);
    },
    { showError: () => setHasFailed(true) },
  );

  if (!hasPage) return {};
  const retryRow = <RetryRow message={`Couldn't load ${direction} messages.`} onRetry={loadPage} />;
  return { loadPage, status: hasFailed ? retryRow : <Spinner /> };
}
