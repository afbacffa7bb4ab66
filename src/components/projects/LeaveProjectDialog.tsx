import type { ReactNode } from 'react';

import { UnsentWarning } from '@/components/chat/UnsentWarning';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useEntry } from '@/hooks/useEntry';
import { useProject } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/toastStore';

export function LeaveProjectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { userId, api, stores, sync } = useSession();
  const { id: projectId, name } = useProject();
  const unsentItems = useEntry(stores.outboxes, projectId) ?? [];

  async function leaveProject(): Promise<void> {
    await api.DELETE('/api/v1/projects/{projectId}/members/{userId}', {
      params: { path: { projectId, userId } },
    });
    sync.projects.removeProject(projectId);
    showToast(`You left ${name}.`);
  }

  return (
    <ConfirmDialog
      title="Leave this project?"
      message="Its messages and documents leave this phone, and you'll need a new invite to come back."
      confirmLabel="Leave"
      isDestructive
      onConfirm={leaveProject}
      onClose={onClose}
    >
      <UnsentWarning items={unsentItems} />
    </ConfirmDialog>
  );
}
