import type { ReactNode } from 'react';

import { readData } from '@/api/client';
import { getProjectParams } from '@/api/queries';
import { AffectedChangeOrders } from '@/components/changeOrders/AffectedChangeOrders';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useProjectId } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';

export function ArchiveProjectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api, sync } = useSession();
  const projectId = useProjectId();

  async function archiveProject(): Promise<void> {
    const request = api.POST('/api/v1/projects/{projectId}/archive', getProjectParams(projectId));
    sync.projects.saveProject(await readData(request));
  }

  return (
    <ConfirmDialog
      title="Archive this project?"
      message="Everyone can still read it, but nobody can post or answer a change order until you unarchive it."
      confirmLabel="Archive"
      onConfirm={archiveProject}
      onClose={onClose}
    >
      <AffectedChangeOrders projectId={projectId} outcome="will be read-only" />
    </ConfirmDialog>
  );
}
