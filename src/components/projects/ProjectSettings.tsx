import { type ReactNode, useState } from 'react';

import { readData } from '@/api/client';
import { getProjectParams } from '@/api/queries';
import { ActionRow } from '@/components/ui/ActionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { usePermissions } from '@/hooks/usePermissions';
import { useProject } from '@/hooks/useProject';
import { useSession } from '@/hooks/useSession';

import { ArchiveProjectDialog } from './ArchiveProjectDialog';
import { DeleteProjectDialog } from './DeleteProjectDialog';
import { LeaveProjectDialog } from './LeaveProjectDialog';

export function ProjectSettings(): ReactNode {
  const { api, sync } = useSession();
  const project = useProject();
  const { isOwner } = usePermissions();
  const [dialog, setDialog] = useState<'archive' | 'delete' | 'leave' | null>(null);
  const closeDialog = (): void => setDialog(null);
  const { params } = getProjectParams(project.id);

  async function saveMuted(muted: boolean): Promise<void> {
    const request = api.PATCH('/api/v1/projects/{projectId}/membership', {
      params,
      body: { muted },
    });
    sync.projects.saveProject(await readData(request));
  }

  const unarchiving = useAction(async () => {
    const request = api.POST('/api/v1/projects/{projectId}/unarchive', { params });
    sync.projects.saveProject(await readData(request));
  });

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="notifications-off-outline"
          label="Mute project"
          isOn={project.muted}
          onSave={saveMuted}
        />
        {isOwner && project.status === 'active' && (
          <ActionRow
            icon="archive-outline"
            label="Archive project"
            onPress={() => setDialog('archive')}
          />
        )}
        {isOwner && project.status === 'archived' && (
          <ActionRow
            icon="arrow-undo-outline"
            label="Unarchive project"
            onPress={unarchiving.run}
          />
        )}
        {isOwner ? (
          <ActionRow
            icon="trash-outline"
            label="Delete project"
            isDestructive
            onPress={() => setDialog('delete')}
          />
        ) : (
          <ActionRow
            icon="exit-outline"
            label="Leave project"
            isDestructive
            onPress={() => setDialog('leave')}
          />
        )}
      </RowGroup>
      {dialog === 'archive' && <ArchiveProjectDialog onClose={closeDialog} />}
      {dialog === 'delete' && <DeleteProjectDialog onClose={closeDialog} />}
      {dialog === 'leave' && <LeaveProjectDialog onClose={closeDialog} />}
    </>
  );
}
