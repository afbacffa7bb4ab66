import { type ReactNode, useState } from 'react';

import { AffectedChangeOrders } from '@/components/changeOrders/AffectedChangeOrders';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { TextField } from '@/components/ui/TextField';
import { useProject } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';
import { showToast } from '@/store/toastStore';

export function DeleteProjectDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { api, sync } = useSession();
  const { id: projectId, name } = useProject();
  const [confirmationName, setConfirmationName] = useState('');

  async function deleteProject(): Promise<void> {
    await api.DELETE('/api/v1/projects/{projectId}', {
      params: { path: { projectId }, query: { confirmationName } },
    });
    sync.projects.removeProject(projectId);
    showToast(`${name} was deleted.`);
  }

  return (
    <ConfirmDialog
      title="Delete this project?"
      message="Its messages, documents and change orders are deleted for everyone. This can't be undone."
      confirmLabel="Delete for everyone"
      isDestructive
      isConfirmDisabled={confirmationName.trim() === ''}
      onConfirm={deleteProject}
      onClose={onClose}
    >
      <AffectedChangeOrders projectId={projectId} outcome="will be deleted" />
      <TextField
        label={`Type “${name}” to confirm`}
        autoCorrect={false}
        autoCapitalize="words"
        onChangeText={setConfirmationName}
      />
    </ConfirmDialog>
  );
}
